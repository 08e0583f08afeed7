import { type Loadout, type Socket } from '../../../core/builds'
import {
  getArmor,
  getArmorSet,
  getTalisman,
  getWeapon,
  SOCKET_TYPES,
  type Armor,
  type Weapon,
} from '../../../core/catalog'
import type { FoundSet } from '../../../core/optimizer'
import { formatSkillLevels } from '../formatting/equipment'
import { createLoadout, type SearchRequest } from './search-request'

export interface SetSummary extends Pick<FoundSet, 'freeSlotSize' | 'defense'> {
  rank: number
  loadout: Loadout
  weapon: Weapon
  /** `variant` is α, β, γ or empty. It is kept apart so that truncation never hides it. */
  armor: { piece: Armor; shortName: string; variant: string }[]
  talisman: { label: string; rarity: number | null }
  freeSockets: (Socket & { count: number })[]
}

function summarizePiece(armorId: string): SetSummary['armor'][number] {
  const piece = getArmor(armorId)
  const { name, family } = getArmorSet(piece.setId)
  return {
    piece,
    shortName: family.replace(/^Guardian /, 'G. ').replace(/ (Armor|Attire)$/, ''),
    variant: name.slice(family.length).trim(),
  }
}

/** Appraised talismans share one name, so their skills identify them. */
function summarizeTalisman({ talisman }: Loadout): SetSummary['talisman'] {
  if (!talisman) return { label: 'No talisman needed', rarity: null }
  if (talisman.craftedId === null)
    return { label: formatSkillLevels(talisman.skills), rarity: null }
  const { name, rarity } = getTalisman(talisman.craftedId)
  return { label: name, rarity }
}

function countFreeSockets({ sockets }: FoundSet): SetSummary['freeSockets'] {
  const empty = sockets.filter(({ decorationId }) => decorationId === null)
  return SOCKET_TYPES.flatMap((type) =>
    [3, 2, 1].map((size) => ({
      type,
      size,
      count: empty.filter((socket) => socket.type === type && socket.size === size).length,
    })),
  ).filter(({ count }) => count > 0)
}

export function summarizeSet(set: FoundSet, rank: number, request: SearchRequest): SetSummary {
  const loadout = createLoadout(set, request)
  return {
    rank,
    loadout,
    freeSlotSize: set.freeSlotSize,
    defense: set.defense,
    weapon: getWeapon(set.weaponId),
    armor: set.armorIds.map(summarizePiece),
    talisman: summarizeTalisman(loadout),
    freeSockets: countFreeSockets(set),
  }
}
