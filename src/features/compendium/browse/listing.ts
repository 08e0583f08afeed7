import { getEntry, listEntries, type CatalogEntry } from '../../../../core/catalog'
import { searchCatalog } from '../../../../core/catalog/search'
import { CATEGORIES, type CategoryId } from './categories'
import { FILTERS, listEntrySkillIds, type FilterKey, type FilterOption } from './filters'
import { sortEntries, type SortKey } from './sorts'

/** One category, as the hunter has narrowed and ordered it. */
export interface Listing {
  category: CategoryId
  filters: Partial<Record<FilterKey, string>>
  sort?: SortKey
}

function listCandidates({ category, filters }: Listing, query: string): CatalogEntry[] {
  const { kinds } = CATEGORIES[category]
  if (query.trim() !== '')
    return searchCatalog(query, { kinds }).map(({ id }) => getEntry(id, kinds))
  // Armor is browsed by set until a filter asks for something that only a piece has.
  const showsPieces = Boolean(filters.part ?? filters.skill ?? filters.socket)
  return kinds.filter((kind) => kind !== 'armor' || showsPieces).flatMap(listEntries)
}

/** Returns the ids to list. Without a `listing`, `query` is searched in the whole catalog. */
export function listResultIds(listing: Listing | null, query: string): string[] {
  if (!listing) return searchCatalog(query).map(({ id }) => id)
  let entries = listCandidates(listing, query)
  for (const key of CATEGORIES[listing.category].filters) {
    const value = listing.filters[key]
    if (value !== undefined) entries = entries.filter((entry) => FILTERS[key].matches(entry, value))
  }
  return (listing.sort ? sortEntries(entries, listing.sort) : entries).map(
    ({ record }) => record.id,
  )
}

/** Returns the options of a filter that match something in `category`. */
export function listFilterOptions(category: CategoryId, key: FilterKey): FilterOption[] {
  const { listOptions, matches } = FILTERS[key]
  const entries = CATEGORIES[category].kinds.flatMap(listEntries)
  // Testing 179 skills against every entry would take far longer than collecting the granted ones.
  const skillIds = key === 'skill' && new Set(entries.flatMap(listEntrySkillIds))
  return listOptions().filter(({ value }) =>
    skillIds ? skillIds.has(value) : entries.some((entry) => matches(entry, value)),
  )
}
