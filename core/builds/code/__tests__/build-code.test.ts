import fc from 'fast-check'

import { ENDGAME_BUILD, ENDGAME_BUILD_CODE } from '../../../../test/fixtures/endgame-build'
import { REINFORCEMENT_KINDS, REINFORCEMENT_LEVELS, WEAPON_ELEMENTS } from '../../../catalog'
import { EMPTY_LOADOUT } from '../../loadout'
import { encodeFrame } from '../frame'
import { decodeBuildCode, encodeBuildCode, formatBuildLink, MAX_BUILD_CODE_LENGTH } from '../index'

const OPTIONS = { seed: 20270108, numRuns: 300 }
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_'

function createBuildArbitrary(maxSerial) {
  const createIdArbitrary = (prefix) =>
    fc.integer({ min: 1, max: maxSerial }).map((serial) => `${prefix}-${serial}`)
  const createRecordArbitrary = (fields) => fc.record(fields, { noNullPrototype: true })
  return createRecordArbitrary({
    name: fc
      .string({ unit: fc.constantFrom(...'aZ9 -é見🗡'), minLength: 1, maxLength: 40, size: 'max' })
      .filter((name) => name.trim() !== '' && name.length <= 40),
    isTranscended: fc.boolean(),
    weaponId: fc.option(createIdArbitrary('weapon')),
    armorIds: fc.array(fc.option(createIdArbitrary('armor')), { minLength: 5, maxLength: 5 }),
    artian: fc.option(
      createRecordArbitrary({
        element: fc.constantFrom(null, ...WEAPON_ELEMENTS),
        hasThreeMatchingParts: fc.boolean(),
        attackPartCount: fc.nat(3),
        reinforcements: fc.array(
          createRecordArbitrary({
            kind: fc.constantFrom(...REINFORCEMENT_KINDS),
            level: fc.constantFrom(...REINFORCEMENT_LEVELS),
          }),
          { maxLength: 5 },
        ),
        setBonusId: fc.option(createIdArbitrary('skill')),
        groupSkillId: fc.option(createIdArbitrary('skill')),
      }),
    ),
    talisman: fc.option(
      createRecordArbitrary({
        craftedId: fc.option(createIdArbitrary('talisman')),
        skills: fc.array(
          createRecordArbitrary({
            skillId: createIdArbitrary('skill'),
            level: fc.integer({ min: 1, max: 7 }),
          }),
          { maxLength: 3 },
        ),
        sockets: fc.array(
          createRecordArbitrary({
            type: fc.constantFrom('weapon', 'armor'),
            size: fc.integer({ min: 1, max: 3 }),
          }),
          { maxLength: 3 },
        ),
      }),
    ),
    decorations: fc
      .array(fc.option(createIdArbitrary('decoration')), { minLength: 21, maxLength: 21 })
      .map(placeDecorations),
  })
}

function placeDecorations(decorationIds) {
  return decorationIds.flatMap((decorationId, index) =>
    decorationId ? { pieceIndex: Math.floor(index / 3), slot: index % 3, decorationId } : [],
  )
}

test('a round trip restores any build, including ids that the catalog lacks', () => {
  fc.assert(
    fc.property(createBuildArbitrary(999_999), (build) => {
      expect(decodeBuildCode(encodeBuildCode(build))).toEqual(build)
    }),
    OPTIONS,
  )
})

test('no code exceeds MAX_BUILD_CODE_LENGTH', () => {
  fc.assert(
    fc.property(createBuildArbitrary(999_999), (build) => {
      expect(encodeBuildCode({ ...build, name: '見'.repeat(40) }).length).toBeLessThanOrEqual(
        MAX_BUILD_CODE_LENGTH,
      )
    }),
    OPTIONS,
  )
})

test.each([
  [
    'replaced',
    (code, index, character) => code.slice(0, index) + character + code.slice(index + 1),
  ],
  ['deleted', (code, index) => code.slice(0, index) + code.slice(index + 1)],
  ['inserted', (code, index, character) => code.slice(0, index) + character + code.slice(index)],
])('a code with one character %s is rejected', (_description, damageCode) => {
  fc.assert(
    fc.property(
      createBuildArbitrary(2000),
      fc.nat(),
      fc.constantFrom(...ALPHABET),
      (build, offset, character) => {
        const code = encodeBuildCode(build)
        const damagedCode = damageCode(code, offset % code.length, character)
        fc.pre(!damagedCode.includes(code))
        expect(decodeBuildCode(damagedCode)).toBeNull()
      },
    ),
    OPTIONS,
  )
})

test('a change to the unused bits of the last character is rejected', () => {
  const code = encodeBuildCode({ ...EMPTY_LOADOUT, name: 'A' })
  const acceptedEndings = [...ALPHABET].filter((character) =>
    decodeBuildCode(code.slice(0, -1) + character),
  )
  expect(acceptedEndings).toEqual([code.at(-1)])
})

test('a valid frame around arbitrary bytes never throws', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(255), { maxLength: 255, size: 'max' }), (payload) => {
      expect(() => decodeBuildCode(encodeFrame(payload))).not.toThrow()
    }),
    OPTIONS,
  )
})

test('a build with every field at its largest takes at most 120 characters without its name', () => {
  const code = encodeBuildCode({
    ...ENDGAME_BUILD,
    name: '',
    weaponId: 'weapon-9999',
    armorIds: Array(5).fill('armor-9999'),
    artian: { ...ENDGAME_BUILD.artian, setBonusId: 'skill-999', groupSkillId: 'skill-999' },
    talisman: {
      ...ENDGAME_BUILD.talisman,
      skills: Array(3).fill({ skillId: 'skill-999', level: 7 }),
    },
    decorations: placeDecorations(Array(21).fill('decoration-9999')),
  })
  expect(code.length).toBeLessThanOrEqual(120)
})

test('a frozen version 1 code decodes to its build', () => {
  expect(decodeBuildCode(ENDGAME_BUILD_CODE)).toEqual(ENDGAME_BUILD)
})

test('a build encodes to its frozen version 1 code', () => {
  expect(encodeBuildCode(ENDGAME_BUILD)).toBe(ENDGAME_BUILD_CODE)
})

test.each([
  ['surrounding whitespace', (code) => `\ufeff  ${code}\r\n`],
  ['line breaks', (code) => code.replace(/.{20}/g, '$&\r\n')],
  ['a space after each character', (code) => [...code].join(' ')],
  ['zero-width spaces', (code) => code.replace(/.{30}/g, '$&\u200b')],
  ['a sentence', (code) => `NEWS: try my build ${code} and tell me, it’s great!`],
  ['a sentence and line breaks', (code) => `Try ${code.replace(/.{40}/g, '$&\n')} tonight`],
  ['quotes and a full stop', (code) => `"\`${code}\`".`],
  ['a link', (code) => `<${formatBuildLink(code)}>`],
])('a code is found in text with %s', (_description, wrapCode) => {
  expect(decodeBuildCode(wrapCode(ENDGAME_BUILD_CODE))).toEqual(ENDGAME_BUILD)
})

test.each(['', 'XYZ', 'WSE', 'whetstone://build/', `${ENDGAME_BUILD_CODE}A`])(
  '"%s" is rejected',
  (text) => {
    expect(decodeBuildCode(text)).toBeNull()
  },
)
