import { DAY_MS } from '../../../../core/common/time'
import { completeHunt, createParty } from '../../../../test/server/parties'
import { describeOnEachStore } from '../../../../test/server/suite'
import { recordCompletedHunt } from '../hunt-rewards'

const THREE_MINUTES_MS = 180_000

describeOnEachStore('hunt rewards', (backend) => {
  const recordHunts = (hunter, huntCount, durationMs = THREE_MINUTES_MS) =>
    Promise.all(
      Array.from({ length: huntCount }, () =>
        recordCompletedHunt(backend.context, { userIds: [hunter.id], durationMs }),
      ),
    )

  it('pays each member of a party that hunted for three minutes', async () => {
    const members = await backend.createHunters(2)
    const { id: partyId } = await createParty(members)
    await members[0].call('startHunt', { partyId })
    await backend.advanceTime(THREE_MINUTES_MS)
    await completeHunt(members, partyId)
    for (const member of members) {
      expect(await member.call('getAccount', {})).toMatchObject({
        huntsCompleted: 1,
        xp: 40,
        currency: 15,
      })
    }
  })

  it('counts a shorter hunt without paying', async () => {
    const hunter = await backend.createHunter()
    await recordHunts(hunter, 1, THREE_MINUTES_MS - 1)
    expect(await hunter.call('getAccount', {})).toMatchObject({
      huntsCompleted: 1,
      xp: 0,
      currency: 0,
    })
  })

  it('pays five hunts a day at most', async () => {
    const hunter = await backend.createHunter()
    await recordHunts(hunter, 8)
    expect(await hunter.call('getAccount', {})).toMatchObject({
      huntsCompleted: 8,
      xp: 200,
      level: 2,
      currency: 75,
    })
  })

  it('starts the count again on the next UTC day', async () => {
    const hunter = await backend.createHunter()
    await recordHunts(hunter, 5)
    await backend.advanceTime(DAY_MS)
    await recordHunts(hunter, 1)
    expect(await hunter.call('getPaidHuntCount', {})).toEqual({ count: 1 })
  })

  it('tells the hunter why a hunt paid nothing', async () => {
    const hunter = await backend.createHunter()
    await recordHunts(hunter, 5)
    await backend.settle()
    const socket = await hunter.connect()
    await recordHunts(hunter, 1)
    expect(await socket.waitFor('hunt.reward')).toEqual({ outcome: 'dailyCapReached' })
  })
})
