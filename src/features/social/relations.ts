import type { HunterSummary } from '../../../core/contract/hunter'
import type {
  HunterWithPresence,
  InviteKind,
  InviteList,
  ReceivedInvite,
  SentInvite,
} from '../../../core/contract/social'

export type Relation =
  | { kind: 'self' | 'blocked' | 'friend' | 'stranger' }
  | { kind: 'requestReceived' | 'requestSent'; inviteId: string }

/** One shared object, so that a friend's row is not rendered again when its list is rebuilt. */
export const FRIEND_RELATION: Relation = { kind: 'friend' }

export interface SocialGraph {
  userId: string
  friends: readonly HunterWithPresence[]
  invites: InviteList
  blockedHunters: readonly HunterSummary[]
}

function getSubjectId(invite: ReceivedInvite): string {
  if (invite.kind === 'friend') return invite.sender.id
  return invite.kind === 'party' ? invite.party.id : invite.guild.id
}

/** Several members can invite to one party or guild. Only the newest such invite is listed. */
export function listReceivedInvites<Kind extends InviteKind>(
  invites: InviteList | undefined,
  kind: Kind,
): ReceivedInvite<Kind>[] {
  const subjectIds = new Set<string>()
  return (invites?.received ?? []).filter((invite): invite is ReceivedInvite<Kind> => {
    if (invite.kind !== kind || subjectIds.has(getSubjectId(invite))) return false
    subjectIds.add(getSubjectId(invite))
    return true
  })
}

/** `targetId` is a party's or guild's id, or null for a friend request. */
export function findSentInvite(
  invites: InviteList | undefined,
  recipientId: string,
  targetId: string | null,
): SentInvite | undefined {
  return invites?.sent.find(
    (invite) => invite.recipient.id === recipientId && invite.targetId === targetId,
  )
}

export function getRelation(graph: SocialGraph, otherId: string): Relation {
  if (otherId === graph.userId) return { kind: 'self' }
  if (graph.blockedHunters.some(({ id }) => id === otherId)) return { kind: 'blocked' }
  if (graph.friends.some(({ id }) => id === otherId)) return FRIEND_RELATION
  const received = graph.invites.received.find(
    ({ kind, sender }) => kind === 'friend' && sender.id === otherId,
  )
  if (received) return { kind: 'requestReceived', inviteId: received.id }
  const sent = findSentInvite(graph.invites, otherId, null)
  return sent ? { kind: 'requestSent', inviteId: sent.id } : { kind: 'stranger' }
}
