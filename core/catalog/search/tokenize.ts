import { removeAccents } from '../../common/strings'

const REPLACEMENTS: Record<string, string> = {
  α: ' alpha ',
  β: ' beta ',
  γ: ' gamma ',
  '+': ' plus ',
  "'": '',
  '’': '',
  '‘': '',
  '`': '',
}

/** Splits `text` into lower-case ASCII words, with accents and apostrophes removed and Greek letters spelled out. */
export function tokenize(text: string): string[] {
  const folded = text
    .toLowerCase()
    .replace(
      /['`+\u0080-\uffff]/g,
      (character) => REPLACEMENTS[character] ?? removeAccents(character),
    )
  return folded.match(/[a-z0-9]+/g) ?? []
}
