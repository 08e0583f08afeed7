import { randomUUID } from 'node:crypto'

import { createParty, createPostInput, createTicketInput } from '../../../test/server/parties'
import { createGuild, getReceivedInvite } from '../../../test/server/social'
import { describeOnPostgres } from '../../../test/server/suite'
import { applyState, lockSubject } from '../moderation/subject'

/** For each route, prepares and returns an input that would succeed without the ban. */
const INPUT_BUILDERS = {
  startSearch: () => createTicketInput(),
  createPost: () => createPostInput(),
  joinPost: async ({ other }) => ({ id: (await createParty([other])).post.id }),
  inviteToParty: ({ other }) => ({ userId: other.id }),
  requestFriend: ({ other }) => ({ userId: other.id }),
  createGuild: () => ({ requestId: randomUUID(), name: 'Dune Runners', tag: 'DUNE' }),
  async acceptInvite({ hunter, other }) {
    await other.call('inviteToGuild', { guildId: await createGuild([other]), userId: hunter.id })
    return { inviteId: (await getReceivedInvite(hunter, 'guild')).id }
  },
}

describeOnPostgres('a ban that commits after a request was authorized', (backend) => {
  it.each(Object.keys(INPUT_BUILDERS))('refuses %s', async (name) => {
    const [hunter, other] = await backend.createHunters(2)
    const input = await INPUT_BUILDERS[name]({ hunter, other })

    const { reply } = await backend.context.transaction(async (tx) => {
      const subject = await lockSubject(tx, { targetId: hunter.id, messageId: null })
      await applyState(tx, subject, { bannedAt: tx.clock.now() })
      const reply = hunter.call(name, input).catch((error) => error)
      await backend.database.waitForBlockedQuery()
      return { reply }
    })

    expect(await reply).toMatchObject({ code: 'banned' })
  })
})
