import Fuse from 'fuse.js'

import type { CatalogKind } from '../types'
import { countBits, getLetterMask } from './letter-mask'
import { getIndex, type IndexEntry } from './search-index'

const MIN_QUERY_LENGTH = 4
const TWO_ERROR_QUERY_LENGTH = 12

/** Returns the entry whose whole name is one typo from `compactQuery`, or two for a long name. */
export function findMistypedName(
  compactQuery: string,
  kinds: readonly CatalogKind[],
): IndexEntry | undefined {
  const { length } = compactQuery
  if (length < MIN_QUERY_LENGTH) return undefined
  const maxErrorCount = length < TWO_ERROR_QUERY_LENGTH ? 1 : 2
  const queryMask = getLetterMask(compactQuery)
  const countDifferingLetters = ({ compactName }: IndexEntry): number =>
    countBits(queryMask ^ getLetterMask(compactName))
  const candidates = kinds
    .flatMap((kind) =>
      getIndex(kind).filter(({ compactName }) => Math.abs(compactName.length - length) <= 1),
    )
    .filter((entry) => countDifferingLetters(entry) <= maxErrorCount + 1)
    // Fuse breaks ties by this order.
    .sort((a, b) => countDifferingLetters(a) - countDifferingLetters(b))
  const fuse = new Fuse(candidates, {
    keys: ['compactName'],
    threshold: maxErrorCount / length,
    ignoreLocation: true,
  })
  return fuse.search(compactQuery)[0]?.item
}
