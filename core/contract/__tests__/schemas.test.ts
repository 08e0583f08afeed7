import fc from 'fast-check'

import { emailFormSchema } from '../accounts'
import { displayNameSchema } from '../hunter'
import { isStorableText } from '../text'

describe('display names', () => {
  it.each(['Ada', '狩人様', 'Охотник', 'صياد', 'नमस्ते', '🐉'.repeat(20)])('accepts %p', (name) => {
    expect(displayNameSchema.validateSync(` ${name}\n`)).toBe(name)
  })

  it('counts a decomposed accent as one character', () => {
    expect(displayNameSchema.validateSync('e\u0301'.repeat(20))).toBe('é'.repeat(20))
  })

  it.each([
    ['two characters', 'Al'],
    ['one character padded with zero-width spaces', 'A\u200b\u200b'],
    ['21 characters', 'a'.repeat(21)],
    ['Hangul fillers', '\u3164\u3164\u3164'],
    ['blank braille', '\u2800\u2800\u2800'],
    ['a line break', 'Ada\nAda'],
    ['a direction override', 'Ada\u202eAda'],
    ['a NUL character', 'Ada\0Ada'],
  ])('refuses %s', (_description, name) => {
    expect(displayNameSchema.isValidSync(name)).toBe(false)
  })
})

describe('email addresses', () => {
  it.each([
    ' Ada@Example.test\n',
    'ａｄａ＠ｅｘａｍｐｌｅ．ｔｅｓｔ',
    '\u202aada@example.test\u202c',
  ])('normalizes %p', (email) => {
    expect(emailFormSchema.validateSync({ email })).toEqual({ email: 'ada@example.test' })
  })

  it.each([
    '',
    'ada',
    'ada@example',
    'ada@example.test, eve@example.test',
    'ada@example.test\r\nBcc: eve',
  ])('refuses %p', (email) => {
    expect(emailFormSchema.isValidSync({ email })).toBe(false)
  })
})

it('calls text storable exactly when it survives UTF-8 and has no NUL', () => {
  const unit = fc.constantFrom('a', '狩', '\0', '\ud83d', '\udc09', '🐉')
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 4 }), (text) => {
      expect(isStorableText(text)).toBe(
        Buffer.from(text).toString() === text && !Buffer.from(text).includes(0),
      )
    }),
    { seed: 1, numRuns: 500 },
  )
})
