import fc from 'fast-check'

import { filterByQuery, MAX_QUERY_LENGTH, searchCatalog } from '..'
import {
  CATALOG_KINDS,
  getWeapon,
  listEntries,
  listMonsters,
  listSkills,
  listTalismans,
} from '../..'

const searchNames = (query, options) => searchCatalog(query, options).map(({ name }) => name)

describe('the best match', () => {
  test.each([
    ['any case', 'RATHALOS', 'Rathalos'],
    ['stray spaces', '  rey   dau ', 'Rey Dau'],
    ['any word order', 'exploit weakness', 'Weakness Exploit'],
    ['word starts', 'crit boost', 'Critical Boost'],
    ['no apostrophe', 'masters touch', "Master's Touch"],
    ['a curly apostrophe', 'master’s touch', "Master's Touch"],
    ['no space', 'reydau', 'Rey Dau'],
    ['no space between word starts', 'critboost', 'Critical Boost'],
    ['an extra space', 'ear plugs', 'Earplugs'],
    ['no hyphen', 'kutku', 'Yian Kut-Ku'],
    ['no accent', 'dusterstolz', 'Düsterstolz'],
    ['full-width letters', 'Ｇｒａｖｉｏｓ', 'Gravios'],
    ['a Greek letter spelled out', 'gore beta', 'Gore β'],
    ['a Greek letter as its initial', 'gore helm b', 'Gore Helm β'],
    ['a plus sign', 'rathalos scale+', 'Rathalos Scale+'],
    ['an Arabic numeral', 'challenger charm 2', 'Challenger Charm II'],
    ['a skill level', 'agitator 5', 'Agitator'],
    ['shorthand', 'wex', 'Weakness Exploit'],
    ['shorthand with a kind', 'wex deco', 'Tenderizer Jewel [3]'],
    ['a set bonus tier', 'second wind', "Fulgur Anjanath's Will"],
    ['a missing letter', 'rathlos', 'Rathalos'],
    ['swapped letters', 'nu urda', 'Nu Udra'],
    ['a typo that is another word', 'rey dua', 'Rey Dau'],
    ['a typo and no space', 'reydua', 'Rey Dau'],
    ['a typo that matches other gear', 'gre magala', 'Gore Magala'],
    ['a letter in place of a space', 'attackbboost', 'Attack Boost'],
    ['two typos', 'weekness explot', 'Weakness Exploit'],
    ['a typo among other words', 'rathlos helm beta', 'Rathalos Helm β'],
  ])('with %s: %j finds %s', (_description, query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName)
  })

  test.each([
    ['quematrice', 'quematrice'],
    ['dahaad', 'jin-dahaad'],
    ['guardian ebony', 'guardian-ebony-odogaron'],
    ['tempered arkveld', 'arkveld'],
  ])('for %j is the monster, not what is named after it', (query, expectedId) => {
    expect(searchCatalog(query)[0].id).toBe(expectedId)
  })

  test('is an exact name before a longer one', () => {
    expect(searchNames('guard').slice(0, 2)).toEqual(['Guard', 'Guardian Arkveld'])
  })
})

test.each([
  ['gs', 'great-sword'],
  ['hbg', 'heavy-bowgun'],
  ['sns', 'sword-shield'],
  ['sa', 'switch-axe'],
  ['bow', 'bow'],
])('%j lists the %s first', (query, expectedType) => {
  expect([
    ...new Set(
      searchCatalog(query)
        .slice(0, 50)
        .map(({ id }) => getWeapon(id).type),
    ),
  ]).toEqual([expectedType])
})

test('quests are found by their targets', () => {
  expect(searchNames('nerscylla clone', { kinds: ['quest'] })).toEqual([
    'Incomplete Creation',
    'A Covert Check',
  ])
})

test('typos are corrected within the requested kinds', () => {
  expect(searchNames('rathlos', { kinds: ['skill'] })).toEqual(["Rathalos's Flare"])
})

test.each(['', '   ', '?!', '見切り', 'pikachu', 'a'.repeat(MAX_QUERY_LENGTH + 1)])(
  '%j finds nothing',
  (query) => {
    expect(searchCatalog(query)).toEqual([])
  },
)

describe('filterByQuery', () => {
  test('returns every record for a blank query', () => {
    expect(filterByQuery(listSkills(), ' ', 'skill')).toBe(listSkills())
  })

  test('keeps the given records in their given order', () => {
    const records = listTalismans()
      .filter(({ tier }) => tier > 1)
      .reverse()
    expect(filterByQuery(records, 'challenger', 'talisman').map(({ name }) => name)).toEqual([
      'Challenger Charm III',
      'Challenger Charm II',
    ])
  })
})

describe('properties', () => {
  const records = fc.constantFrom(...CATALOG_KINDS.flatMap(listEntries).map(({ record }) => record))
  const assertProperty = (...parameters) =>
    fc.assert(fc.property(...parameters), { seed: 4, numRuns: 200 })

  test('a full name ranks its entry in the top five', () => {
    assertProperty(records, ({ name }) => searchNames(name).slice(0, 5).includes(name))
  })

  test('an entry stays listed at every keystroke of its name', () => {
    assertProperty(records, fc.integer({ min: 2, max: 30 }), ({ name }, length) =>
      searchNames(name.slice(0, length)).includes(name),
    )
  })

  test('reversing the words still finds the entry', () => {
    assertProperty(records, ({ name }) =>
      searchNames(name.split(' ').reverse().join(' ')).includes(name),
    )
  })

  test('one typo leaves a monster or skill in the top five', () => {
    const names = [...listMonsters(), ...listSkills()]
      .map(({ name }) => name)
      .filter(({ length }) => length >= 6)
    const typos = fc.constantFrom(
      (a, b) => b,
      (a, b) => b + a,
      (a, b) => a + a + b,
      (a, b) => `k${b}`,
    )
    assertProperty(fc.constantFrom(...names), fc.nat(), typos, (name, offset, applyTypo) => {
      const index = 1 + (offset % (name.length - 2))
      const query =
        name.slice(0, index) + applyTypo(name[index], name[index + 1]) + name.slice(index + 2)
      return searchNames(query).slice(0, 5).includes(name)
    })
  })

  test('any text gives results without duplicates', () => {
    assertProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
      const ids = searchCatalog(query).map(({ id }) => id)
      return new Set(ids).size === ids.length
    })
  })
})
