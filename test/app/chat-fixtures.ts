import { createUnloadedRoom } from '../../src/features/chat/timeline'

export const VIEWER = {
  id: '00000000-0000-4000-8000-000000000001',
  displayName: 'Kestrel',
  equipped: {},
}
export const PEER = {
  id: '00000000-0000-4000-8000-000000000002',
  displayName: 'Wren',
  equipped: {},
}
export const ROOM_ID = `dm:${VIEWER.id}_${PEER.id}`

export function createMessage(sequence, fields = {}) {
  return {
    id: `message-${sequence}`,
    roomId: ROOM_ID,
    sequence,
    version: 1,
    kind: 'text',
    sender: PEER,
    status: 'visible',
    body: `Message ${sequence}`,
    buildCode: null,
    uploadId: null,
    sentAt: 0,
    ...fields,
  }
}

export function createSnapshot(messages, fields = {}) {
  return {
    room: { ...createUnloadedRoom(ROOM_ID), peer: PEER },
    messages,
    lastSequence: messages.at(-1)?.sequence ?? 0,
    hasOlder: false,
    isCatchUp: false,
    ...fields,
  }
}
