import { WEAPON_TYPE_LABELS } from '../../../core/catalog/labels'
import { sortByKey } from '../../../core/common/collections'
import { removeAccents } from '../../../core/common/strings'
import type { HunterSummary } from '../../../core/contract/hunter'
import type { HunterMatch, HunterWithPresence } from '../../../core/contract/social'
import { joinParts } from '../formatting/text'
import {
  FRIEND_RELATION,
  getRelation,
  listReceivedInvites,
  type Relation,
  type SocialGraph,
} from './relations'

export interface ListedHunter {
  hunter: HunterSummary & { isOnline?: boolean }
  detail: string
}

type FriendListItem =
  | { type: 'heading'; title: string; presence?: string }
  | ({ type: 'hunter'; relation: Relation } & ListedHunter)

/** Ignores case, character width and Latin accents. */
function normalizeName(text: string): string {
  return removeAccents(text).toLowerCase().trim()
}

export function describeHunter({ hunterRank, mainWeapon, hunterId }: HunterSummary): string {
  const rank = hunterRank !== null && `HR ${hunterRank}`
  return joinParts(rank, mainWeapon && WEAPON_TYPE_LABELS[mainWeapon]) || hunterId
}

/** Names are not unique, so a hunter who is not yet known is shown with their ID. */
export function describeUnknownHunter(hunter: HunterSummary & Partial<HunterMatch>): string {
  const rank = hunter.hunterRank !== null && `HR ${hunter.hunterRank}`
  return joinParts(
    hunter.hunterId,
    hunter.matchedDiscordName ? `@${hunter.matchedDiscordName}` : rank,
  )
}

/** Those whose name contains `text`: the online ones first, then by name. */
function filterHunters(hunters: readonly HunterWithPresence[], text: string): ListedHunter[] {
  const query = normalizeName(text)
  const matches = hunters.filter(
    ({ displayName }) => !query || normalizeName(displayName).includes(query),
  )
  return sortByKey(
    matches,
    (hunter) => `${hunter.isOnline ? 0 : 1}${normalizeName(hunter.displayName)}`,
  ).map((hunter) => ({ hunter, detail: describeHunter(hunter) }))
}

/** The server's matches for `text`, then the known hunters whose name contains it, each once. */
export function listSearchResults(
  knownHunters: readonly HunterWithPresence[],
  matches: readonly HunterMatch[],
  text: string,
): ListedHunter[] {
  const otherHunters = new Map(knownHunters.map((hunter) => [hunter.id, hunter]))
  for (const { id } of matches) otherHunters.delete(id)
  return [
    ...matches.map((hunter) => ({ hunter, detail: describeUnknownHunter(hunter) })),
    ...filterHunters([...otherHunters.values()], text),
  ]
}

function addHeading(title: string, items: FriendListItem[], presence?: string): FriendListItem[] {
  return items.length > 0 ? [{ type: 'heading', title, presence }, ...items] : []
}

function toRequestItem(hunter: HunterSummary, relation: Relation): FriendListItem {
  return { type: 'hunter', hunter, detail: describeUnknownHunter(hunter), relation }
}

export function buildFriendList({ friends, invites }: SocialGraph): FriendListItem[] {
  // The two lists load apart, so a new friend's request can still be listed for a moment.
  const friendIds = new Set(friends.map(({ id }) => id))
  const received = listReceivedInvites(invites, 'friend')
    .filter(({ sender }) => !friendIds.has(sender.id))
    .map(({ id, sender }) => toRequestItem(sender, { kind: 'requestReceived', inviteId: id }))
  const sent = invites.sent
    .filter(({ kind, recipient }) => kind === 'friend' && !friendIds.has(recipient.id))
    .map(({ id, recipient }) => toRequestItem(recipient, { kind: 'requestSent', inviteId: id }))
  const friendItems = filterHunters(friends, '').map((listed): FriendListItem => ({
    type: 'hunter',
    relation: FRIEND_RELATION,
    ...listed,
  }))
  return [
    ...addHeading('Requests', received),
    ...addHeading('Your friends', friendItems, describePresence(friends)),
    ...addHeading('Sent requests', sent),
  ]
}

export function buildSearchList(
  graph: SocialGraph,
  matches: readonly HunterMatch[],
  text: string,
): FriendListItem[] {
  return listSearchResults(graph.friends, matches, text).map((listed) => ({
    type: 'hunter',
    relation: getRelation(graph, listed.hunter.id),
    ...listed,
  }))
}

export function describePresence(hunters: readonly HunterWithPresence[]): string {
  return `${hunters.filter(({ isOnline }) => isOnline).length} of ${hunters.length} online`
}
