import type { InviteList, InviteSubject } from '../../../../core/contract/social'
import { hasMember } from '../../hunt/party/party-record'
import type { Context } from '../../kernel/context'
import type { InviteRow } from '../tables'
import { isPartyInviteValid } from './party-invites'

const MAX_LISTED_INVITES = 300

function listTargetIds(invites: readonly InviteRow[], kind: 'party' | 'guild'): string[] {
  return [...new Set(invites.flatMap((invite) => (invite.kind === kind && invite.targetId) || []))]
}

/** Returns a look-up of what each invite is for, which is undefined once it has no purpose. */
async function loadSubjects(
  { stores }: Context,
  invites: readonly InviteRow[],
): Promise<(invite: InviteRow) => InviteSubject | undefined> {
  const guildIds = listTargetIds(invites, 'guild')
  const [guilds, parties] = await Promise.all([
    guildIds.length > 0 ? stores.guilds.listWithMemberCounts(guildIds) : [],
    Promise.all(listTargetIds(invites, 'party').map((partyId) => stores.parties.find(partyId))),
  ])
  return (invite) => {
    const { kind, toId, targetId } = invite
    if (kind === 'friend') return { kind }
    if (kind === 'guild') {
      const guild = guilds.find(({ id }) => id === targetId)
      if (!guild) return undefined
      const { id, name, tag, memberCount } = guild
      return { kind, guild: { id, name, tag, memberCount } }
    }
    const party = parties.find((candidate) => candidate?.id === targetId)
    if (!party || !isPartyInviteValid(party, invite) || hasMember(party, toId)) return undefined
    const { id, questId, members } = party
    return { kind, party: { id, questId, memberCount: members.length } }
  }
}

export async function listInvites(context: Context, userId: string): Promise<InviteList> {
  const { invites, hunters } = context.stores
  const now = context.clock.now()
  const [received, sent] = await Promise.all([
    invites.listPending({ toId: userId, isWithheld: false }, now, MAX_LISTED_INVITES),
    invites.listPending({ fromId: userId }, now, MAX_LISTED_INVITES),
  ])
  const userIds = [...received.map(({ fromId }) => fromId), ...sent.map(({ toId }) => toId)]
  if (userIds.length === 0) return { received: [], sent: [] }

  const [summaries, findSubject] = await Promise.all([
    hunters.getSummaries(userIds),
    loadSubjects(context, [...received, ...sent]),
  ])
  return {
    received: received.flatMap((invite) => {
      const sender = summaries.get(invite.fromId)
      const subject = findSubject(invite)
      const { id, expiresAt } = invite
      return sender && subject ? { id, sender, expiresAt, ...subject } : []
    }),
    sent: sent.flatMap((invite) => {
      const { id, kind, toId, targetId } = invite
      const recipient = summaries.get(toId)
      return recipient && findSubject(invite) ? { id, kind, recipient, targetId } : []
    }),
  }
}
