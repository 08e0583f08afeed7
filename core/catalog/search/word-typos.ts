import Fuse from 'fuse.js'

import { createRecord } from '../../common/collections'
import { memoize } from '../../common/memoize'
import { CATALOG_KINDS } from '../enums'
import type { CatalogKind } from '../types'
import { countBits, getLetterMask } from './letter-mask'
import { getIndex } from './search-index'

interface VocabularyWord {
  text: string
  letterMask: number
}

/** One reading of a typed token. A lower cost is closer to what was typed. */
interface Candidate {
  wordStarts: string[]
  cost: number
}

const MIN_TOKEN_LENGTH = 3
const MAX_TOKEN_COUNT = 8
const MAX_LENGTH_DIFFERENCE = 2
const MAX_FOREIGN_LETTERS = 2
const MAX_CORRECTIONS_PER_TOKEN = 4
const SPLIT_COST = 0.3
const COST_PER_DIFFERENCE = 0.05
/** What most searches are for; a reading that matches only another kind must be clearly closer. */
export const POPULAR_KINDS: CatalogKind[] = ['monster', 'skill']
const OTHER_KIND_COST = 0.1
const FUSE_OPTIONS = {
  includeScore: true,
  threshold: 0.45,
  distance: 10,
  ignoreFieldNorm: true,
  isCaseSensitive: true,
}

function buildVocabulary(kind: CatalogKind): VocabularyWord[] {
  const texts = getIndex(kind).map(({ allWords }) => allWords)
  return Array.from(new Set(texts.join('').split(' ')), (text) => ({
    text,
    letterMask: getLetterMask(text),
  }))
}

const VOCABULARIES = createRecord(CATALOG_KINDS, (kind) => memoize(() => buildVocabulary(kind)))

export function getVocabulary(kind: CatalogKind): readonly VocabularyWord[] {
  return VOCABULARIES[kind]()
}

/** Fuse over every name costs about 100 ms on Hermes, so it sees only words that start like the token and share most of its letters. */
function listCorrections(token: string, kinds: readonly CatalogKind[]): Candidate[] {
  if (token.length < MIN_TOKEN_LENGTH) return []
  const [first, second] = token
  const tokenMask = getLetterMask(token)
  const maxForeignLetters = Math.min(MAX_FOREIGN_LETTERS, Math.floor(token.length / 3))
  const similarWords = kinds.flatMap((kind) =>
    getVocabulary(kind)
      .filter(
        ({ text }) =>
          text[0] === first || text[0] === second || text[1] === first || text[1] === second,
      )
      .filter(
        ({ text, letterMask }) =>
          text.length >= token.length - MAX_LENGTH_DIFFERENCE &&
          countBits(tokenMask & ~letterMask) <= maxForeignLetters,
      )
      .map(({ text }) => text),
  )
  return new Fuse([...new Set(similarWords)], FUSE_OPTIONS)
    .search(token)
    .map(({ item, score = 0 }) => {
      // Fuse scores the best substring, so the word's remainder and its other letters are charged here.
      const differenceCount =
        Math.abs(item.length - token.length) + countBits(tokenMask ^ getLetterMask(item))
      return { wordStarts: [` ${item}`], cost: score + differenceCount * COST_PER_DIFFERENCE }
    })
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MAX_CORRECTIONS_PER_TOKEN)
}

function listCandidates(
  token: string,
  kinds: readonly CatalogKind[],
  knownWords: string,
): Candidate[] {
  const candidates: Candidate[] = [{ wordStarts: [` ${token}`], cost: 0 }]
  for (let index = 1; index < token.length; index += 1) {
    const [head, tail] = [token.slice(0, index), token.slice(index)]
    // Fuse overcharges a swapped or doubled letter, which loses the match in a short word.
    const swapped = head.slice(0, -1) + tail.charAt(0) + head.slice(-1) + tail.slice(1)
    const repaired = swapped === token ? head + tail.slice(1) : swapped
    candidates.push({ wordStarts: [` ${repaired}`], cost: 1 / token.length })
    if (head.length > 1 && tail.length > 1)
      candidates.push({ wordStarts: [` ${head}`, ` ${tail}`], cost: SPLIT_COST })
  }
  // A level, as in "agitator 5", is part of no name.
  if (/^\d+$/.test(token)) candidates.push({ wordStarts: [], cost: 0 })
  return candidates
    .filter(({ wordStarts }) => wordStarts.every((wordStart) => knownWords.includes(wordStart)))
    .concat(listCorrections(token, kinds))
    .sort((a, b) => a.cost - b.cost)
}

/** Returns the closest spelling of `tokens` that some entry matches, or an empty list if there is none. */
export function correctTokens(tokens: string[], kinds: readonly CatalogKind[]): string[] {
  if (tokens.length > MAX_TOKEN_COUNT) return []
  const knownWords = kinds
    .map((kind) =>
      getVocabulary(kind)
        .map(({ text }) => text)
        .join(' '),
    )
    .join(' ')
  const candidateLists = tokens.map((token) => listCandidates(token, kinds, knownWords))
  let best: Candidate = { wordStarts: [], cost: Infinity }

  for (const kind of kinds) {
    const kindCost = POPULAR_KINDS.includes(kind) ? 0 : OTHER_KIND_COST
    getIndex(kind).forEach(({ allWords }) => {
      const reading: Candidate = { wordStarts: [], cost: kindCost }
      const isBetter = candidateLists.every((candidates) => {
        const match = candidates.find(
          ({ wordStarts, cost }) =>
            reading.cost + cost < best.cost &&
            wordStarts.every((wordStart) => allWords.includes(wordStart)),
        )
        reading.cost += match?.cost ?? 0
        if (match) reading.wordStarts.push(...match.wordStarts)
        return match !== undefined
      })
      if (isBetter) best = reading
    })
  }
  return best.wordStarts.map((wordStart) => wordStart.trimStart())
}
