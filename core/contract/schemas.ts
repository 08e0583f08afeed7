import { number, string, type NumberSchema, type StringSchema } from 'yup'

import {
  countCharacters,
  countRenderedCharacters,
  hasVisibleText,
  isSingleLine,
  isStorableText,
} from './text'

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/

export const uuidSchema = string().lowercase().matches(UUID_PATTERN).required()

export function integerSchema(min: number, max: number): NumberSchema<number> {
  return number().integer().min(min).max(max).required()
}

/** Milliseconds since the Unix epoch, the form of every instant in the API and the database. */
export const timestampSchema = integerSchema(0, Number.MAX_SAFE_INTEGER)

interface TextRules {
  /** Defaults to 1. With 0, the empty string is valid. */
  min?: number
  max: number
  isMultiline?: boolean
}

function findTextError(text: string, { min = 1, max, isMultiline }: TextRules): string | null {
  if (text === '' && min === 0) return null
  if (!isStorableText(text) || !(isMultiline || isSingleLine(text))) {
    return 'Remove line breaks and hidden characters.'
  }
  if (countCharacters(text) > max) return `Use at most ${max} characters.`
  if (countRenderedCharacters(text) >= min && hasVisibleText(text)) return null
  return min > 1 ? `Use at least ${min} characters.` : 'Type something first.'
}

/** Text that a hunter types: trimmed, NFC-normalized, visible, and measured in code points. */
export function textSchema(rules: TextRules): StringSchema<string> {
  return string()
    .transform((value: unknown) => (typeof value === 'string' ? value.normalize().trim() : value))
    .defined()
    .test({
      name: 'text',
      skipAbsent: true,
      test(text, { createError }) {
        const message = findTextError(text, rules)
        return message === null || createError({ message })
      },
    })
}
