import fc from 'fast-check'

import { findSkillByName, getSkill, listSkills, listSkillTranslations } from '../../../catalog'
import { createSockets, formatTalismanList, parseTalismanList } from '../index'

const LINES = [
  'Attack Boost,3,Agitator,1,,0,1,1,0,1,0,0',
  "Master's Touch,1,Burst,1,Evade Window,2,2,0,0,0,0,0",
]
const HEADER = 'skill1,level1,skill2,level2,skill3,level3,a1,a2,a3,w1,w2,w3'

const isTalismanSkill = ({ kind }) => kind === 'weapon' || kind === 'armor'
const mapLines = (mapLine) => LINES.map(mapLine).join('\n')
const mapCells = (mapCell, delimiter = ',') =>
  mapLines((line) => line.split(',').map(mapCell).join(delimiter))

function createTalisman(levelsByName, weapon, armor) {
  const skills = Object.entries(levelsByName).map(([name, level]) => ({
    skillId: findSkillByName(name).id,
    level,
  }))
  return { craftedId: null, skills, sockets: createSockets({ weapon, armor }) }
}

const EXPECTED_TALISMANS = [
  createTalisman({ 'Attack Boost': 3, Agitator: 1 }, [1], [1, 1]),
  createTalisman({ "Master's Touch": 1, Burst: 1, 'Evade Window': 2 }, [], [2]),
]

test.each([
  ['plain lines', LINES.join('\n')],
  ['CRLF and a BOM', `\ufeff${LINES.join('\r\n')}\r\n`],
  ['blank rows', `\n${LINES.join('\n  \n,,,,,,,,,,,\n')}\n\n`],
  ['a code fence', ['```csv', ...LINES, '```'].join('\n')],
  ['tabs', mapCells((cell) => cell, '\t')],
  ['semicolons', mapCells((cell) => cell, ';')],
  ['full-width commas', mapCells((cell) => cell, '，')],
  ['quotes', mapCells((cell) => `"${cell}"`)],
  ['spaces outside quotes', mapCells((cell) => ` "${cell}" `)],
  ['upper case', mapCells((cell) => cell.toUpperCase())],
  ['curly apostrophes', mapCells((cell) => cell.replace("'", '’'))],
  ['decimal levels', mapCells((cell) => cell.replace(/\d/, '$&,0'), ';')],
  ['blanks for zeros', mapCells((cell) => cell.replace('0', ''))],
  ['a title and a header', `My talismans, 2027\n${HEADER}\n${LINES.join('\n')}`],
  ['a repeated header', mapLines((line) => `${HEADER}\n${line}`)],
  ['trailing columns', mapLines((line) => `${line},1,1,0,"keep, maybe",`)],
  ['row numbers', mapLines((line, index) => `${index + 1},${line}`)],
  ['a leading empty column', mapLines((line) => `,${line}`)],
])('a list with %s parses cleanly', (_description, text) => {
  expect(parseTalismanList(text)).toEqual({ talismans: EXPECTED_TALISMANS, problems: [] })
})

test.each([
  ['as written', (name) => name],
  ['in upper case', (name) => name.toUpperCase()],
  ['in lower case', (name) => name.toLowerCase()],
  ['decomposed', (name) => name.normalize('NFD')],
])('every skill name in every language resolves %s', (_description, transformName) => {
  const entries = listSkillTranslations()
    .filter(({ skillId }) => isTalismanSkill(getSkill(skillId)))
    .flatMap(({ skillId, names }) => names.map((name) => ({ skillId, name })))
  const { talismans } = parseTalismanList(
    entries.map(({ name }) => `"${transformName(name)}",1,无,0,,,0,0,0,0,0,0`).join('\n'),
  )
  expect(talismans.map(({ skills }) => skills[0].skillId)).toEqual(
    entries.map(({ skillId }) => skillId),
  )
})

test.each([
  ['Atack Boost,3,Agitator,1,,0,1,1,0,1,0,0,0,0,0', '“Atack Boost” is not a known skill.'],
  [
    'Attack Boost,x,Agitator,1,,0,1,1,0,1,0,0,0,0,0',
    'Attack Boost needs a level from 1 to 5, not “x”.',
  ],
  ['Attack Boost,6,,0,,0,0,0,0,0,0,0', 'Attack Boost needs a level from 1 to 5, not “6”.'],
  ['Attack Boost,1,,2,,0,0,0,0,0,0,0', 'Level “2” has no skill name before it.'],
  ['Burst,1,Burst,1,,0,0,0,0,0,0,0', 'Burst is listed twice.'],
  ["Lord's Soul,1,,0,,0,0,0,0,0,0,0", "Lord's Soul comes from armor sets, not talismans."],
  ['Burst,1,,0,,0,4,0,0,0,0,0', 'A slot size is 0 to 3, not “4”.'],
  ['Burst,1,,0,,0,1,1,1,1,0,0', 'A talisman has at most 3 slots, not 4.'],
  [',0,,0,,0,1,0,0,0,0,0', 'A talisman needs at least one skill.'],
  ['Burst,1,,0', 'A talisman has 12 columns, and this line has 4.'],
  ['"Burst,1,,0,,0,0,0,0,0,0,0', 'A talisman has 12 columns, and this line has 1.'],
])('the bad line %s is named and the others import', (badLine, message) => {
  expect(parseTalismanList([LINES[0], '', badLine, LINES[1]].join('\n'))).toEqual({
    talismans: EXPECTED_TALISMANS,
    problems: [{ line: 3, message }],
  })
})

test('text without any talisman is reported', () => {
  expect(parseTalismanList('hello there').problems).toEqual([
    { line: null, message: expect.stringContaining('No talismans found') },
  ])
})

test('10,000 lines are accepted', () => {
  expect(parseTalismanList(`${LINES[0]}\n`.repeat(10_000)).talismans).toHaveLength(10_000)
})

test('10,001 lines are refused', () => {
  expect(parseTalismanList(`${LINES[0]}\n`.repeat(10_001))).toEqual({
    talismans: [],
    problems: [{ line: null, message: expect.stringContaining('10,000 lines') }],
  })
})

test('a formatted list parses back to the same talismans', () => {
  const talismanArbitrary = fc
    .tuple(
      fc.shuffledSubarray(listSkills().filter(isTalismanSkill), { minLength: 1, maxLength: 3 }),
      fc.nat(3),
      fc.nat(3),
      fc.nat(3),
    )
    .map(([skills, weaponSize, ...armor]) =>
      createTalisman(
        Object.fromEntries(skills.map((skill) => [skill.name, skill.maxLevel])),
        [weaponSize],
        armor,
      ),
    )
  fc.assert(
    fc.property(fc.array(talismanArbitrary), (talismans) => {
      expect(parseTalismanList(formatTalismanList(talismans))).toEqual({ talismans, problems: [] })
    }),
    { seed: 20270108 },
  )
})
