import fc from 'fast-check'

import { formatInteger } from '../numbers'

it('groups the digits of any integer as the en-US locale does', () => {
  fc.assert(
    fc.property(fc.maxSafeInteger(), (value) => {
      expect(formatInteger(value)).toBe(value.toLocaleString('en-US'))
    }),
    { seed: 1 },
  )
})
