import physicalTemplates from '../../src/content/quests/physical.json';

/** The default test clock: a Wednesday morning in Europe/Berlin. */
export const NOW = new Date('2026-10-14T10:00:00+02:00');
export const TODAY = '2026-10-14';
export const YESTERDAY = '2026-10-13';

/** A Profile with only the required stored fields. */
export function createProfileRecord(overrides = {}) {
  return {
    id: 'profile-1',
    createdAt: '2026-09-01T08:00:00.000Z',
    dailyQuestCount: 4,
    focus: 'balanced',
    reminderEnabled: false,
    reminderTime: null,
    totalXp: 0,
    currentStreak: 0,
    bestStreak: 0,
    lastActiveDate: null,
    swapUsedOn: null,
    pomodoroWorkMin: 25,
    pomodoroShortMin: 5,
    pomodoroLongMin: 15,
    volume: 1,
    ...overrides,
  };
}

/** A quest whose template is a physical one that lasts `minutes`. */
export function createQuestRecord({
  minutes = 5,
  date = TODAY,
  slot = 0,
  status = 'pending',
  ...overrides
} = {}) {
  const template = physicalTemplates.find(candidate => candidate.minutes === minutes);
  return {
    id: `quest-${date}-${slot}`,
    date,
    templateId: template.id,
    slot,
    status,
    completedAt: status === 'done' ? `${date}T07:00:00.000Z` : null,
    note: null,
    xpAwarded: status === 'done' ? template.xp : 0,
    ...overrides,
  };
}

/** One done quest of 20 XP on each of `count` consecutive days, the last of them yesterday. */
export function createDoneQuestRecords(count) {
  return Array.from({ length: count }, (_, index) => {
    const date = new Date(Date.UTC(2026, 9, 14 - count + index)).toISOString().slice(0, 10);
    return createQuestRecord({ date, status: 'done' });
  });
}

export function createSessionRecord(overrides = {}) {
  return {
    id: 'session-1',
    techniqueId: 'diaphragmatic',
    startedAt: `${YESTERDAY}T09:00:00.000Z`,
    secondsListened: 300,
    completed: true,
    ...overrides,
  };
}

export function createDiaryRecord(overrides = {}) {
  return {
    id: 'entry-1',
    createdAt: `${YESTERDAY}T09:00:00.000Z`,
    situation: 'A meeting was moved',
    thought: 'They want me out',
    emotion: 'Anxious',
    intensityBefore: 80,
    evidenceFor: '',
    evidenceAgainst: '',
    balancedThought: '',
    intensityAfter: 40,
    ...overrides,
  };
}

export function createTaskRecord(overrides = {}) {
  return {
    id: 'task-1',
    board: 'kanban',
    title: 'Book the dentist',
    quadrant: null,
    column: 'todo',
    done: false,
    createdAt: `${YESTERDAY}T09:00:00.000Z`,
    ...overrides,
  };
}

/** Converts `{ profile, dailyQuests, ... }` to `[key, text]` pairs in the stored format. */
export function serializeRecords(records) {
  return Object.entries(records).map(([name, data]) => [
    `fourleaf.${name}`,
    JSON.stringify({ version: 1, data }),
  ]);
}
