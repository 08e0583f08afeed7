import { randomUUID } from 'node:crypto'
import fc from 'fast-check'

import { describeOnEachStore } from '../../../../test/server/suite'
import { enforceRateLimit } from '../rate-limit'

const ruleArbitrary = fc.record({
  limit: fc.integer({ min: 1, max: 4 }),
  windowMs: fc.integer({ min: 1, max: 12 }),
})

describeOnEachStore('rate limits', (backend) => {
  it('allows a hit exactly when every window has room', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(ruleArbitrary, { minLength: 1, maxLength: 2 }),
        fc.array(fc.nat(4), { minLength: 8, maxLength: 14 }),
        async (rules, delaysMs) => {
          const key = randomUUID()
          const allowedTimes = []
          let now = backend.clock.now()
          for (const delayMs of delaysMs) {
            now += delayMs
            const isExpected = rules.every(
              ({ limit, windowMs }) =>
                allowedTimes.filter((time) => time > now - windowMs).length < limit,
            )
            expect(await backend.stores.rateLimits.tryHit(key, rules, now)).toBe(isExpected)
            if (isExpected) allowedTimes.push(now)
          }
        },
      ),
      { seed: 1, numRuns: 20 },
    ))

  it('allows no more than the limit when hits race', async () => {
    const results = await Promise.allSettled(
      Array.from({ length: 20 }, () =>
        enforceRateLimit(backend.context, 'key', [{ limit: 3, windowMs: 1_000 }]),
      ),
    )
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(3)
  })

  it('says when the next hit is allowed', async () => {
    const recordHit = () =>
      enforceRateLimit(backend.context, 'key', [{ limit: 1, windowMs: 1_000 }])
    await recordHit()
    await backend.advanceTime(400)
    await expect(recordHit()).rejects.toMatchObject({
      code: 'rate_limited',
      details: { retryAfterMs: 600 },
    })
  })
})
