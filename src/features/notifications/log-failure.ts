/** Badges show the same events as notifications, so a failure here is not shown to the hunter. */
export function logFailure(error: unknown): void {
  console.warn('A notification task failed', error)
}
