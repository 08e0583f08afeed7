import { randomUUID } from 'node:crypto'

import { insertMessages } from '../../../test/server/chat'
import { createParty } from '../../../test/server/parties'
import { describeOnPostgres } from '../../../test/server/suite'

// Joins and party actions lock the party first, so the opposite order would deadlock with them.
describeOnPostgres('a request that waits for a party', (backend) => {
  /** Rejects if the request has locked any row of `table` by the time that it waits. */
  async function lockTableDuring(party, sendRequest, table) {
    const { reply, rows } = await backend.context.transaction(async (tx) => {
      await tx.stores.parties.lock([party.id])
      const reply = sendRequest()
      await backend.database.waitForBlockedQuery()
      return { reply, rows: await backend.database.query(`select from ${table} for update nowait`) }
    })
    await reply
    return rows
  }

  it('has not locked the invites of the account that it deletes', async () => {
    const [hunter, invitee] = await backend.createHunters(2)
    const party = await createParty([hunter])
    await hunter.call('inviteToParty', { userId: invitee.id })
    const deleteAccount = () => hunter.call('deleteAccount', { eraseMessages: false })
    await expect(lockTableDuring(party, deleteAccount, 'invites')).resolves.toHaveLength(1)
  })

  it('has not locked the room of the message that it bans for', async () => {
    const hunter = await backend.createHunter()
    const moderator = await backend.createHunter({ role: 'mod' })
    const party = await createParty([hunter])
    const [{ id: messageId }] = await insertMessages(backend, hunter, 'world', ['Buy zenny'])
    await moderator.call('createReport', { messageId, reason: 'spam' })
    const banHunter = () =>
      moderator.call('decideCase', { id: randomUUID(), subjectId: messageId, decision: 'ban' })
    await expect(lockTableDuring(party, banHunter, 'rooms')).resolves.toHaveLength(1)
  })
})
