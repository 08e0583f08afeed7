import { createOutclassedCheck, listNewTalismans, parseTalismanList } from '../index'

const parseTalisman = (line) => parseTalismanList(line).talismans[0]
const talisman = parseTalisman('Attack Boost,2,Agitator,1,,0,2,1,0,0,0,0')

test.each([
  ['a higher level', 'Attack Boost,3,Agitator,1,,0,2,1,0,0,0,0', true],
  ['an extra skill', 'Burst,1,Agitator,1,Attack Boost,2,2,1,0,0,0,0', true],
  ['a larger socket', 'Attack Boost,2,Agitator,1,,0,1,3,0,0,0,0', true],
  ['identical values', 'Attack Boost,2,Agitator,1,,0,2,1,0,0,0,0', false],
  ['a higher level but fewer sockets', 'Attack Boost,3,Agitator,1,,0,3,0,0,0,0,0', false],
  ['sockets of the other type', 'Attack Boost,3,Agitator,1,,0,0,0,0,2,1,0', false],
])(
  'against a talisman with %s, the outclassed check is correct',
  (_description, line, expected) => {
    expect(createOutclassedCheck([talisman, parseTalisman(line)])(talisman)).toBe(expected)
  },
)

test('a talisman with reordered skills and sockets is not new', () => {
  expect(
    listNewTalismans([talisman], [parseTalisman('Agitator,1,Attack Boost,2,,0,1,2,0,0,0,0')]),
  ).toEqual([])
})

test('a talisman repeated in a list is added once', () => {
  expect(listNewTalismans([], [talisman, { ...talisman }])).toEqual([talisman])
})
