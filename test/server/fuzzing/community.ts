import { randomUUID } from 'node:crypto'
import sharp from 'sharp'

import { getDirectRoomId, getGuildRoomId, getPartyRoomId } from '../../../core/chat/room-id'
import { createBuild } from '../../builds/loadouts'
import { ENDGAME_BUILD_CODE } from '../../fixtures/endgame-build'
import { insertMessages } from '../chat'
import { createParty, createTicketInput } from '../parties'
import { createGuild, getReceivedInvite, makeFriends } from '../social'

export async function createPngBase64() {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  return (await image.png().toBuffer()).toString('base64')
}

async function createPrivateRooms(backend, { owner, friend, partyId, guildId }) {
  const roomIds = [
    getDirectRoomId(owner.id, friend.id),
    getPartyRoomId(partyId),
    getGuildRoomId(guildId),
  ]
  const messageIds = []
  for (const roomId of roomIds) {
    const [{ id }] = await insertMessages(backend, friend, roomId, [`Private to ${roomId}`])
    messageIds.push(id)
  }
  const [roomId] = roomIds
  const uploadId = randomUUID()
  await owner.call('uploadImage', { id: uploadId, roomId, pngBase64: await createPngBase64() })
  const socket = await owner.connect()
  const buildCode = ENDGAME_BUILD_CODE
  await socket.request('send', { clientId: randomUUID(), roomId, body: '', buildCode, uploadId })
  return { roomIds, messageIds, uploadId }
}

/**
 * Gives `owner` one of every kind of object, none of them shared with `outsider`. `ids` lists them by
 * the input field that takes them, and `secrets` holds texts that only the owner may be sent.
 */
export async function createCommunity(backend) {
  const owner = await backend.createHunter({ role: 'mod', currency: 7_654_321 })
  const [friend, searcher] = await backend.createHunters(2)
  const outsider = await backend.createHunter({ hunterRank: 30 })
  const build = { ...createBuild(), name: 'Private build' }
  await owner.call('pushBuilds', { builds: [build] })
  await makeFriends(owner, [friend])
  const guildId = await createGuild([owner, friend])
  await searcher.call('requestFriend', { userId: owner.id })
  await friend.call('blockHunter', { userId: searcher.id })
  const ticket = await searcher.call('startSearch', createTicketInput({ hunterRank: 999 }))

  const { id: partyId, post } = await createParty([owner, friend], { rankMin: 50 })
  await owner.call('pinMeetup', { partyId, kind: 'lobby', gameId: 'LobbyXyZ', passcode: '0042' })
  const question = 'Private question?'
  const { vote } = await owner.call('startVote', { partyId, requestId: randomUUID(), question })
  const rooms = await createPrivateRooms(backend, { owner, friend, partyId, guildId })

  const [requestId, actionId] = [randomUUID(), randomUUID()]
  const { account } = await owner.call('checkIn', { requestId })
  await owner.call('createReport', { userId: searcher.id, reason: 'spam' })
  await owner.call('decideCase', { id: actionId, subjectId: searcher.id, decision: 'restore' })
  await owner.call('createReport', { messageId: rooms.messageIds[0], reason: 'spam' })

  return {
    owner,
    outsider,
    ids: {
      id: [post.id, rooms.uploadId, actionId],
      subjectId: rooms.messageIds,
      userId: [owner.id, friend.id, outsider.id],
      hunterId: [owner.hunterId],
      query: [owner.hunterId],
      favoriteBuildId: [build.id],
      guildId: [guildId],
      inviteId: [(await getReceivedInvite(owner, 'friend')).id],
      ticketId: [ticket.id],
      partyId: [partyId],
      voteId: [vote.id],
      roomId: rooms.roomIds,
      messageId: rooms.messageIds,
      uploadId: [rooms.uploadId],
      requestId: [requestId, randomUUID()],
      clientId: [...rooms.messageIds, randomUUID()],
    },
    secrets: [
      owner.email,
      `"currency":${account.currency}`,
      build.name,
      'LobbyXyZ',
      '"passcode":"0042"',
      question,
      '"pngBase64":',
      ...rooms.roomIds.map((roomId) => `Private to ${roomId}`),
    ],
  }
}
