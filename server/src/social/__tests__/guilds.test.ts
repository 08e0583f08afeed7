import { randomUUID } from 'node:crypto'

import { getGuildRoomId } from '../../../../core/chat/room-id'
import { expectRefusal } from '../../../../test/server/assertions'
import { acceptInvite, createGuild, getReceivedInvite } from '../../../../test/server/social'
import { describeOnEachStore } from '../../../../test/server/suite'
import { deleteAccount } from '../../accounts/deletion'
import { updateHunter } from '../../accounts/hunters'
import { suspendSocialActivity } from '../account-data'
import { getGuild, listReceived } from './support'

async function listRoles(hunter) {
  return (await getGuild(hunter)).members.map(({ id, role }) => [id, role])
}

describeOnEachStore('creating a guild', (backend) => {
  const buildInput = (fields) => ({
    name: 'Dune Runners',
    tag: 'DUNE',
    requestId: randomUUID(),
    ...fields,
  })

  it('makes its founder the owner, and normalizes the tag', async () => {
    const hunter = await backend.createHunter()
    await hunter.call('createGuild', buildInput({ tag: ' [dune] ' }))
    expect(await getGuild(hunter)).toMatchObject({
      tag: 'DUNE',
      members: [{ id: hunter.id, role: 'owner' }],
    })
  })

  it('answers a repeated request with the same guild', async () => {
    const hunter = await backend.createHunter()
    const input = buildInput()
    const [first, second] = await Promise.all([
      hunter.call('createGuild', input),
      hunter.call('createGuild', input),
    ])
    expect(second).toEqual(first)
  })

  it.each(['A', 'ABCDEF', 'A-B', '⚔️⚔️'])('refuses the tag %s', async (tag) => {
    const hunter = await backend.createHunter()
    await expectRefusal(hunter.call('createGuild', buildInput({ tag })), 'invalid_request')
  })

  it('refuses a tag that differs from a taken one only in case or width', async () => {
    const [first, second] = await backend.createHunters(2)
    await createGuild([first])
    await expectRefusal(
      second.call('createGuild', buildInput({ tag: 'ｄｕｎｅ' })),
      'guild_tag_taken',
    )
  })

  it('refuses a hunter who is in a guild', async () => {
    const hunter = await backend.createHunter()
    await createGuild([hunter])
    await expectRefusal(hunter.call('createGuild', buildInput({ tag: '狩人' })), 'already_in_guild')
  })
})

describeOnEachStore('running a guild', (backend) => {
  let owner, member, officer, outsider, guildId
  const setRole = (actor, { id }, role) => actor.call('setGuildRole', { guildId, userId: id, role })
  const removeMember = (actor, { id }) => actor.call('removeGuildMember', { guildId, userId: id })
  const sendInvite = (actor, { id }) => actor.call('inviteToGuild', { guildId, userId: id })

  beforeEach(async () => {
    ;[owner, member, officer, outsider] = await backend.createHunters(4)
    guildId = await createGuild([owner, member, officer])
    await setRole(owner, officer, 'officer')
  })

  it('lets an officer invite, but not a member or an outsider', async () => {
    await expectRefusal(sendInvite(member, outsider), 'guild_role_too_low')
    await expectRefusal(sendInvite(outsider, await backend.createHunter()), 'not_in_guild')
    await sendInvite(officer, outsider)
    expect(await listReceived(outsider)).toMatchObject([{ guild: { tag: 'DUNE', memberCount: 3 } }])
  })

  it('lets a hunter remove only those of a lower role', async () => {
    await expectRefusal(removeMember(member, officer), 'guild_role_too_low')
    await expectRefusal(removeMember(officer, owner), 'guild_role_too_low')
    await expectRefusal(removeMember(owner, owner), 'guild_role_too_low')
    await removeMember(officer, member)
    expect(await getGuild(member)).toBeNull()
  })

  it('reserves roles and disbanding for the owner', async () => {
    await expectRefusal(setRole(officer, member, 'officer'), 'guild_role_too_low')
    await expectRefusal(setRole(officer, officer, 'owner'), 'guild_role_too_low')
    await expectRefusal(officer.call('disbandGuild', { guildId }), 'guild_role_too_low')
  })

  it('does not let the owner step down without a successor', async () => {
    await expectRefusal(setRole(owner, owner, 'member'), 'target_is_self')
    await expectRefusal(setRole(owner, outsider, 'owner'), 'guild_member_not_found')
  })

  it('makes the previous owner an officer on a transfer, which is safe to repeat', async () => {
    await setRole(owner, member, 'owner')
    await setRole(owner, member, 'owner')
    expect(await listRoles(owner)).toEqual([
      [member.id, 'owner'],
      [owner.id, 'officer'],
      [officer.id, 'officer'],
    ])
  })

  it.each([
    ['leaves', () => owner.call('leaveGuild', { guildId })],
    [
      'deletes their account',
      () => deleteAccount(backend.context, owner.id, { eraseMessages: false }),
    ],
    ['is banned', () => backend.context.transaction((tx) => suspendSocialActivity(tx, owner.id))],
  ])('passes to an officer before a longer-standing member when the owner %s', async (_, act) => {
    await act()
    expect((await listRoles(member))[0]).toEqual([officer.id, 'owner'])
  })

  it('skips a banned successor', async () => {
    await updateHunter(backend.context, officer.id, { bannedAt: 1 })
    await owner.call('leaveGuild', { guildId })
    expect((await listRoles(member))[0]).toEqual([member.id, 'owner'])
  })

  it('is deleted when its last member leaves', async () => {
    for (const hunter of [owner, officer, member]) await hunter.call('leaveGuild', { guildId })
    expect(await backend.stores.guilds.find(guildId)).toBeUndefined()
  })

  it('releases its members and its tag when it is disbanded', async () => {
    await owner.call('disbandGuild', { guildId })
    expect(await getGuild(officer)).toBeNull()
    expect(await createGuild([member])).not.toBe(guildId)
  })

  it.each([
    ['its sender is demoted', () => setRole(owner, officer, 'member')],
    ['its sender is removed', () => removeMember(owner, officer)],
    ['the guild is disbanded', () => owner.call('disbandGuild', { guildId })],
    ['the invitee founds a guild', () => createGuild([outsider], { name: 'Other', tag: 'OT' })],
  ])('ends an invite when %s', async (_, act) => {
    await sendInvite(officer, outsider)
    const { id: inviteId } = await getReceivedInvite(outsider, 'guild')
    await act()
    await expectRefusal(outsider.call('acceptInvite', { inviteId }), 'invite_expired')
  })

  it('announces a new member in the guild room', async () => {
    const socket = await member.connect()
    await sendInvite(owner, outsider)
    await acceptInvite(outsider, 'guild')
    const notice = await socket.waitFor('message', ({ sender }) => sender.id === outsider.id)
    expect(notice).toMatchObject({ roomId: getGuildRoomId(guildId), body: 'joined the guild' })
  })
})
