export interface RateLimitRow {
  key: string
  /** The most recent allowed hits, newest first. */
  hitTimes: number[]
  expiresAt: number
}

export interface PresenceRow {
  userId: string
  lastSeenAt: number
}

export interface KernelTables {
  rateLimits: RateLimitRow
  presence: PresenceRow
}
