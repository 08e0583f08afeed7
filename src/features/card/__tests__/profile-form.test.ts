import { profileFormSchema } from '../profile-form'

const PROFILE = {
  displayName: 'Kestrel',
  region: 'EU',
  hunterRank: null,
  platform: null,
  crossplay: true,
  mainWeapon: null,
  discordName: null,
}

const parseForm = (fields, context = {}) =>
  profileFormSchema.validateSync({ ...PROFILE, ...fields }, { context })

test.each(['74', ' 74 ', '074', 'HR 74', '７４'])('the rank %p is read as 74', (hunterRank) => {
  expect(parseForm({ hunterRank }).hunterRank).toBe(74)
})

test.each(['0', '1000', '-3', '7.5', '1e2', 'high'])(
  'the rank %p is refused with the range',
  (hunterRank) => {
    expect(() => parseForm({ hunterRank })).toThrow('Enter a rank from 1 to 999.')
  },
)

test('an unknown rank may stay blank', () => {
  expect(parseForm({ hunterRank: ' ' }).hunterRank).toBeNull()
})

test('a required rank may not be blank', () => {
  expect(() => parseForm({ hunterRank: '' }, { isRankRequired: true })).toThrow('Enter a rank')
})

test('a required platform must be chosen', () => {
  expect(() => parseForm({}, { isPlatformRequired: true })).toThrow('Choose a platform.')
})

test.each([
  [' @Kestrel.GS ', 'kestrel.gs'],
  ['＠ｋｅｓｔｒｅｌ', 'kestrel'],
  ['  ', null],
])('the Discord name %p is stored as %p', (discordName, expected) => {
  expect(parseForm({ discordName }).discordName).toBe(expected)
})
