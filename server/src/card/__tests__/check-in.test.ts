import { randomUUID } from 'node:crypto'

import { DAY_MS } from '../../../../core/common/time'
import { getMsUntilNextUtcDay, getUtcDate } from '../../../../core/progression'
import { describeOnEachStore } from '../../../../test/server/suite'

const callCheckIn = (hunter, requestId = randomUUID()) => hunter.call('checkIn', { requestId })

describeOnEachStore(
  'check-in',
  (backend) => {
    const getDateDaysAgo = (dayCount) => getUtcDate(backend.clock.now() - dayCount * DAY_MS)

    it('extends yesterday’s streak and pays for the new day', async () => {
      const hunter = await backend.createHunter({ streak: 3, lastCheckIn: getDateDaysAgo(1) })
      expect(await callCheckIn(hunter)).toMatchObject({
        reward: { xp: 50, currency: 40 },
        account: { streak: 4, xp: 50, currency: 40, lastCheckIn: getDateDaysAgo(0) },
      })
    })

    it('restarts a lapsed streak', async () => {
      const hunter = await backend.createHunter({ streak: 9, lastCheckIn: getDateDaysAgo(2) })
      expect((await callCheckIn(hunter)).account).toMatchObject({ streak: 1, currency: 10 })
    })

    it('raises the level with the XP', async () => {
      const hunter = await backend.createHunter({ xp: 50 })
      expect((await callCheckIn(hunter)).account.level).toBe(2)
    })

    it('opens again exactly at midnight UTC', async () => {
      const hunter = await backend.createHunter()
      await callCheckIn(hunter)
      await backend.advanceTime(getMsUntilNextUtcDay(backend.clock.now()) - 1)
      await expect(callCheckIn(hunter)).rejects.toMatchObject({ code: 'already_checked_in' })
      await backend.advanceTime(1)
      expect((await callCheckIn(hunter)).account.streak).toBe(2)
    })

    it('pays once when twenty requests race across two servers', async () => {
      const hunter = await backend.createHunter()
      const results = await Promise.allSettled(
        Array.from({ length: 20 }, (_, index) =>
          callCheckIn(hunter.via(backend.servers[index % 2])),
        ),
      )
      expect(results.filter(({ reason }) => reason?.code === 'already_checked_in')).toHaveLength(19)
      expect(await hunter.call('getAccount', {})).toMatchObject({ xp: 50, currency: 10, streak: 1 })
    })

    it('answers a retried request with its first result', async () => {
      const hunter = await backend.createHunter()
      const requestId = randomUUID()
      const firstResult = await callCheckIn(hunter, requestId)
      expect(await callCheckIn(hunter, requestId)).toEqual(firstResult)
    })
  },
  { serverCount: 2 },
)
