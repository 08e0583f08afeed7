import type { KernelStores } from '../../../server/src/kernel/stores'
import type { PresenceRow, RateLimitRow } from '../../../server/src/kernel/tables'
import { defineTable, type MemoryDatabase } from '../memory-database'

const rateLimitsTable = defineTable<RateLimitRow>((row) => row.key)
export const presenceTable = defineTable<PresenceRow>((row) => row.userId)

export function createMemoryKernelStores(database: MemoryDatabase): KernelStores {
  const rateLimits = database.open(rateLimitsTable)
  const presence = database.open(presenceTable)
  return {
    rateLimits: {
      async tryHit(key, rules, now) {
        const hitTimes = rateLimits.get(key)?.hitTimes ?? []
        const isFull = rules.some(
          ({ limit, windowMs }) => (hitTimes[limit - 1] ?? -Infinity) > now - windowMs,
        )
        if (isFull) return false
        rateLimits.put({
          key,
          hitTimes: [now, ...hitTimes].slice(0, Math.max(...rules.map((rule) => rule.limit))),
          expiresAt: now + Math.max(...rules.map((rule) => rule.windowMs)),
        })
        return true
      },
      listHitTimes: async (key) => rateLimits.get(key)?.hitTimes ?? [],
      deleteExpired: async (now) => void rateLimits.deleteWhere((row) => row.expiresAt <= now),
    },
    presence: {
      async markSeen(userIds, now) {
        for (const userId of userIds) presence.put({ userId, lastSeenAt: now })
      },
      getLastSeen: async (userIds) =>
        new Map(presence.getMany(userIds).map((row) => [row.userId, row.lastSeenAt])),
      deleteSeenBefore: async (time) => void presence.deleteWhere((row) => row.lastSeenAt < time),
    },
  }
}
