export interface RateLimitRule {
  limit: number
  windowMs: number
}

export interface RateLimitStore {
  /** Atomically records a hit at `now` if every rule has room for it. */
  tryHit(key: string, rules: readonly RateLimitRule[], now: number): Promise<boolean>
  /** Newest first. */
  listHitTimes(key: string): Promise<number[]>
  deleteExpired(now: number): Promise<void>
}

export interface PresenceStore {
  markSeen(userIds: readonly string[], now: number): Promise<void>
  /** When each hunter last had a socket on any process. Hunters not seen lately are absent. */
  getLastSeen(userIds: readonly string[]): Promise<Map<string, number>>
  deleteSeenBefore(time: number): Promise<void>
}

export interface KernelStores {
  rateLimits: RateLimitStore
  presence: PresenceStore
}
