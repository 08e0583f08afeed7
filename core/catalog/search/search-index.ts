import { createRecord } from '../../common/collections'
import { memoize } from '../../common/memoize'
import { CATALOG_KINDS } from '../enums'
import type { CatalogKind } from '../types'
import { DOCUMENT_BUILDERS } from './documents'
import { tokenize } from './tokenize'

export interface SearchResult {
  kind: CatalogKind
  id: string
  name: string
}

/** Each word in a `*Words` string follows a space, so `includes(' ' + token)` tests for a word start. */
export interface IndexEntry extends SearchResult {
  nameWords: string
  /** The name, the aliases and the keywords. */
  allWords: string
  /** The name without spaces or punctuation. */
  compactName: string
  compactAliases: string[]
  monsterId: string | null
}

const ARABIC_NUMERALS = new Map([
  ['i', ' 1'],
  ['ii', ' 2'],
  ['iii', ' 3'],
  ['iv', ' 4'],
  ['v', ' 5'],
])

function buildIndex(kind: CatalogKind): IndexEntry[] {
  // A few hundred phrases recur across thousands of records.
  const phrases = new Map<string, { words: string; compact: string }>()
  function parsePhrase(text: string): { words: string; compact: string } {
    let phrase = phrases.get(text)
    if (!phrase) {
      const tokens = tokenize(text)
      phrase = { words: ` ${tokens.join(' ')}`, compact: tokens.join('') }
      phrases.set(text, phrase)
    }
    return phrase
  }

  return DOCUMENT_BUILDERS[kind]().map(
    ({ record: { id, name }, aliases = [], keywords, monsterId = null }) => {
      const { words: nameWords, compact: compactName } = parsePhrase(name)
      const lastWord = nameWords.slice(nameWords.lastIndexOf(' ') + 1)
      const otherWords = keywords
        .concat(aliases)
        .map((text) => (text ? parsePhrase(text).words : ''))
      const allWords = nameWords + (ARABIC_NUMERALS.get(lastWord) ?? '') + otherWords.join('')
      const compactAliases = aliases.map((alias) => parsePhrase(alias).compact)
      return { kind, id, name, nameWords, allWords, compactName, compactAliases, monsterId }
    },
  )
}

const INDEXES = createRecord(CATALOG_KINDS, (kind) => memoize(() => buildIndex(kind)))

export function getIndex(kind: CatalogKind): readonly IndexEntry[] {
  return INDEXES[kind]()
}
