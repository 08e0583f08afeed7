import { extractCodeDigits } from '../code-input'

it.each([
  ['0123', '0123'],
  [' 0123 4567\n', '01234567'],
  ['０１２３４５６７', '01234567'],
  ['9901234567', '01234567'],
  ['Enter this code: 01234567 It works once, for 10 minutes', '01234567'],
])('extracts the code digits of %p', (text, expected) => {
  expect(extractCodeDigits(text)).toBe(expected)
})
