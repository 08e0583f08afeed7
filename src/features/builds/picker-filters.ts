import { APPRAISED_TALISMAN_NAME, computeDamage, type DamageSwitches } from '../../../core/builds'
import { listSkills, type Rank } from '../../../core/catalog'
import { filterByQuery } from '../../../core/catalog/search'
import { sortByKey, sumBy } from '../../../core/common/collections'
import type { PickerOption } from './picker-options'

export type PickerSortOrder = 'rarity' | 'effective-raw' | 'sockets'

export interface PickerFilters {
  query: string
  skillId: string | null
  /** The minimum size of an item's largest socket, or the exact size of a decoration. */
  socketSize: number | null
  rank: Rank | null
  sortOrder: PickerSortOrder
}

export type PickerItemKind = 'weapon' | 'armor' | 'talisman' | 'decoration'

export const DEFAULT_PICKER_FILTERS: PickerFilters = {
  query: '',
  skillId: null,
  socketSize: null,
  rank: null,
  sortOrder: 'rarity',
}

/** Sorts the hunter's own appraised talismans ahead of every crafted one. */
const APPRAISED_SORT_RARITY = 99

function getSortKey(
  option: PickerOption,
  sortOrder: PickerSortOrder,
  switches: DamageSwitches,
): number {
  switch (sortOrder) {
    case 'rarity':
      return option.isEquipped ? Infinity : (option.rarity ?? APPRAISED_SORT_RARITY)
    case 'effective-raw':
      return computeDamage(option.equip(), switches)?.effectiveRaw ?? 0
    case 'sockets':
      return sumBy(option.sockets, ({ size }) => size)
  }
}

/** Appraised talismans are not in the search index, so they match through their skills. */
function searchAppraised(options: readonly PickerOption[], query: string): PickerOption[] {
  const appraised = options.filter(({ rarity }) => rarity === null)
  if (
    appraised.length === 0 ||
    APPRAISED_TALISMAN_NAME.toLowerCase().startsWith(query.trim().toLowerCase())
  )
    return appraised
  const matchingSkillIds = new Set(filterByQuery(listSkills(), query, 'skill').map(({ id }) => id))
  return appraised.filter(({ skillIds }) => skillIds.some((id) => matchingSkillIds.has(id)))
}

export function sortPickerOptions(
  options: readonly PickerOption[],
  sortOrder: PickerSortOrder,
  switches: DamageSwitches,
): PickerOption[] {
  return sortByKey(options, (option) => -getSortKey(option, sortOrder, switches))
}

export function filterPickerOptions(
  options: readonly PickerOption[],
  itemKind: PickerItemKind,
  { query, skillId, socketSize, rank }: PickerFilters,
): PickerOption[] {
  const matches = options.filter(
    (option) =>
      (skillId === null || option.skillIds.includes(skillId)) &&
      (rank === null || option.rank === rank) &&
      (socketSize === null ||
        option.sockets.some(({ size }) =>
          itemKind === 'decoration' ? size === socketSize : size >= socketSize,
        )),
  )
  if (query.trim() === '') return matches
  return [...searchAppraised(matches, query), ...filterByQuery(matches, query, itemKind)]
}
