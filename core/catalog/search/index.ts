import { CATALOG_KINDS } from '../enums'
import type { CatalogKind } from '../types'
import { hasNameMatch, matchTokens } from './matching'
import { findMistypedName } from './name-typos'
import type { SearchResult } from './search-index'
import { tokenize } from './tokenize'
import { correctTokens, getVocabulary, POPULAR_KINDS } from './word-typos'

/** About twice the longest name in the catalog. */
export const MAX_QUERY_LENGTH = 100

function findTiers(query: string, kinds: readonly CatalogKind[]): SearchResult[][] {
  const tokens = query.length > MAX_QUERY_LENGTH ? [] : tokenize(query)
  if (tokens.length === 0) return []
  const tiers = matchTokens(tokens, kinds)
  if (hasNameMatch(tiers)) return tiers

  if (tiers.some((entries) => entries.length > 0)) {
    // A typo can match keywords by accident: "gre magala" lists Gore Greaves.
    const intended = findMistypedName(
      tokens.join(''),
      kinds.filter((kind) => POPULAR_KINDS.includes(kind)),
    )
    return intended
      ? [[intended], ...tiers.map((entries) => entries.filter((entry) => entry !== intended))]
      : tiers
  }

  const intended = findMistypedName(tokens.join(''), kinds)
  const correctedTokens = intended ? tokenize(intended.name) : correctTokens(tokens, kinds)
  return correctedTokens.length > 0 ? matchTokens(correctedTokens, kinds) : []
}

/** Returns every match, best first. Equal matches follow the order of `kinds`. */
export function searchCatalog(
  query: string,
  { kinds = CATALOG_KINDS }: { kinds?: readonly CatalogKind[] } = {},
): SearchResult[] {
  return ([] as SearchResult[]).concat(...findTiers(query, kinds))
}

/** Returns the `records` that match, best first; equal matches keep their order. A blank query matches all. */
export function filterByQuery<T extends { id: string }>(
  records: readonly T[],
  query: string,
  kind: CatalogKind | readonly CatalogKind[],
): readonly T[] {
  if (query.trim() === '') return records
  return findTiers(query, typeof kind === 'string' ? [kind] : kind).flatMap((entries) => {
    const ids = new Set(entries.map(({ id }) => id))
    return ids.size > 0 ? records.filter(({ id }) => ids.has(id)) : []
  })
}

/** Builds the indexes of `kind` ahead of the first keystroke. */
export function prepareSearch(kind: CatalogKind): void {
  getVocabulary(kind)
}
