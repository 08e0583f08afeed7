import { LOCALE_IDS, MONSTER_VARIANTS, SPECIES } from '../../../core/catalog/enums'
import type {
  Element,
  Encounter,
  LocaleId,
  Monster,
  Quest,
  SmallMonster,
} from '../../../core/catalog/types'
import { sumBy } from '../../../core/common/collections'
import { compareNames, toLocaleId, toSlug, toVariant } from '../conversions'
import { parseEnum, requireValue, type Source } from '../source'
import { readLargeMonsters, type SourceMonster } from './monster-details'

interface SourceEncounter {
  variant: string
  stars: number
  min_hr: number
  locales?: string[]
}

function readMonsterRow<T>(source: Source, path: string, name: string): T {
  const { monsters } = source.read<{ monsters: (T & { monster: string })[] }>(path)
  return requireValue(
    monsters.find(({ monster }) => monster === name),
    `row for ${name} in ${path}`,
  )
}

function sortLocales(localeIds: LocaleId[]): LocaleId[] {
  return LOCALE_IDS.filter((id) => localeIds.includes(id))
}

/** One encounter per variant and star count. The source's `variants` field lists forms that cannot be hunted. */
function convertEncounters(source: Source, name: string): Encounter[] {
  const { field, quests } = readMonsterRow<Record<'field' | 'quests', SourceEncounter[]>>(
    source,
    'monster-ranks.json',
    name,
  )
  const encounters = new Map<string, Encounter>()
  for (const row of [...field, ...quests]) {
    const key = `${row.variant}/${row.stars}`
    const previous = encounters.get(key)
    encounters.set(key, {
      variant: toVariant(name, row.variant),
      stars: row.stars,
      minHunterRank: Math.min(row.min_hr, previous?.minHunterRank ?? Infinity),
      fieldLocaleIds: sortLocales([
        ...(previous?.fieldLocaleIds ?? []),
        ...(row.locales ?? []).map(toLocaleId),
      ]),
    })
  }
  return [...encounters.values()].sort(
    (a, b) =>
      MONSTER_VARIANTS.indexOf(a.variant) - MONSTER_VARIANTS.indexOf(b.variant) ||
      a.stars - b.stars,
  )
}

/** The source's own weakness list is incomplete and carries no strength, so the field guide's list is ordered by hitzones. */
function convertWeakElements(source: Source, monster: SourceMonster): Element[] {
  const { elements } = readMonsterRow<{ elements: Element[] }>(
    source,
    'monster-elements.json',
    monster.name,
  )
  const sumHitzones = (element: Element): number =>
    sumBy(monster.parts, (part) => Math.round(part.multipliers[element] * 100))
  return elements.sort((a, b) => sumHitzones(b) - sumHitzones(a))
}

export function convertMonsters(source: Source, quests: Quest[]): Monster[] {
  const stages = source.read<{ game_id: number; name: string }[]>('mhdb/Stage.json')
  return readLargeMonsters(source).map((monster) => {
    const id = toSlug(monster.name)
    const habitatIds = stages
      .filter((stage) => monster.locations.includes(stage.game_id))
      .map((stage) => toLocaleId(stage.name))
    const encounters = convertEncounters(source, monster.name)
    const questLocaleIds = quests
      .filter(({ targets }) => targets.some(({ monsterId }) => monsterId === id))
      .map(({ localeId }) => localeId)
    return {
      id,
      name: monster.name,
      species: parseEnum(SPECIES, monster.species),
      homeLocaleId: requireValue(questLocaleIds[0] ?? habitatIds[0], `locale for ${monster.name}`),
      localeIds: sortLocales([
        ...habitatIds,
        ...encounters.flatMap(({ fieldLocaleIds }) => fieldLocaleIds),
        ...questLocaleIds,
      ]),
      weakElements: convertWeakElements(source, monster),
      encounters,
    }
  })
}

export function convertSmallMonsters(source: Source): SmallMonster[] {
  const { monsters } = source.read<{
    monsters: { name: string; species: string; locales: string[] }[]
  }>('small-monsters.json')
  return monsters.sort(compareNames).map(({ name, species, locales }) => ({
    id: toSlug(name),
    name,
    species: species === '???' ? null : parseEnum(SPECIES, toSlug(species)),
    localeIds: locales.map(toLocaleId),
  }))
}
