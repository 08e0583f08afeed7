import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
  type EnglishProfaneWord,
} from 'obscenity'

import { ApiError } from '../../../core/contract/errors'

/** The slurs among the library's phrases. Ordinary swearing is left to reports. */
const SLURS: ReadonlySet<EnglishProfaneWord | undefined> = new Set<EnglishProfaneWord>([
  'abeed',
  'abo',
  'africoon',
  'arabush',
  'boonga',
  'chingchong',
  'chink',
  'dyke',
  'fag',
  'kike',
  'nigger',
  'retard',
  'spastic',
  'tranny',
])

/** Harmless words and phrases, mostly of the regional rooms' languages, that match a pattern. */
const ALLOWED_TERMS = [
  'chink in',
  'chinks in',
  'pachinko',
  'de retard',
  'du retard',
  'en retard',
  'le retard',
  'retardant',
  'retardement',
  'fagiol',
  'kiker',
  'kikeba',
  'kiken',
  'ein abo',
  'plus abo',
  'pass abo',
]

const INVISIBLE_OR_COMBINING = /[\p{Default_Ignorable_Code_Point}\p{M}]/gu

const { blacklistedTerms, whitelistedTerms = [] } = new DataSet<{
  originalWord: EnglishProfaneWord
}>()
  .addAll(englishDataset)
  .removePhrasesIf((phrase) => !SLURS.has(phrase.metadata?.originalWord))
  .build()

const matcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...ALLOWED_TERMS],
})

export function isTextAllowed(text: string): boolean {
  return !matcher.hasMatch(text.normalize('NFKD').replace(INVISIBLE_OR_COMBINING, ''))
}

/** Throws `text_not_allowed` when `text` contains a slur. `field` names the input for a form. */
export function assertTextAllowed(text: string, field?: string): void {
  if (!isTextAllowed(text)) throw new ApiError('text_not_allowed', { field })
}
