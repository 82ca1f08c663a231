/** The report of a guide of 300 seconds that was heard to its end just now. */
export function createSessionReport(overrides = {}) {
  return {
    id: 'session-1',
    techniqueId: 'diaphragmatic',
    startedAt: new Date().toISOString(),
    secondsListened: 300,
    durationSeconds: 300,
    lastActiveAtMs: Date.now(),
    ...overrides,
  };
}
