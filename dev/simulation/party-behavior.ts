import { randomInt, randomUUID } from 'node:crypto'

import { parseRoomId } from '../../core/chat/room-id'
import type { Message } from '../../core/contract/chat'
import type { Party } from '../../core/hunts'
import type { NodeSocket } from '../client/node-socket'
import type { SeededHunter } from '../seed/seed-context'
import { isSimulated } from './names'

const REPLIES = [
  'Ready when you are.',
  'Just grabbing a meal.',
  'I’ll bring traps.',
  'Sounds good!',
]

/** Takes at most one step, so that a watching hunter sees things happen one at a time. */
export async function actInParty({ id, call }: SeededHunter, party: Party): Promise<void> {
  const { id: partyId, vote } = party
  const realMember = party.members.find((member) => !isSimulated(member))
  if (!realMember) {
    if (party.post?.authorId !== id) await call('leaveParty', { partyId })
  } else if (vote?.result === 'pending' && !vote.yes.includes(id)) {
    await call('castVote', { partyId, voteId: vote.id, isYes: true })
  } else if (party.leaderId === id && !party.meetup) {
    await call('pinMeetup', { partyId, kind: 'lobby', gameId: 'S1mL0bby', passcode: null })
  } else if (party.leaderId === id) {
    await call('transferLeadership', { partyId, userId: realMember.id })
  }
}

export async function acceptInvites({ call }: SeededHunter): Promise<void> {
  for (const invite of (await call('listInvites')).received) {
    await call('acceptInvite', { inviteId: invite.id })
  }
}

/** Answers a real hunter's direct message. In a party, only the first simulated member answers. */
export async function answerMessage(
  hunter: SeededHunter,
  socket: NodeSocket,
  { kind, sender, roomId }: Message,
): Promise<void> {
  if (kind !== 'text' || !sender || isSimulated(sender)) return
  if (parseRoomId(roomId)?.kind === 'party') {
    const { party } = await hunter.call('getHuntState')
    if (party?.members.find(isSimulated)?.id !== hunter.id) return
  }
  const body = REPLIES[randomInt(REPLIES.length)] ?? ''
  await socket.request('send', { clientId: randomUUID(), roomId, body })
}
