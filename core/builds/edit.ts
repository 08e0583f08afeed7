import {
  ARMOR_PARTS,
  findArmor,
  findArmorSet,
  findDecoration,
  findTalisman,
  findWeapon,
  getArmor,
  getArmorSet,
  type Armor,
  type ArmorPart,
  type Decoration,
  type Weapon,
} from '../catalog'
import { DEFAULT_ARTIAN_ROLLS, normalizeArtianRolls } from './artian'
import { createCraftedTalisman, sortDecorations } from './loadout'
import {
  canFitDecoration,
  isSameSocket,
  listFreeSockets,
  resolveLoadout,
  type ResolvedPiece,
  type ResolvedSocket,
} from './resolve'
import type {
  ArtianRolls,
  Loadout,
  PieceKind,
  PlacedDecoration,
  SocketAddress,
  Talisman,
} from './types'

/** Puts the largest decorations first, each in the smallest socket it fits, which fits the most. */
function assignSockets(
  decorations: readonly Decoration[],
  sockets: readonly ResolvedSocket[],
): PlacedDecoration[] {
  const freeSockets = [...sockets].sort((a, b) => a.size - b.size)
  return [...decorations]
    .sort((a, b) => b.size - a.size)
    .flatMap((decoration) => {
      const socket = freeSockets.find((candidate) => canFitDecoration(decoration, candidate))
      if (!socket) return []
      freeSockets.splice(freeSockets.indexOf(socket), 1)
      return { pieceIndex: socket.pieceIndex, slot: socket.slot, decorationId: decoration.id }
    })
}

function refitPiece(piece: ResolvedPiece, placed: PlacedDecoration[]): PlacedDecoration[] {
  if (placed.every(({ slot }) => piece.sockets[slot]?.decoration)) return placed
  return assignSockets(
    placed.flatMap(({ decorationId }) => findDecoration(decorationId) ?? []),
    piece.sockets,
  )
}

function getEquippedItems(loadout: Loadout): (string | Talisman | null)[] {
  return [loadout.weaponId, ...loadout.armorIds, loadout.talisman]
}

/** Applies `changes`. Each piece that they affect keeps the decorations that still fit it. */
function changeEquipment(loadout: Loadout, changes: Partial<Loadout>): Loadout {
  const changed = { ...loadout, ...changes }
  const previousItems = getEquippedItems(loadout)
  const items = getEquippedItems(changed)
  const decorations = resolveLoadout(changed).pieces.flatMap((piece, pieceIndex) => {
    const placed = loadout.decorations.filter((entry) => entry.pieceIndex === pieceIndex)
    // The fit of an unknown item cannot be checked, so it stays until its piece is replaced.
    const hasUnknownItem =
      piece.isUnknown || placed.some(({ decorationId }) => !findDecoration(decorationId))
    const isReplaced = items[pieceIndex] !== previousItems[pieceIndex]
    return hasUnknownItem && !isReplaced ? placed : refitPiece(piece, placed)
  })
  return { ...changed, decorations }
}

/** Rolls carry over from one Artian weapon to another, as far as the new one allows. */
export function equipWeapon(loadout: Loadout, weapon: Weapon): Loadout {
  const artian =
    weapon.artian && normalizeArtianRolls(weapon, loadout.artian ?? DEFAULT_ARTIAN_ROLLS)
  return changeEquipment(loadout, { weaponId: weapon.id, artian })
}

export function updateArtianRolls(loadout: Loadout, changes: Partial<ArtianRolls>): Loadout {
  const { weapon } = resolveLoadout(loadout)
  if (!weapon?.artian) return loadout
  const rolls = { ...(loadout.artian ?? DEFAULT_ARTIAN_ROLLS), ...changes }
  return { ...loadout, artian: normalizeArtianRolls(weapon, rolls) }
}

/** Removing one piece of a set that is only worn whole removes all of it. */
function clearArmorPart({ armorIds }: Loadout, part: ArmorPart): Loadout['armorIds'] {
  const currentId = armorIds[ARMOR_PARTS.indexOf(part)] ?? null
  const current = currentId === null ? undefined : findArmor(currentId)
  const removedIds: Loadout['armorIds'] = current?.isFullSetOnly
    ? getArmorSet(current.setId).armorIds
    : [currentId]
  return armorIds.map((id) => (removedIds.includes(id) ? null : id))
}

export function equipArmor(loadout: Loadout, armor: Armor): Loadout {
  const armorIds = clearArmorPart(loadout, armor.part)
  const added = armor.isFullSetOnly ? getArmorSet(armor.setId).armorIds.map(getArmor) : [armor]
  for (const { id, part } of added) armorIds[ARMOR_PARTS.indexOf(part)] = id
  return changeEquipment(loadout, { armorIds })
}

export function equipTalisman(loadout: Loadout, talisman: Talisman): Loadout {
  return changeEquipment(loadout, { talisman })
}

export function removePiece(loadout: Loadout, kind: PieceKind): Loadout {
  if (kind === 'weapon') return changeEquipment(loadout, { weaponId: null, artian: null })
  if (kind === 'talisman') return changeEquipment(loadout, { talisman: null })
  return changeEquipment(loadout, { armorIds: clearArmorPart(loadout, kind) })
}

export function setTranscended(loadout: Loadout, isTranscended: boolean): Loadout {
  return changeEquipment(loadout, { isTranscended })
}

/** Replaces the content of one socket; a null `decorationId` empties it. */
export function setDecoration(
  loadout: Loadout,
  address: SocketAddress,
  decorationId: string | null,
): Loadout {
  const decorations = loadout.decorations.filter((placed) => !isSameSocket(placed, address))
  if (decorationId !== null)
    decorations.push({ pieceIndex: address.pieceIndex, slot: address.slot, decorationId })
  return { ...loadout, decorations: sortDecorations(decorations) }
}

/** Puts as many of `decorations` as fit into the free sockets. */
export function addDecorations(loadout: Loadout, decorations: readonly Decoration[]): Loadout {
  const added = assignSockets(decorations, listFreeSockets(loadout))
  return { ...loadout, decorations: sortDecorations([...loadout.decorations, ...added]) }
}

/** Equips any catalog item. Null if `itemId` is not equipment, or is a decoration that fits nowhere. */
export function equipCatalogItem(loadout: Loadout, itemId: string): Loadout | null {
  const weapon = findWeapon(itemId)
  if (weapon) return equipWeapon(loadout, weapon)
  const armor = findArmor(itemId)
  if (armor) return equipArmor(loadout, armor)
  const armorSet = findArmorSet(itemId)
  if (armorSet) return armorSet.armorIds.map(getArmor).reduce(equipArmor, loadout)
  const talisman = findTalisman(itemId)
  if (talisman) return equipTalisman(loadout, createCraftedTalisman(talisman))
  const decoration = findDecoration(itemId)
  if (!decoration) return null
  const decorated = addDecorations(loadout, [decoration])
  return decorated.decorations.length > loadout.decorations.length ? decorated : null
}
