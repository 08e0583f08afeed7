import type { CatalogKind } from '../../../../core/catalog'
import type { FilterKey } from './filters'
import type { SortKey } from './sorts'

export const CATEGORY_IDS = [
  'weapons',
  'armor',
  'skills',
  'monsters',
  'decorations',
  'talismans',
  'quests',
  'materials',
] as const
export type CategoryId = (typeof CATEGORY_IDS)[number]

interface Category {
  label: string
  kinds: CatalogKind[]
  filters: FilterKey[]
  sorts: SortKey[]
}

export const CATEGORIES: Record<CategoryId, Category> = {
  weapons: {
    label: 'Weapons',
    kinds: ['weapon'],
    filters: ['weaponType', 'element', 'skill', 'rarity', 'socket', 'rank', 'strongAgainst'],
    sorts: ['attack', 'affinity', 'element', 'rarity', 'name'],
  },
  armor: {
    label: 'Armor',
    kinds: ['armor-set', 'armor'],
    filters: ['part', 'skill', 'rarity', 'socket', 'rank'],
    sorts: ['defense', 'rarity', 'name'],
  },
  skills: {
    label: 'Skills',
    kinds: ['skill'],
    filters: ['skillKind', 'skillCategory'],
    sorts: ['levels', 'name'],
  },
  monsters: {
    label: 'Monsters',
    kinds: ['monster', 'small-monster'],
    filters: ['weakness', 'locale', 'species'],
    sorts: ['hunterRank', 'name'],
  },
  decorations: {
    label: 'Decorations',
    kinds: ['decoration'],
    filters: ['skill', 'socketType', 'size', 'rarity'],
    sorts: ['size', 'rarity', 'name'],
  },
  talismans: {
    label: 'Talismans',
    kinds: ['talisman'],
    filters: ['skill', 'rarity', 'rank'],
    sorts: ['rarity', 'name'],
  },
  quests: {
    label: 'Quests',
    kinds: ['quest'],
    filters: ['stars', 'target', 'questKind', 'locale', 'rank'],
    sorts: ['stars', 'hunterRank', 'name'],
  },
  materials: {
    label: 'Materials',
    kinds: ['material'],
    filters: ['rarity'],
    sorts: ['rarity', 'name'],
  },
}
