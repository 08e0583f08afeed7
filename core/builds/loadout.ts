import type { CraftedTalisman } from '../catalog'
import type { Loadout, PlacedDecoration, Talisman } from './types'

export const EMPTY_LOADOUT: Loadout = {
  weaponId: null,
  artian: null,
  armorIds: [null, null, null, null, null],
  talisman: null,
  decorations: [],
  isTranscended: false,
}

/** Drops the id, name and timestamp of a build. */
export function extractLoadout(source: Loadout): Loadout {
  const { weaponId, artian, armorIds, talisman, decorations, isTranscended } = source
  return { weaponId, artian, armorIds, talisman, decorations, isTranscended }
}

export function createCraftedTalisman(crafted: CraftedTalisman): Talisman {
  return { craftedId: crafted.id, skills: crafted.skills, sockets: [] }
}

export function sortDecorations(decorations: readonly PlacedDecoration[]): PlacedDecoration[] {
  return [...decorations].sort((a, b) => a.pieceIndex - b.pieceIndex || a.slot - b.slot)
}

export function countDecoration(loadout: Loadout, decorationId: string): number {
  return loadout.decorations.filter((placed) => placed.decorationId === decorationId).length
}
