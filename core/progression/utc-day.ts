import { DAY_MS } from '../common/time'

/** The UTC date of `timeMs` as YYYY-MM-DD. */
export function getUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10)
}

export function getMsUntilNextUtcDay(timeMs: number): number {
  return DAY_MS - (timeMs % DAY_MS)
}
