import { MINUTE_MS, SECOND_MS } from '../../../core/common/time'

/** As m:ss. A negative duration, from clock skew, reads as zero. */
export function formatTimer(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / SECOND_MS))
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`
}

/** Only the larger unit, as in "2 h" or "5 min". */
export function formatHoursOrMinutes(durationMs: number): string {
  const minutes = Math.ceil(durationMs / MINUTE_MS)
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h`
}

/** As in "2 h 5 min". */
export function formatHoursAndMinutes(durationMs: number): string {
  const totalMinutes = Math.ceil(durationMs / MINUTE_MS)
  const hours = Math.floor(totalMinutes / 60)
  const minutes = totalMinutes % 60
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ')
}
