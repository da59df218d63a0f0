export type RecordTimestamps = { createdAt: number; updatedAt: number };

/** `updatedAt` increases on every save, also after the clock was set back. A restore compares it. */
export function getRecordTimestamps(
  previous: RecordTimestamps | undefined,
  now: number,
): RecordTimestamps {
  if (!previous) return { createdAt: now, updatedAt: now };
  return { createdAt: previous.createdAt, updatedAt: Math.max(now, previous.updatedAt + 1) };
}
