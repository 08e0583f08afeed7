import fc from 'fast-check'

import { discordNameSchema } from '../../contract/card'
import { HUNTER_ID_ALPHABET, HUNTER_ID_LENGTH } from '../../contract/hunter'
import { parseHunterQuery } from '../hunter-query'

const PARAMETERS = { seed: 7, numRuns: 300 }
const toFullWidth = (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0)

describe('parseHunterQuery', () => {
  it('reads any hunter ID in any case, width and spacing', () => {
    const keystroke = fc.record({
      character: fc.constantFrom(...HUNTER_ID_ALPHABET),
      transform: fc.constantFrom(String, (character) => character.toLowerCase(), toFullWidth),
      separator: fc.constantFrom('', '', ' ', '-', '\u00a0', '\u3000', '\u200b', '\n'),
    })
    const keystrokes = fc.array(keystroke, {
      minLength: HUNTER_ID_LENGTH,
      maxLength: HUNTER_ID_LENGTH,
    })
    fc.assert(
      fc.property(fc.constantFrom('', ' ', '@', '#', ' @ '), keystrokes, (prefix, keys) => {
        const text = keys.map((key) => key.transform(key.character) + key.separator).join('')
        expect(parseHunterQuery(prefix + text).hunterId).toBe(
          keys.map((key) => key.character).join(''),
        )
      }),
      PARAMETERS,
    )
  })

  it('searches for the form in which a profile stores the same Discord name', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^ ?@?[A-Za-z0-9_.]{2,16}( [A-Za-z]{1,8}#\d{4})? ?$/),
        (text) => {
          expect(parseHunterQuery(text).discordNames).toContain(
            discordNameSchema.validateSync(text),
          )
        },
      ),
      PARAMETERS,
    )
  })

  it('reads eight letters as both an ID and a Discord name', () => {
    expect(parseHunterQuery('Kestrels')).toEqual({
      hunterId: 'KESTRELS',
      discordNames: ['kestrels'],
    })
  })

  it.each(['K7QM4XW', 'K7QM4XWDD', 'K7QM4XW0'])('does not read %s as an ID', (text) => {
    expect(parseHunterQuery(text).hunterId).toBeNull()
  })

  it.each(['', '  ', '@', 'a', '\u200b\u200b'])('finds nothing to search for in %j', (text) => {
    expect(parseHunterQuery(text)).toEqual({ hunterId: null, discordNames: [] })
  })
})
