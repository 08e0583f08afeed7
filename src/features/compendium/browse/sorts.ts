import type { CatalogEntry } from '../../../../core/catalog'
import { sortByKey } from '../../../../core/common/collections'
import { sumSetDefense } from '../rows'

interface Sort {
  label: string
  /** Entries sort by ascending key, so a highest-first sort negates its figure. */
  getKey: (entry: CatalogEntry) => number | string
}

function getDefense({ kind, record }: CatalogEntry): number {
  if (kind === 'armor-set') return sumSetDefense(record)
  return kind === 'armor' ? record.defense.max : 0
}

function getHunterRank({ kind, record }: CatalogEntry): number {
  if (kind === 'monster')
    return Math.min(...record.encounters.map(({ minHunterRank }) => minHunterRank))
  return kind === 'quest' ? record.minHunterRank : Infinity
}

export const SORTS = {
  name: { label: 'A to Z', getKey: ({ record }) => record.name.toLowerCase() },
  rarity: {
    label: 'Rarest first',
    getKey: ({ record }) => ('rarity' in record ? -record.rarity : 0),
  },
  attack: {
    label: 'Most attack',
    getKey: ({ kind, record }) => (kind === 'weapon' ? -record.attack : 0),
  },
  affinity: {
    label: 'Most affinity',
    getKey: ({ kind, record }) => (kind === 'weapon' ? -record.affinity : 0),
  },
  element: {
    label: 'Most element',
    getKey: ({ kind, record }) => (kind === 'weapon' ? -(record.element?.value ?? 0) : 0),
  },
  defense: { label: 'Most defense', getKey: (entry) => -getDefense(entry) },
  size: {
    label: 'Largest first',
    getKey: ({ kind, record }) => (kind === 'decoration' ? -record.size : 0),
  },
  levels: {
    label: 'Most levels',
    getKey: ({ kind, record }) => (kind === 'skill' ? -record.maxLevel : 0),
  },
  stars: {
    label: 'Most stars',
    getKey: ({ kind, record }) => (kind === 'quest' ? -record.stars : 0),
  },
  hunterRank: { label: 'Earliest unlock', getKey: getHunterRank },
} satisfies Record<string, Sort>

export type SortKey = keyof typeof SORTS

/** Ties keep their order, which is relevance during a search. */
export function sortEntries(entries: readonly CatalogEntry[], sort: SortKey): CatalogEntry[] {
  return sortByKey(entries, SORTS[sort].getKey)
}
