// Converts between the app's inventory and loadouts, and the optimizer's queries and sets.
import {
  EMPTY_LOADOUT,
  equipWeapon,
  PIECE_KINDS,
  resolveLoadout,
  sortDecorations,
  type Loadout,
  type Talisman,
} from '../../../core/builds'
import { getWeapon, findArmor, type SocketType } from '../../../core/catalog'
import type { FoundSet, Query, SetSocket } from '../../../core/optimizer'
import { type Inventory } from '../inventory/inventory-store'
import { getDecorationLimits, listUsableTalismans } from '../inventory/usable-gear'
import type { SavedQuery } from './query-store'

/** A query, with what it takes to turn its sets back into loadouts. */
export interface SearchRequest extends Query {
  /** The id of each of `talismans` is its index here. */
  ownedTalismans: readonly Talisman[]
  /** The rolls of `pinnedWeapon`. */
  artian: Loadout['artian']
}

type GearFields = Omit<SearchRequest, keyof SavedQuery | 'pinnedWeapon' | 'artian'>

function listSocketsOfType(talisman: Talisman, type: SocketType): Talisman['sockets'] {
  return talisman.sockets.filter((socket) => socket.type === type)
}

export function createGearFields(inventory: Inventory): GearFields {
  const { isLowRankOnly, isTranscended, excludedArmorIds } = inventory
  const ownedTalismans = listUsableTalismans(inventory)
  return {
    ownedTalismans,
    talismans: ownedTalismans.map((talisman, index) => ({
      id: String(index),
      skills: talisman.skills,
      armorSockets: listSocketsOfType(talisman, 'armor').map(({ size }) => size),
      weaponSockets: listSocketsOfType(talisman, 'weapon').map(({ size }) => size),
    })),
    decorationLimits: getDecorationLimits(inventory),
    pinnedArmorIds: inventory.pinnedArmorIds.filter((armorId) => findArmor(armorId)),
    excludedArmorIds,
    isLowRankOnly,
    isTranscended,
  }
}

/** Pins the weapon of `keptLoadout`, if it has one. */
export function createSearchRequest(
  query: SavedQuery,
  gear: GearFields,
  keptLoadout: Loadout,
): SearchRequest {
  const { weapon, pieces } = resolveLoadout(keptLoadout)
  return {
    ...query,
    ...gear,
    weaponType: weapon?.type ?? query.weaponType,
    pinnedWeapon: weapon && { weaponId: weapon.id, bonusIds: pieces[0]?.bonusIds ?? [] },
    artian: weapon && keptLoadout.artian,
  }
}

/** A loadout numbers a talisman's sockets of both types together. */
function getSlot({ holder, type, index }: SetSocket, talisman: Talisman | null): number {
  if (holder !== 'talisman' || !talisman) return index
  const socket = listSocketsOfType(talisman, type)[index]
  return talisman.sockets.findIndex((candidate) => candidate === socket)
}

export function createLoadout(set: FoundSet, request: SearchRequest): Loadout {
  const talisman =
    set.talismanId === null ? null : (request.ownedTalismans[Number(set.talismanId)] ?? null)
  const decorations = set.sockets.flatMap((socket) => {
    const { holder, decorationId } = socket
    if (decorationId === null) return []
    return {
      pieceIndex: PIECE_KINDS.indexOf(holder),
      slot: getSlot(socket, talisman),
      decorationId,
    }
  })
  return {
    ...equipWeapon({ ...EMPTY_LOADOUT, artian: request.artian }, getWeapon(set.weaponId)),
    armorIds: set.armorIds,
    talisman,
    decorations: sortDecorations(decorations),
    isTranscended: request.isTranscended,
  }
}
