import {
  getPartyCapacity,
  countBallots,
  type Party,
  type PartyDeparture,
} from '../../../../core/hunts'
import { recordCompletedHunt } from '../../card/hunt-rewards'
import type { Context } from '../../kernel/context'
import { listBlockPartnerIds } from '../blocks'
import type { PartyRecord } from '../stores'
import { closePartyRoom, postPartyNotice } from './party-chat'
import { hasMember, listMemberIds } from './party-record'
import { loadMemberSummaries, toLfgPost, toParty } from './party-views'

export const BOARD_CHANNEL = 'lfg'

export interface PartyChange {
  /** The locked party, or undefined for a new one. */
  before: PartyRecord | undefined
  after: PartyRecord
}

/** Counts the open vote and, when "Hunt complete?" has just passed, records the hunt. */
async function resolveVote(tx: Context, party: PartyRecord): Promise<PartyRecord> {
  if (party.vote?.result !== 'pending') return party
  const now = tx.clock.now()
  const vote = countBallots(party.vote, listMemberIds(party), now)
  if (vote.kind !== 'huntComplete' || vote.result !== 'passed' || !party.hunt) {
    return { ...party, vote }
  }

  const { id: huntId, startedAt, userIds } = party.hunt
  await tx.stores.huntRecords.insertMany(
    userIds.map((userId) => ({
      userId,
      huntId,
      questId: party.questId,
      startedAt,
      completedAt: now,
    })),
  )
  await recordCompletedHunt(tx, { userIds, durationMs: now - startedAt })
  await postPartyNotice(tx, party.id, null, 'Hunt complete')
  return { ...party, vote, hunt: null }
}

function updateDerivedFields(party: PartyRecord, now: number): PartyRecord {
  const memberCount = party.members.length
  return {
    ...party,
    version: party.version + 1,
    updatedAt: now,
    isInQueue: party.isMatchmaking && memberCount < getPartyCapacity(party.questId),
    post: memberCount > 0 ? party.post : null,
  }
}

/** Records are immutable, so a member or post that differs by identity has changed. */
async function writeChanges(tx: Context, changes: readonly PartyChange[]): Promise<void> {
  const { parties, posts } = tx.stores
  const liveChanges = changes.filter(({ after }) => after.members.length > 0)
  for (const { after } of changes.filter(({ after }) => after.members.length === 0)) {
    await parties.delete(after.id)
    await closePartyRoom(tx, after.id)
  }

  await parties.putMany(
    liveChanges.map(({ after: { members: _members, post: _post, ...row } }) => row),
  )
  await parties.deleteMembers(
    liveChanges
      .flatMap(
        ({ before, after }) => before?.members.filter((row) => !after.members.includes(row)) ?? [],
      )
      .map(({ userId }) => userId),
  )
  await parties.insertMembers(
    liveChanges.flatMap(({ before, after }) =>
      after.members.filter((row) => !before?.members.includes(row)),
    ),
  )
  for (const { before, after } of liveChanges) {
    if (before?.post === after.post) continue
    if (before?.post) await posts.delete(before.post.id)
    if (after.post) await posts.insert(after.post)
  }
}

function hasOnlyVoteChanged({ before, after }: PartyChange): boolean {
  const voteFields: string[] = ['vote', 'version', 'updatedAt']
  return Object.entries(after).every(
    ([field, value]) =>
      voteFields.includes(field) || before?.[field as keyof PartyRecord] === value,
  )
}

async function publishChange(
  tx: Context,
  change: PartyChange,
  party: Party,
  reason: PartyDeparture['reason'],
): Promise<void> {
  const { before, after } = change
  const memberIds = listMemberIds(after)
  if (hasOnlyVoteChanged(change)) return tx.events.sendToHunters(memberIds, 'vote.update', party)

  tx.events.sendToHunters(memberIds, 'party.update', party)
  const removedUserIds = before ? listMemberIds(before).filter((id) => !hasMember(after, id)) : []
  tx.events.sendToHunters(removedUserIds, 'party.left', {
    partyId: party.id,
    version: party.version,
    reason,
  })

  for (const post of new Set([before?.post, after.post])) {
    if (!post) continue
    const hiddenFromIds = await listBlockPartnerIds(tx, [post.authorId])
    tx.events.sendToChannel(BOARD_CHANNEL, 'lfg.update', toLfgPost(post, party), hiddenFromIds)
  }
}

/**
 * The only writer of parties: resolves votes, stores the changes, disbands a party left empty, and
 * tells the members, the leavers and the board.
 */
export async function saveParties(
  tx: Context,
  requestedChanges: readonly PartyChange[],
  departureReason: PartyDeparture['reason'] = 'left',
): Promise<Party[]> {
  const changes: PartyChange[] = []
  for (const { before, after } of requestedChanges) {
    changes.push({
      before,
      after: updateDerivedFields(await resolveVote(tx, after), tx.clock.now()),
    })
  }
  await writeChanges(tx, changes)

  const summaries = await loadMemberSummaries(
    tx,
    changes.map(({ after }) => after),
  )
  const parties: Party[] = []
  for (const change of changes) {
    const party = toParty(change.after, summaries)
    await publishChange(tx, change, party, departureReason)
    parties.push(party)
  }
  return parties
}

export async function saveParty(
  tx: Context,
  change: PartyChange,
  departureReason?: PartyDeparture['reason'],
): Promise<Party> {
  const [party] = await saveParties(tx, [change], departureReason)
  return party as Party
}
