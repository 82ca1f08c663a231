let sequenceNumber = 0;

/** Hermes has no `crypto.randomUUID`, so an id combines the time, a counter and a random part. */
export function createId(): string {
  sequenceNumber += 1;
  const randomPart = Math.random().toString(36).slice(2, 6);
  return `${Date.now().toString(36)}-${sequenceNumber.toString(36)}-${randomPart}`;
}
