import { randomUUID } from 'node:crypto'

import { getGuildRoomId } from '../../../../core/chat/room-id'
import { MINUTE_MS } from '../../../../core/common/time'
import { createApiCaller } from '../../../../dev/client/http-caller'
import { insertMessages } from '../../../../test/server/chat'
import { createSignInSteps, EMAIL } from '../../../../test/server/sign-in'
import { createGuild } from '../../../../test/server/social'
import { describeOnEachStore, describeOnPostgres } from '../../../../test/server/suite'
import { restoreSanctions } from '../retained-sanctions'

describeOnEachStore('sanctions after an account deletion', (backend) => {
  const { signUp } = createSignInSteps(backend)
  let hunter, moderator
  beforeEach(async () => {
    hunter = await backend.createHunter({ email: EMAIL })
    moderator = await backend.createHunter({ role: 'mod' })
  })

  async function sanctionHunter(decision, muteMinutes) {
    const id = randomUUID()
    await moderator.call('createReport', { userId: hunter.id, reason: 'spam' })
    await moderator.call('decideCase', { id, subjectId: hunter.id, decision, muteMinutes })
    return id
  }
  const deleteHunter = () => hunter.call('deleteAccount', { eraseMessages: true })
  const undoAction = (id) => moderator.call('undoModerationAction', { id })
  const countHashes = async () => (await backend.stores.moderationActions.listRetained()).length
  const getTimeAfter = (minutes) => backend.clock.now() + minutes * MINUTE_MS
  async function recreateHunter() {
    await deleteHunter()
    const { account, token } = await signUp()
    hunter = { ...account, call: createApiCaller(backend.url, token) }
  }

  it('refuses a banned address until the ban is undone', async () => {
    const banId = await sanctionHunter('ban')
    await deleteHunter()
    await backend.advanceTime(MINUTE_MS)
    await expect(signUp()).rejects.toMatchObject({ code: 'banned' })
    await expect(signUp()).rejects.toMatchObject({ code: 'banned' })
    await undoAction(banId)
    expect((await signUp()).account.bannedAt).toBeNull()
  })

  it('admits every other address', async () => {
    await deleteHunter()
    hunter = await backend.createHunter()
    await sanctionHunter('ban')
    await recreateHunter()
    expect(hunter).toMatchObject({ email: EMAIL, bannedAt: null })
  })

  it('gives each new account the longest mute', async () => {
    await sanctionHunter('mute', 60)
    await sanctionHunter('mute', 10)
    await recreateHunter()
    await recreateHunter()
    expect(hunter.mutedUntil).toBe(getTimeAfter(60))
  })

  it('lifts the mute from the new account when it is undone', async () => {
    const muteId = await sanctionHunter('mute', 10)
    await recreateHunter()
    await undoAction(muteId)
    expect((await hunter.call('getAccount')).mutedUntil).toBeNull()
  })

  it('refuses to undo a deleted hunter’s mute that a later one replaced', async () => {
    const firstId = await sanctionHunter('mute', 10)
    await sanctionHunter('mute', 60)
    await deleteHunter()
    await expect(undoAction(firstId)).rejects.toMatchObject({ code: 'action_superseded' })
  })

  it('gives the new account a guild’s mute in that guild’s room only', async () => {
    const roomId = getGuildRoomId(await createGuild([moderator, hunter]))
    const [{ id: messageId }] = await insertMessages(backend, hunter, roomId, ['Buy zenny'])
    await moderator.call('moderateGuildMessage', { id: randomUUID(), messageId, muteMinutes: 10 })
    await recreateHunter()
    const [participant] = await backend.stores.roomParticipants.list(roomId, [hunter.id])
    expect([hunter.mutedUntil, participant.mutedUntil]).toEqual([null, getTimeAfter(10)])
  })

  it('stores no hash for a hunter whose mute has lapsed', async () => {
    await sanctionHunter('mute', 10)
    await backend.advanceTime(10 * MINUTE_MS)
    await deleteHunter()
    expect(await countHashes()).toBe(0)
  })

  it.each([
    ['lapses', () => backend.advanceTime(10 * MINUTE_MS)],
    ['is undone', (id) => undoAction(id).then(() => backend.advanceTime(0))],
  ])('removes the hash once the sanction %s', async (_title, endSanction) => {
    const muteId = await sanctionHunter('mute', 10)
    await deleteHunter()
    const countBefore = await countHashes()
    await endSanction(muteId)
    expect([countBefore, await countHashes()]).toEqual([1, 0])
  })
})

describeOnPostgres('an undo that races a sign-up', (backend) => {
  it('lifts the mute that the sign-up restores', async () => {
    const hunter = await backend.createHunter({ email: EMAIL })
    const moderator = await backend.createHunter({ role: 'mod' })
    const mute = { id: randomUUID(), subjectId: hunter.id, decision: 'mute', muteMinutes: 10 }
    await moderator.call('createReport', { userId: hunter.id, reason: 'spam' })
    await moderator.call('decideCase', mute)
    await hunter.call('deleteAccount', { eraseMessages: true })
    const newHunter = await backend.createHunter({ email: EMAIL })

    const { reply } = await backend.context.transaction(async (tx) => {
      await restoreSanctions(tx, newHunter)
      const reply = moderator.call('undoModerationAction', { id: mute.id })
      await backend.database.waitForBlockedQuery()
      return { reply }
    })
    await reply

    expect((await newHunter.call('getAccount')).mutedUntil).toBeNull()
  })
})
