import fc from 'fast-check'

import { findPeerId, getDirectRoomId, getGuildRoomId, parseRoomId } from '../room-id'

const SEEDED = { seed: 7 }
const userIdPairs = fc.uniqueArray(fc.uuid(), { minLength: 2, maxLength: 2 })
const LOW_ID = '00000000-0000-4000-8000-00000000000a'
const HIGH_ID = 'f0000000-0000-4000-8000-00000000000a'

it('gives each hunter of a direct room the other as their peer', () => {
  fc.assert(
    fc.property(userIdPairs, ([firstId, secondId]) => {
      expect(findPeerId(getDirectRoomId(firstId, secondId), firstId)).toBe(secondId)
      expect(findPeerId(getDirectRoomId(secondId, firstId), firstId)).toBe(secondId)
    }),
    SEEDED,
  )
})

it('parses a guild room', () => {
  expect(parseRoomId(getGuildRoomId(LOW_ID))).toEqual({ kind: 'guild', groupId: LOW_ID })
})

it.each([
  '',
  'World',
  'eu',
  'guild:1',
  `party:${LOW_ID.toUpperCase()}`,
  `party:${LOW_ID}\n`,
  `dm:${LOW_ID}_${LOW_ID}`,
  `dm:${HIGH_ID}_${LOW_ID}`,
])('rejects the non-canonical id %j', (roomId) => expect(parseRoomId(roomId)).toBeNull())
