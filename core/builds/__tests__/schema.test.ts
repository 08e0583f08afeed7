import fc from 'fast-check'

import { createBuild, createLoadout } from '../../../test/builds/loadouts'
import { buildNameSchema, buildSchema, isBuild } from '..'

test.each([
  [
    'full equipment',
    createLoadout('Varianza', 'Gore Helm β', 'Sane Jewel [1]', 'Challenger Charm I'),
  ],
  ['an item from a newer data version', { weaponId: 'weapon-999999' }],
  ['a name in any script', { name: '大剣 🔥' }],
])('accepts a build with %s', (_description, fields) => {
  const build = createBuild(fields)
  expect(buildSchema.validateSync(build)).toEqual(build)
})

test.each([
  ['a blank name', { name: ' ' }],
  ['a 41-character name', { name: 'x'.repeat(41) }],
  ['a NUL in its name', { name: 'a\u0000' }],
  ['an unpaired surrogate in its name', { name: 'a\ud83d' }],
  ['four armor ids', { armorIds: [null, null, null, null] }],
  ['an id of the wrong kind', { weaponId: 'armor-1' }],
  ['a fourth socket', { decorations: [{ pieceIndex: 0, slot: 3, decorationId: 'decoration-1' }] }],
  ['a fractional timestamp', { updatedAt: 1.5 }],
  ['an undefined field', { talisman: undefined }],
  ['an extra field', { padding: 'x' }],
])('rejects a build with %s', (_description, fields) => {
  expect(buildSchema.isValidSync(createBuild(fields))).toBe(false)
})

test('rejects arbitrary JSON without throwing', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (value) => void expect(isBuild(value)).toBe(false)),
    { seed: 1 },
  )
})

test('trims a typed name', () => {
  expect(buildNameSchema.validateSync('  Dash bow ')).toBe('Dash bow')
})
