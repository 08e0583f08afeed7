import { array, boolean, mixed, object, string } from 'yup'

import { isTalisman, type Talisman } from '../../core/builds'
import { createSockets, listSocketSizes } from '../../core/builds/talismans/comparison'
import { defineStoredValue } from './stored-value'

export interface Inventory {
  /** Stored as the exceptions, so that talismans added by a game update start out owned. */
  unownedCraftedIds: readonly string[]
  appraisedTalismans: readonly Talisman[]
  /** By decoration id. An unlisted decoration is unlimited. */
  decorationCounts: Readonly<Record<string, number>>
  excludedArmorIds: readonly string[]
  /** At most one for each armor part. */
  pinnedArmorIds: readonly string[]
  isLowRankOnly: boolean
  isTranscended: boolean
}

/** Tuples keep a full box well under Android's 2 MB limit on one value. */
type TalismanTuple = [skills: [string, number][], weaponSizes: number[], armorSizes: number[]]

function packTalisman(talisman: Talisman): TalismanTuple {
  return [
    talisman.skills.map(({ skillId, level }) => [skillId, level]),
    listSocketSizes(talisman, 'weapon'),
    listSocketSizes(talisman, 'armor'),
  ]
}

function unpackTalisman([skills, weapon, armor]: TalismanTuple): Talisman {
  return {
    craftedId: null,
    skills: skills.map(([skillId, level]) => ({ skillId, level })),
    sockets: createSockets({ weapon, armor }),
  }
}

const idListSchema = array(string().required()).required()

const storedInventory = defineStoredValue({
  key: 'inventory',
  version: 1,
  schema: object({
    unownedCraftedIds: idListSchema,
    appraisedTalismans: mixed<TalismanTuple[]>()
      .required()
      .test((tuples) => tuples.map(unpackTalisman).every(isTalisman)),
    decorationCounts: mixed<Record<string, number>>()
      .required()
      .test((counts) => Object.values(counts).every(Number.isInteger)),
    excludedArmorIds: idListSchema,
    pinnedArmorIds: idListSchema,
    isLowRankOnly: boolean().required(),
    isTranscended: boolean().required(),
  }),
})

export async function readInventory(): Promise<Inventory | null> {
  const record = await storedInventory.read()
  return record && { ...record, appraisedTalismans: record.appraisedTalismans.map(unpackTalisman) }
}

export function writeInventory(inventory: Inventory): Promise<void> {
  return storedInventory.write({
    ...inventory,
    unownedCraftedIds: [...inventory.unownedCraftedIds],
    excludedArmorIds: [...inventory.excludedArmorIds],
    pinnedArmorIds: [...inventory.pinnedArmorIds],
    appraisedTalismans: inventory.appraisedTalismans.map(packTalisman),
  })
}
