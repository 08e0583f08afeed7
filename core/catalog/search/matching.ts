import type { CatalogKind } from '../types'
import { getIndex, type IndexEntry } from './search-index'

/** Match tiers, best first. */
const EXACT = 0
const PREFIX = 1
const NAME_WORDS = 2
const NAME_AND_KEYWORDS = 3
const KEYWORDS = 4
const SUBSTRING = 5
const NO_MATCH = 6

/** Shorter fragments occur inside too many unrelated words. */
const MIN_SUBSTRING_LENGTH = 3

function getTier(entry: IndexEntry, wordStarts: string[], compactQuery: string): number {
  const position = entry.compactName.indexOf(compactQuery)
  if (entry.compactAliases.includes(compactQuery)) return EXACT
  if (position === 0) return entry.compactName.length === compactQuery.length ? EXACT : PREFIX

  let nameMatchCount = 0
  for (const wordStart of wordStarts) {
    if (!entry.allWords.includes(wordStart)) {
      return position > 0 && compactQuery.length >= MIN_SUBSTRING_LENGTH ? SUBSTRING : NO_MATCH
    }
    if (entry.nameWords.includes(wordStart)) nameMatchCount += 1
  }
  if (nameMatchCount === wordStarts.length) return NAME_WORDS
  return nameMatchCount > 0 ? NAME_AND_KEYWORDS : KEYWORDS
}

/** Returns the matching entries in one list per tier, each ordered by `kinds` and then as the catalog is. */
export function matchTokens(tokens: string[], kinds: readonly CatalogKind[]): IndexEntry[][] {
  const wordStarts = tokens.map((token) => ` ${token}`)
  const compactQuery = tokens.join('')
  const tiers = Array.from({ length: NO_MATCH }, (): IndexEntry[] => [])
  const monsters = new Map<string, { entry: IndexEntry; tier: number }>()

  for (const kind of kinds) {
    getIndex(kind).forEach((entry) => {
      const tier = getTier(entry, wordStarts, compactQuery)
      if (tier === NO_MATCH) return
      if (kind === 'monster') monsters.set(entry.id, { entry, tier })
      else tiers[tier]?.push(entry)
    })
  }

  // A monster rises to the tier of the gear named after it: "dahaad" is a prefix of the armor but not of Jin Dahaad.
  const worstFirst = [...monsters.values()].sort((a, b) => a.tier - b.tier).reverse()
  for (const { entry, tier } of worstFirst) {
    const bestTier = tiers.find(
      (entries, index) =>
        index === tier ||
        (tier !== KEYWORDS && entries.some(({ monsterId }) => monsterId === entry.id)),
    )
    bestTier?.unshift(entry)
  }
  return tiers
}

/** Whether some entry matched every token by its name alone. */
export function hasNameMatch(tiers: IndexEntry[][]): boolean {
  return tiers.some((entries, tier) => tier <= NAME_WORDS && entries.length > 0)
}
