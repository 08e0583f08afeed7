import {
  ARMOR_PARTS,
  findArmor,
  findDecoration,
  findSkill,
  findTalisman,
  findWeapon,
  type Armor,
  type Decoration,
  type Equipment,
  type SkillLevel,
  type SocketType,
  type Weapon,
} from '../catalog'
import type { Loadout, PieceKind, Socket, SocketAddress } from './types'

export const APPRAISED_TALISMAN_NAME = 'Appraised Talisman'

export interface ResolvedSocket extends Socket, SocketAddress {
  decoration: Decoration | null
}

/** One of the seven equipment positions. `name` is null when it is empty or its item is unknown. */
export interface ResolvedPiece {
  kind: PieceKind
  pieceIndex: number
  itemId: string | null
  name: string | null
  rarity: number | null
  skills: readonly SkillLevel[]
  bonusIds: readonly string[]
  sockets: ResolvedSocket[]
  /** Whether the loadout names an item that the catalog lacks. */
  isUnknown: boolean
}

export interface ResolvedLoadout {
  weapon: Weapon | null
  /** The equipped armor, without blanks. */
  armor: Armor[]
  /** In the order of `PIECE_KINDS`. */
  pieces: ResolvedPiece[]
  unknownItemCount: number
}

function resolvePiece(
  kind: PieceKind,
  pieceIndex: number,
  itemId: string | null,
  item: Equipment | undefined,
): ResolvedPiece {
  return {
    kind,
    pieceIndex,
    itemId,
    name: item?.name ?? null,
    rarity: item?.rarity ?? null,
    skills: item?.skills ?? [],
    bonusIds: [],
    sockets: [],
    isUnknown: itemId !== null && !item,
  }
}

function addSocket(piece: ResolvedPiece, type: SocketType, size: number): void {
  const { pieceIndex, sockets } = piece
  sockets.push({ type, size, pieceIndex, slot: sockets.length, decoration: null })
}

export function getArmorSocketSizes(armor: Armor, isTranscended: boolean): number[] {
  return isTranscended ? armor.transcendedSockets : armor.sockets
}

export function canFitDecoration(decoration: Decoration, socket: Socket): boolean {
  return decoration.socketType === socket.type && decoration.size <= socket.size
}

/** Looks up every id of `loadout`. Unknown items, and decorations that fit no socket, are blank. */
export function resolveLoadout(loadout: Loadout): ResolvedLoadout {
  let unknownItemCount = 0
  function lookUp<Item>(
    findItem: (id: string) => Item | undefined,
    id: string | null,
  ): Item | undefined {
    if (id === null) return undefined
    const item = findItem(id)
    if (!item) unknownItemCount += 1
    return item
  }

  const weapon = lookUp(findWeapon, loadout.weaponId)
  const weaponPiece = resolvePiece('weapon', 0, loadout.weaponId, weapon)
  weapon?.sockets.forEach((size) => addSocket(weaponPiece, 'weapon', size))
  if (weapon?.artian?.gogmaFocus && loadout.artian) {
    const { setBonusId, groupSkillId } = loadout.artian
    weaponPiece.bonusIds = [setBonusId, groupSkillId].flatMap(
      (id) => lookUp(findSkill, id)?.id ?? [],
    )
  }

  const pieces = [weaponPiece]
  const armor: Armor[] = []
  ARMOR_PARTS.forEach((part, partIndex) => {
    const armorId = loadout.armorIds[partIndex] ?? null
    const item = lookUp(findArmor, armorId)
    const piece = resolvePiece(part, pieces.length, armorId, item)
    pieces.push(piece)
    if (!item) return
    armor.push(item)
    piece.bonusIds = item.bonusIds
    getArmorSocketSizes(item, loadout.isTranscended).forEach((size) =>
      addSocket(piece, 'armor', size),
    )
  })

  const { talisman } = loadout
  const craftedId = talisman?.craftedId ?? null
  const talismanPiece = resolvePiece(
    'talisman',
    pieces.length,
    craftedId,
    lookUp(findTalisman, craftedId),
  )
  pieces.push(talismanPiece)
  if (talisman && craftedId === null) {
    talismanPiece.name = APPRAISED_TALISMAN_NAME
    talismanPiece.skills = talisman.skills.filter(({ skillId }) => lookUp(findSkill, skillId))
    talisman.sockets.forEach(({ type, size }) => addSocket(talismanPiece, type, size))
  }

  loadout.decorations.forEach(({ pieceIndex, slot, decorationId }) => {
    const decoration = lookUp(findDecoration, decorationId)
    const socket = pieces[pieceIndex]?.sockets[slot]
    if (decoration && socket && canFitDecoration(decoration, socket)) socket.decoration = decoration
  })

  return { weapon: weapon ?? null, armor, pieces, unknownItemCount }
}

export function listSockets(loadout: Loadout): ResolvedSocket[] {
  return resolveLoadout(loadout).pieces.flatMap((piece) => piece.sockets)
}

export function isSameSocket(a: SocketAddress, b: SocketAddress): boolean {
  return a.pieceIndex === b.pieceIndex && a.slot === b.slot
}

/** A socket that holds an unknown decoration looks blank but is not free. */
export function listFreeSockets(loadout: Loadout): ResolvedSocket[] {
  return listSockets(loadout).filter(
    (socket) => !loadout.decorations.some((placed) => isSameSocket(placed, socket)),
  )
}
