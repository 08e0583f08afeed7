import {
  findArmor,
  findArmorSet,
  findDecoration,
  findMaterial,
  findMonster,
  findQuest,
  findSkill,
  findSmallMonster,
  findTalisman,
  findWeapon,
  listArmor,
  listArmorSets,
  listDecorations,
  listMaterials,
  listMonsters,
  listQuests,
  listSkills,
  listSmallMonsters,
  listTalismans,
  listWeapons,
} from './tables'
import type {
  Armor,
  ArmorSet,
  CatalogKind,
  CraftedTalisman,
  Decoration,
  Material,
  Monster,
  Quest,
  Skill,
  SmallMonster,
  Weapon,
} from './types'
import { CATALOG_KINDS } from './enums'

export interface RecordsByKind {
  monster: Monster
  skill: Skill
  'small-monster': SmallMonster
  'armor-set': ArmorSet
  weapon: Weapon
  decoration: Decoration
  talisman: CraftedTalisman
  armor: Armor
  material: Material
  quest: Quest
}

/** A record of any kind, tagged with that kind. */
export type CatalogEntry<Kind extends CatalogKind = CatalogKind> = {
  [K in Kind]: { kind: K; record: RecordsByKind[K] }
}[Kind]

interface KindTable<T> {
  idPrefix: string
  list: () => readonly T[]
  find: (id: string) => T | undefined
}

const TABLES: { [K in CatalogKind]: KindTable<RecordsByKind[K]> } = {
  monster: { idPrefix: '', list: listMonsters, find: findMonster },
  skill: { idPrefix: 'skill-', list: listSkills, find: findSkill },
  'small-monster': { idPrefix: '', list: listSmallMonsters, find: findSmallMonster },
  'armor-set': { idPrefix: 'set-', list: listArmorSets, find: findArmorSet },
  weapon: { idPrefix: 'weapon-', list: listWeapons, find: findWeapon },
  decoration: { idPrefix: 'decoration-', list: listDecorations, find: findDecoration },
  talisman: { idPrefix: 'talisman-', list: listTalismans, find: findTalisman },
  armor: { idPrefix: 'armor-', list: listArmor, find: findArmor },
  material: { idPrefix: 'material-', list: listMaterials, find: findMaterial },
  quest: { idPrefix: 'quest-', list: listQuests, find: findQuest },
}

export function listEntries<Kind extends CatalogKind>(kind: Kind): CatalogEntry<Kind>[] {
  return TABLES[kind].list().map((record) => ({ kind, record }))
}

function findEntryOfKind<Kind extends CatalogKind>(
  kind: Kind,
  id: string,
): CatalogEntry<Kind> | undefined {
  // The prefix test keeps the other kinds' data files unloaded.
  const record = id.startsWith(TABLES[kind].idPrefix) ? TABLES[kind].find(id) : undefined
  return record && { kind, record }
}

export function findEntry(
  id: string,
  kinds: readonly CatalogKind[] = CATALOG_KINDS,
): CatalogEntry | undefined {
  for (const kind of kinds) {
    const entry = findEntryOfKind(kind, id)
    if (entry) return entry
  }
  return undefined
}

export function getEntry(id: string, kinds?: readonly CatalogKind[]): CatalogEntry {
  const entry = findEntry(id, kinds)
  if (!entry) throw new Error(`The catalog has no entry with id "${id}"`)
  return entry
}
