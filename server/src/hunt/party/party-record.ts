import { randomUUID } from 'node:crypto'

import type { Player } from '../../../../core/hunts'
import type { PartyRecord } from '../stores'

const MAX_FORMER_MEMBERS = 50

type PartySettings = Pick<PartyRecord, 'region' | 'questId' | 'isQuestRolled' | 'isMatchmaking'>

export function listMemberIds(party: PartyRecord): string[] {
  return party.members.map(({ userId }) => userId)
}

export function hasMember(party: PartyRecord, userId: string): boolean {
  return listMemberIds(party).includes(userId)
}

export function addMember(party: PartyRecord, player: Player, now: number): PartyRecord {
  const { userId, hunterRank, platform, crossplay } = player
  const takenSeatIndexes = party.members.map(({ seatIndex }) => seatIndex)
  let seatIndex = 0
  while (takenSeatIndexes.includes(seatIndex)) seatIndex++
  const joinOrder = (party.members.at(-1)?.joinOrder ?? 0) + 1
  return {
    ...party,
    members: [
      ...party.members,
      {
        userId,
        partyId: party.id,
        seatIndex,
        joinOrder,
        hunterRank,
        platform,
        crossplay,
        joinedAt: now,
      },
    ],
    kickedIds: party.kickedIds.filter((id) => id !== userId),
  }
}

/** A party that has not been saved yet, with `leader` as its only member. */
export function buildParty(settings: PartySettings, leader: Player, now: number): PartyRecord {
  const emptyParty: PartyRecord = {
    ...settings,
    id: randomUUID(),
    version: 0,
    leaderId: leader.userId,
    isInQueue: false,
    meetup: null,
    hunt: null,
    vote: null,
    kickedIds: [],
    formerMemberIds: [],
    createdAt: now,
    updatedAt: now,
    members: [],
    post: null,
  }
  return addMember(emptyParty, leader, now)
}

/** Leadership passes to the longest-staying member, and the leaver's own in-game ID is unpinned. */
export function removeMember(party: PartyRecord, userId: string): PartyRecord {
  const isOther = (id: string): boolean => id !== userId
  const members = party.members.filter((member) => isOther(member.userId))
  const { hunt, meetup } = party
  return {
    ...party,
    members,
    leaderId: party.leaderId === userId ? (members[0]?.userId ?? userId) : party.leaderId,
    meetup: meetup?.kind === 'hunter' && meetup.pinnedById === userId ? null : meetup,
    hunt: hunt && { ...hunt, userIds: hunt.userIds.filter(isOther) },
    formerMemberIds: [...party.formerMemberIds.filter(isOther), userId].slice(-MAX_FORMER_MEMBERS),
  }
}
