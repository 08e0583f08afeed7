// The one definition of a well-formed build, which schema.ts wraps for yup. These are plain
// predicates because start-up and sync check thousands of builds at a time. They never consult the
// catalog, so a build from a newer data version passes.
import {
  ARMOR_PARTS,
  REINFORCEMENT_KINDS,
  REINFORCEMENT_LEVELS,
  SOCKET_TYPES,
  WEAPON_ELEMENTS,
} from '../catalog/enums'
import type { IdPrefix } from '../catalog/ids'
import type { SkillLevel } from '../catalog/types/equipment'
import {
  MAX_BUILD_NAME_LENGTH,
  MAX_SOCKET_SIZE,
  MAX_SOCKETS_PER_PIECE,
  MAX_TALISMAN_SKILLS,
  PIECE_KINDS,
  type ArtianRolls,
  type Build,
  type Loadout,
  type PlacedDecoration,
  type Reinforcement,
  type Socket,
  type Talisman,
} from './types'

type Predicate = (value: unknown) => boolean

const MAX_SKILL_LEVEL = 7
const ARTIAN_PART_COUNT = 3
const MAX_REINFORCEMENTS = 5
const MAX_TIMESTAMP_MS = Date.UTC(9999, 0)
const UUID_PATTERN = /^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$/

/** Rejects control characters and unpaired surrogates, which PostgreSQL's JSON cannot store. */
export const BUILD_NAME_PATTERN = /^[^\p{Cc}\p{Cs}]*$/u

function matchShape<T>(fields: Record<keyof T, Predicate>): (value: unknown) => value is T {
  const predicates = new Map<string, Predicate>(Object.entries(fields))
  return (value): value is T => {
    if (typeof value !== 'object' || value === null) return false
    let fieldCount = 0
    for (const key in value) {
      if (!predicates.get(key)?.((value as Record<string, unknown>)[key])) return false
      fieldCount += 1
    }
    return fieldCount === predicates.size
  }
}

function matchArray(isItem: Predicate, maxLength: number, minLength = 0): Predicate {
  return (value) =>
    Array.isArray(value) &&
    value.length >= minLength &&
    value.length <= maxLength &&
    value.every(isItem)
}

function matchInteger(min: number, max: number): Predicate {
  return (value) => typeof value === 'number' && value >= min && value <= max && value % 1 === 0
}

function matchPattern(pattern: RegExp): Predicate {
  return (value) => typeof value === 'string' && pattern.test(value)
}

function matchCatalogId(prefix: IdPrefix): Predicate {
  return matchPattern(new RegExp(`^${prefix}-\\d{1,6}$`))
}

function matchOneOf(options: readonly unknown[]): Predicate {
  return (value) => options.includes(value)
}

function allowNull(predicate: Predicate): Predicate {
  return (value) => value === null || predicate(value)
}

const isBoolean = matchOneOf([true, false])

function isBuildName(value: unknown): boolean {
  return (
    typeof value === 'string' &&
    value.trim() !== '' &&
    value.length <= MAX_BUILD_NAME_LENGTH &&
    BUILD_NAME_PATTERN.test(value)
  )
}

export const isTalisman = matchShape<Talisman>({
  craftedId: allowNull(matchCatalogId('talisman')),
  skills: matchArray(
    matchShape<SkillLevel>({
      skillId: matchCatalogId('skill'),
      level: matchInteger(1, MAX_SKILL_LEVEL),
    }),
    MAX_TALISMAN_SKILLS,
  ),
  sockets: matchArray(
    matchShape<Socket>({ type: matchOneOf(SOCKET_TYPES), size: matchInteger(1, MAX_SOCKET_SIZE) }),
    MAX_SOCKETS_PER_PIECE,
  ),
})

const isArtianRolls = matchShape<ArtianRolls>({
  element: allowNull(matchOneOf(WEAPON_ELEMENTS)),
  hasThreeMatchingParts: isBoolean,
  attackPartCount: matchInteger(0, ARTIAN_PART_COUNT),
  reinforcements: matchArray(
    matchShape<Reinforcement>({
      kind: matchOneOf(REINFORCEMENT_KINDS),
      level: matchOneOf(REINFORCEMENT_LEVELS),
    }),
    MAX_REINFORCEMENTS,
  ),
  setBonusId: allowNull(matchCatalogId('skill')),
  groupSkillId: allowNull(matchCatalogId('skill')),
})

const isPlacedDecoration = matchShape<PlacedDecoration>({
  pieceIndex: matchInteger(0, PIECE_KINDS.length - 1),
  slot: matchInteger(0, MAX_SOCKETS_PER_PIECE - 1),
  decorationId: matchCatalogId('decoration'),
})

const LOADOUT_FIELDS: Record<keyof Loadout, Predicate> = {
  weaponId: allowNull(matchCatalogId('weapon')),
  artian: allowNull(isArtianRolls),
  armorIds: matchArray(allowNull(matchCatalogId('armor')), ARMOR_PARTS.length, ARMOR_PARTS.length),
  talisman: allowNull(isTalisman),
  decorations: matchArray(isPlacedDecoration, PIECE_KINDS.length * MAX_SOCKETS_PER_PIECE),
  isTranscended: isBoolean,
}

export const isLoadout = matchShape<Loadout>(LOADOUT_FIELDS)

export const isBuild = matchShape<Build>({
  ...LOADOUT_FIELDS,
  id: matchPattern(UUID_PATTERN),
  name: isBuildName,
  updatedAt: matchInteger(0, MAX_TIMESTAMP_MS),
})
