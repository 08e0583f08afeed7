// Version 1 of the payload; docs/build-code.md describes it. The tables are copies rather than
// imports because their order is part of the format.
import varint from 'varint'

import { formatId, getIdSerial, type IdPrefix } from '../../catalog/ids'
import { sortDecorations } from '../loadout'
import type { ArtianRolls, NamedLoadout, PlacedDecoration, Talisman } from '../types'

const ELEMENTS = [
  null,
  'fire',
  'water',
  'thunder',
  'ice',
  'dragon',
  'poison',
  'paralysis',
  'sleep',
  'blast',
] as const
const REINFORCEMENT_KINDS = ['attack', 'affinity', 'element', 'sharpness', 'ammo'] as const
const REINFORCEMENT_LEVELS = ['I', 'II', 'III', 'EX'] as const
const SOCKET_TYPES = ['weapon', 'armor'] as const
const FLAGS = { isTranscended: 1, hasArtianRolls: 2, hasTalisman: 4 }
const ARMOR_COUNT = 5
const SOCKETS_PER_PIECE = 3
const SOCKET_COUNT = 21
const PAIR_RADIX = 8

type ReadInteger = () => number

/** `low` must be below `PAIR_RADIX`. */
function packPair(high: number, low: number): number {
  return high * PAIR_RADIX + low
}

function readPair(readInteger: ReadInteger): [high: number, low: number] {
  const value = readInteger()
  return [Math.floor(value / PAIR_RADIX), value % PAIR_RADIX]
}

function readPairList(readInteger: ReadInteger): [number, number][] {
  const pairs: [number, number][] = []
  for (let remaining = readInteger(); remaining > 0; remaining--) pairs.push(readPair(readInteger))
  return pairs
}

function getTableEntry<Entry>(table: readonly Entry[], index: number): Entry {
  const entry = table[index]
  if (entry === undefined) throw new RangeError(`Table index ${index} is out of range`)
  return entry
}

function encodeOptionalId(id: string | null): number {
  return id === null ? 0 : getIdSerial(id)
}

function decodeOptionalId(prefix: IdPrefix, serial: number): string | null {
  return serial === 0 ? null : formatId(prefix, serial)
}

function encodeArtianRolls(rolls: ArtianRolls): number[] {
  return [
    ELEMENTS.indexOf(rolls.element),
    packPair(Number(rolls.hasThreeMatchingParts), rolls.attackPartCount),
    rolls.reinforcements.length,
    ...rolls.reinforcements.map(({ kind, level }) =>
      packPair(REINFORCEMENT_KINDS.indexOf(kind), REINFORCEMENT_LEVELS.indexOf(level)),
    ),
    encodeOptionalId(rolls.setBonusId),
    encodeOptionalId(rolls.groupSkillId),
  ]
}

function decodeArtianRolls(readInteger: ReadInteger): ArtianRolls {
  const element = getTableEntry(ELEMENTS, readInteger())
  const [matchingPartsFlag, attackPartCount] = readPair(readInteger)
  return {
    element,
    hasThreeMatchingParts: matchingPartsFlag === 1,
    attackPartCount,
    reinforcements: readPairList(readInteger).map(([kindIndex, levelIndex]) => ({
      kind: getTableEntry(REINFORCEMENT_KINDS, kindIndex),
      level: getTableEntry(REINFORCEMENT_LEVELS, levelIndex),
    })),
    setBonusId: decodeOptionalId('skill', readInteger()),
    groupSkillId: decodeOptionalId('skill', readInteger()),
  }
}

function encodeTalisman({ craftedId, skills, sockets }: Talisman): number[] {
  return [
    encodeOptionalId(craftedId),
    skills.length,
    ...skills.map(({ skillId, level }) => packPair(getIdSerial(skillId), level)),
    sockets.length,
    ...sockets.map(({ type, size }) => packPair(SOCKET_TYPES.indexOf(type), size)),
  ]
}

function decodeTalisman(readInteger: ReadInteger): Talisman {
  return {
    craftedId: decodeOptionalId('talisman', readInteger()),
    skills: readPairList(readInteger).map(([serial, level]) => ({
      skillId: formatId('skill', serial),
      level,
    })),
    sockets: readPairList(readInteger).map(([typeIndex, size]) => ({
      type: getTableEntry(SOCKET_TYPES, typeIndex),
      size,
    })),
  }
}

function encodeDecorations(decorations: readonly PlacedDecoration[]): number[] {
  let socketMask = 0
  const serialsBySocketIndex = new Map<number, number>()
  for (const { pieceIndex, slot, decorationId } of sortDecorations(decorations)) {
    const socketIndex = pieceIndex * SOCKETS_PER_PIECE + slot
    socketMask |= 1 << socketIndex
    serialsBySocketIndex.set(socketIndex, getIdSerial(decorationId))
  }
  return [socketMask, ...serialsBySocketIndex.values()]
}

function decodeDecorations(readInteger: ReadInteger): PlacedDecoration[] {
  const socketMask = readInteger()
  const decorations: PlacedDecoration[] = []
  for (let socketIndex = 0; socketIndex < SOCKET_COUNT; socketIndex++) {
    if ((socketMask & (1 << socketIndex)) === 0) continue
    decorations.push({
      pieceIndex: Math.floor(socketIndex / SOCKETS_PER_PIECE),
      slot: socketIndex % SOCKETS_PER_PIECE,
      decorationId: formatId('decoration', readInteger()),
    })
  }
  return decorations
}

export function encodePayload(build: NamedLoadout): number[] {
  const { artian, talisman } = build
  const integers = [
    (build.isTranscended ? FLAGS.isTranscended : 0) |
      (artian ? FLAGS.hasArtianRolls : 0) |
      (talisman ? FLAGS.hasTalisman : 0),
    encodeOptionalId(build.weaponId),
    ...(artian ? encodeArtianRolls(artian) : []),
    ...build.armorIds.map(encodeOptionalId),
    ...(talisman ? encodeTalisman(talisman) : []),
    ...encodeDecorations(build.decorations),
  ]
  return [
    ...integers.flatMap((integer) => varint.encode(integer)),
    ...new TextEncoder().encode(build.name),
  ]
}

/** Throws a `RangeError` if `payload` ends early or holds a table index that is out of range. */
export function decodePayload(payload: Uint8Array): NamedLoadout {
  let offset = 0
  function readInteger(): number {
    const integer = varint.decode(payload, offset)
    offset += varint.encodingLength(integer)
    return integer
  }

  const flags = readInteger()
  return {
    isTranscended: (flags & FLAGS.isTranscended) !== 0,
    weaponId: decodeOptionalId('weapon', readInteger()),
    artian: flags & FLAGS.hasArtianRolls ? decodeArtianRolls(readInteger) : null,
    armorIds: Array.from({ length: ARMOR_COUNT }, () => decodeOptionalId('armor', readInteger())),
    talisman: flags & FLAGS.hasTalisman ? decodeTalisman(readInteger) : null,
    decorations: decodeDecorations(readInteger),
    name: new TextDecoder('utf-8', { ignoreBOM: true }).decode(payload.subarray(offset)),
  }
}
