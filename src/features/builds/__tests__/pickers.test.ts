import { listSockets } from '../../../../core/builds'
import { getDecoration } from '../../../../core/catalog'
import { createLoadout, getItem, getSkillId } from '../../../../test/builds/loadouts'
import { DEFAULT_PICKER_FILTERS, filterPickerOptions, sortPickerOptions } from '../picker-filters'
import { listArmorOptions, listDecorationOptions, listTalismanOptions } from '../picker-options'

const HEAD_NAMES = ['Hope Mask', 'Conga Helm α', 'Rathian Helm β', 'Gore Helm β']
const headOptions = listArmorOptions(createLoadout('Conga Helm α'), 'head').filter(({ name }) =>
  HEAD_NAMES.includes(name),
)
const listNames = (options) => options.map(({ name }) => name)

function filterNames(options, itemKind, filters) {
  return listNames(
    filterPickerOptions(options, itemKind, { ...DEFAULT_PICKER_FILTERS, ...filters }),
  )
}

test.each([
  ['rank', { rank: 'low' }, ['Hope Mask']],
  ['minimum socket size', { socketSize: 2 }, ['Rathian Helm β', 'Gore Helm β']],
  ['skill', { skillId: getSkillId('Free Meal') }, ['Conga Helm α']],
  ['set bonus', { skillId: getSkillId("Gore Magala's Tyranny") }, ['Gore Helm β']],
  ['name', { query: 'rathian beta' }, ['Rathian Helm β']],
])('filters armor by %s', (_description, filters, expected) => {
  expect(filterNames(headOptions, 'armor', filters)).toEqual(expected)
})

test('lists the equipped piece first, then the rarest', () => {
  expect(listNames(sortPickerOptions(headOptions, 'rarity', {}))).toEqual([
    'Conga Helm α',
    'Gore Helm β',
    'Rathian Helm β',
    'Hope Mask',
  ])
})

test('sorts decorations by the effective raw that they give this build', () => {
  const loadout = createLoadout('Varianza', 'Gore Vambraces β')
  const options = listDecorationOptions(loadout, listSockets(loadout).at(-1), {})
  expect(sortPickerOptions(options, 'effective-raw', {})[0].name).toBe('Mighty Jewel [2]')
})

test('a socket offers only decorations of its type and at most its size', () => {
  const loadout = createLoadout('Gore Vambraces β')
  const decorations = listDecorationOptions(loadout, listSockets(loadout)[0], {}).map(({ id }) =>
    getDecoration(id),
  )
  expect(new Set(decorations.map(({ socketType, size }) => `${socketType} ${size}`))).toEqual(
    new Set(['armor 1', 'armor 2']),
  )
})

test('warns only about copies that are used in other sockets', () => {
  const { id, name } = getItem('Mighty Jewel [2]')
  const loadout = createLoadout('Gore Vambraces β', name)
  const warnings = listSockets(loadout).map(
    (socket) =>
      listDecorationOptions(loadout, socket, { [id]: 1 }).find((option) => option.id === id)
        .warning,
  )
  expect(warnings).toEqual([undefined, 'Every copy you own is in use'])
})

test('finds appraised and crafted talismans by skill', () => {
  const appraised = ['Agitator', 'Burst'].map((name) => ({
    craftedId: null,
    skills: [{ skillId: getSkillId(name), level: 1 }],
    sockets: [],
  }))
  expect(
    filterNames(listTalismanOptions(createLoadout(), appraised, []), 'talisman', {
      query: 'agitator',
    }),
  ).toEqual([
    'Appraised Talisman',
    'Challenger Charm I',
    'Challenger Charm II',
    'Challenger Charm III',
  ])
})
