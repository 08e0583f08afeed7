import type {
  ReinforcementKind,
  ReinforcementLevel,
  SkillLevel,
  SocketType,
  WeaponElement,
} from '../catalog'

export const MAX_BUILD_NAME_LENGTH = 40
export const MAX_SOCKETS_PER_PIECE = 3
export const MAX_SOCKET_SIZE = 3
export const MAX_TALISMAN_SKILLS = 3

/** `PlacedDecoration.pieceIndex` indexes this list. */
export const PIECE_KINDS = ['weapon', 'head', 'chest', 'arms', 'waist', 'legs', 'talisman'] as const
export type PieceKind = (typeof PIECE_KINDS)[number]

export interface Socket {
  type: SocketType
  size: number
}

export interface Talisman {
  /** The catalog id of a crafted talisman; null for an appraised one. */
  craftedId: string | null
  skills: SkillLevel[]
  sockets: Socket[]
}

export interface Reinforcement {
  kind: ReinforcementKind
  level: ReinforcementLevel
}

/** What the player chose or rolled on an Artian weapon. A Gogma focus is part of the weapon id. */
export interface ArtianRolls {
  element: WeaponElement | null
  /** Whether all three parts share `element`, rather than two. */
  hasThreeMatchingParts: boolean
  /** The parts with an attack bonus, from 0 to 3. The others have an affinity bonus. */
  attackPartCount: number
  reinforcements: Reinforcement[]
  setBonusId: string | null
  groupSkillId: string | null
}

export interface SocketAddress {
  pieceIndex: number
  /** The index of the socket on its piece. */
  slot: number
}

export interface PlacedDecoration extends SocketAddress {
  decorationId: string
}

/** Null is an empty position. An id that the catalog lacks is kept, and resolves to a blank. */
export interface Loadout {
  weaponId: string | null
  artian: ArtianRolls | null
  /** Five entries, in the order of `ARMOR_PARTS`. */
  armorIds: (string | null)[]
  talisman: Talisman | null
  /** Sorted by `pieceIndex`, then `slot`. */
  decorations: PlacedDecoration[]
  isTranscended: boolean
}

export interface NamedLoadout extends Loadout {
  name: string
}

export interface Build extends NamedLoadout {
  id: string
  /** Milliseconds since the Unix epoch. */
  updatedAt: number
}
