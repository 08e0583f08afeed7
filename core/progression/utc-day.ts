export const DAY_MS = 24 * 60 * 60_000

/** The UTC date of `timeMs` as YYYY-MM-DD. */
export function getUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10)
}

export function getMsUntilNextUtcDay(timeMs: number): number {
  return DAY_MS - (timeMs % DAY_MS)
}
