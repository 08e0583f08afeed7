import { getEntry } from '../../../../../core/catalog'
import { CATEGORIES, CATEGORY_IDS } from '../categories'
import { listFilterOptions, listResultIds } from '../listing'

function listRecords(category, filters = {}, { sort, query = '' } = {}) {
  return listResultIds({ category, filters, sort }, query).map((id) => getEntry(id).record)
}

const listNames = (...parameters) => listRecords(...parameters).map(({ name }) => name)

test.each(CATEGORY_IDS)('every filter option of %s has results', (category) => {
  const deadOptions = CATEGORIES[category].filters.flatMap((key) =>
    listFilterOptions(category, key).filter(
      ({ value }) => listResultIds({ category, filters: { [key]: value } }, '').length === 0,
    ),
  )
  expect(deadOptions).toEqual([])
})

test('filters combine', () => {
  expect(listNames('weapons', { weaponType: 'great-sword', element: 'ice', rarity: '8' })).toEqual([
    'Precipice Metallam',
    'Freezer Speartuna',
  ])
})

test('a query and a filter combine', () => {
  expect(listNames('monsters', { species: 'construct' }, { query: 'rath' })).toEqual([
    'Guardian Rathalos',
  ])
})

test('melee weapons strong against a monster have one of its weaknesses', () => {
  const weapons = listRecords('weapons', { strongAgainst: 'rey-dau', weaponType: 'long-sword' })
  expect(new Set(weapons.map(({ element }) => element.kind))).toEqual(new Set(['ice', 'water']))
})

test('a bowgun matches an element by its ammo', () => {
  const weapons = listRecords('weapons', { element: 'ice', weaponType: 'light-bowgun' })
  expect(
    new Set(weapons.map(({ traits }) => traits.ammo.some(({ name }) => name === 'Freeze'))),
  ).toEqual(new Set([true]))
})

test('armor is listed by set', () => {
  expect(listRecords('armor')).toHaveLength(183)
})

test('a socket filter lists the pieces with a socket at least that large', () => {
  expect(new Set(listRecords('armor', { socket: '2' }).map(({ sockets }) => sockets[0]))).toEqual(
    new Set([2, 3]),
  )
})

test.each([
  ['weapons', 'attack'],
  ['weapons', 'affinity'],
  ['quests', 'stars'],
  ['decorations', 'size'],
  ['materials', 'rarity'],
])('%s sort by %s, highest first', (category, sort) => {
  const values = listRecords(category).map((record) => record[sort])
  expect(listRecords(category, {}, { sort }).map((record) => record[sort])).toEqual(
    values.sort((a, b) => b - a),
  )
})
