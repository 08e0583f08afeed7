// With the `u` flag a well-formed surrogate pair is one code point, so only lone halves match.
const LONE_SURROGATE = /[\ud800-\udfff]/u
// U+2800 (blank braille) is classed as a symbol but draws nothing.
const VISIBLE_CHARACTER =
  /[^\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cc}\p{Cf}\p{M}\u2800]/u
const LINE_BREAK_OR_DIRECTION_OVERRIDE = /[\p{Cc}\u2028-\u202e\u2066-\u2069]/u

/** The length of `text` in code points, the unit of every user-facing length limit. */
export function countCharacters(text: string): number {
  return Array.from(text).length
}

/** False for text that PostgreSQL or UTF-8 cannot hold: NUL characters and lone surrogates. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !LONE_SURROGATE.test(text)
}

/** Like `countCharacters`, without the zero-width ones that could pad text to a minimum length. */
export function countRenderedCharacters(text: string): number {
  return countCharacters(text.replace(/\p{Default_Ignorable_Code_Point}/gu, ''))
}

export function hasVisibleText(text: string): boolean {
  return VISIBLE_CHARACTER.test(text)
}

export function isSingleLine(text: string): boolean {
  return !LINE_BREAK_OR_DIRECTION_OVERRIDE.test(text)
}
