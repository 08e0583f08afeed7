import { REGIONS, type Region } from '../contract/hunter'

export const WORLD_ROOM_ID = 'world'
export const PUBLIC_ROOM_IDS: readonly string[] = [WORLD_ROOM_ID, ...REGIONS]

export type GroupKind = 'guild' | 'party'

export type RoomAddress =
  | { kind: 'world' }
  | { kind: 'region'; region: Region }
  | { kind: GroupKind; groupId: string }
  | { kind: 'dm'; userIds: [string, string] }

export type RoomKind = RoomAddress['kind']

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}'
const GROUP_ROOM_ID = new RegExp(`^(guild|party):(${UUID})$`)
const DIRECT_ROOM_ID = new RegExp(`^dm:(${UUID})_(${UUID})$`)

export function getGuildRoomId(guildId: string): string {
  return `guild:${guildId}`
}

export function getPartyRoomId(partyId: string): string {
  return `party:${partyId}`
}

/** The same id whichever hunter comes first. */
export function getDirectRoomId(userId: string, otherUserId: string): string {
  return `dm:${[userId, otherUserId].sort().join('_')}`
}

/** Null unless `roomId` is the one canonical spelling of a room. */
export function parseRoomId(roomId: string): RoomAddress | null {
  if (roomId === WORLD_ROOM_ID) return { kind: 'world' }
  const region = REGIONS.find((code) => code === roomId)
  if (region) return { kind: 'region', region }

  const [, groupKind, groupId] = GROUP_ROOM_ID.exec(roomId) ?? []
  if (groupId) return { kind: groupKind as GroupKind, groupId }

  const [, firstId, secondId] = DIRECT_ROOM_ID.exec(roomId) ?? []
  if (firstId && secondId && firstId < secondId) return { kind: 'dm', userIds: [firstId, secondId] }
  return null
}

export function isPublicRoom(roomId: string): boolean {
  return PUBLIC_ROOM_IDS.includes(roomId)
}

/** The other hunter of a direct room. Undefined for any other kind of room. */
export function findPeerId(roomId: string, userId: string): string | undefined {
  const address = parseRoomId(roomId)
  return address?.kind === 'dm' ? address.userIds.find((id) => id !== userId) : undefined
}
