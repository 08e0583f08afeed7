import { MAX_GUILD_SIZE } from '../../../../core/social/guild-roles'
import { expectRefusal } from '../../../../test/server/assertions'
import { acceptInvite, createGuild } from '../../../../test/server/social'
import { describeOnPostgres } from '../../../../test/server/suite'
import { deleteAccount } from '../../accounts/deletion'
import { joinGuild } from '../guilds/guild-membership'
import { countOutcomes, getGuild, listReceived } from './support'

describeOnPostgres(
  'guilds under races between two servers',
  (backend) => {
    const pickServer = (index) => backend.servers[index % 2]

    it('seats exactly as many racing invitees as fit under the limit', async () => {
      const [owner, outsider, ...members] = await backend.createHunters(MAX_GUILD_SIZE - 1)
      const guildId = await createGuild([owner])
      await backend.context.transaction(async (tx) => {
        for (const { id } of members) await joinGuild(tx, guildId, id)
      })
      const invitees = await backend.createHunters(12)
      for (const { id } of invitees) await owner.call('inviteToGuild', { guildId, userId: id })

      const requests = invitees.map((hunter, index) =>
        acceptInvite(hunter.via(pickServer(index)), 'guild'),
      )
      expect(await countOutcomes(requests)).toEqual({ ok: 2, guild_full: 10 })
      expect((await getGuild(owner)).members).toHaveLength(MAX_GUILD_SIZE)
      await expectRefusal(
        owner.call('inviteToGuild', { guildId, userId: outsider.id }),
        'guild_full',
      )
    })

    it('puts a hunter who accepts two invites at once in one guild', async () => {
      const [invitee, ...owners] = await backend.createHunters(3)
      for (const [index, owner] of owners.entries()) {
        const guildId = await createGuild([owner], { name: 'Rivals', tag: `R${index}` })
        await owner.call('inviteToGuild', { guildId, userId: invitee.id })
      }
      const requests = (await listReceived(invitee)).map(({ id }, index) =>
        invitee.via(pickServer(index)).call('acceptInvite', { inviteId: id }),
      )
      expect(await countOutcomes(requests)).toEqual({ ok: 1, invite_expired: 1 })
    })

    it('leaves the guild to its last member when all others leave or are deleted at once', async () => {
      const hunters = await backend.createHunters(7)
      const guildId = await createGuild(hunters)
      const lastMember = hunters.pop()
      await Promise.all(
        hunters.map((hunter, index) =>
          index % 3 === 0
            ? deleteAccount(pickServer(index).context, hunter.id, { eraseMessages: true })
            : hunter.via(pickServer(index)).call('leaveGuild', { guildId }),
        ),
      )
      expect((await getGuild(lastMember)).members).toMatchObject([
        { id: lastMember.id, role: 'owner' },
      ])
    })

    it('keeps an owner when a transfer races its recipient’s departure', async () => {
      const [owner, member] = await backend.createHunters(2)
      const guildId = await createGuild([owner, member])
      await Promise.allSettled([
        owner.call('setGuildRole', { guildId, userId: member.id, role: 'owner' }),
        member.via(pickServer(1)).call('leaveGuild', { guildId }),
      ])
      expect((await getGuild(owner)).members).toMatchObject([{ id: owner.id, role: 'owner' }])
    })

    it('has the database itself refuse a guild without an owner', async () => {
      const hunters = await backend.createHunters(2)
      await createGuild(hunters)
      await expect(backend.stores.guilds.deleteMember(hunters[0].id)).rejects.toThrow('foreign key')
    })

    it('has the database itself refuse a seat beyond the limit', async () => {
      const [owner, { id: userId }] = await backend.createHunters(2)
      const guildId = await createGuild([owner])
      const row = { userId, guildId, seatIndex: MAX_GUILD_SIZE, isOfficer: false, joinedAt: 0 }
      await expect(backend.stores.guilds.insertMember(row)).rejects.toThrow('check constraint')
    })
  },
  { serverCount: 2 },
)
