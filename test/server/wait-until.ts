import { setTimeout as sleep } from 'node:timers/promises'

const POLL_INTERVAL_MS = 5

/** Polls `read` until it returns a truthy value, and resolves with that value. */
export async function waitUntil<Value>(
  read: () => Value | Promise<Value>,
  description = 'the condition',
  timeoutMs = 15_000,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + timeoutMs
  while (Date.now() < deadline) {
    const value = await read()
    if (value) return value
    await sleep(POLL_INTERVAL_MS)
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`)
}
