import { createLoadout } from '../../../test/builds/loadouts'
import { computeArmorUpgradeCost, computeCraftingCost } from '..'

const getAmounts = (cost) =>
  Object.fromEntries(cost.materials.map(({ material, amount }) => [material.name, amount]))

test('lists the materials of the last upgrade step', () => {
  expect(getAmounts(computeCraftingCost(createLoadout('Hope Blade V'), false))).toEqual({
    'Fucium Ore': 5,
    'Monster Hardbone': 4,
  })
})

test.each([
  ['Hope Blade V', 20_000],
  ['Challenger Charm III', 28_000],
])('%s costs %d zenny with its earlier steps', (name, expected) => {
  expect(computeCraftingCost(createLoadout(name), true).zenny).toBe(expected)
})

test('adds up a material that several pieces need', () => {
  const names = ['Gore Helm β', 'Gore Mail β', 'Gore Coil β']
  const shared = computeCraftingCost(createLoadout(...names), false).materials.find(
    ({ pieceNames }) => pieceNames.length > 1,
  )
  const amounts = names.map(
    (name) =>
      getAmounts(computeCraftingCost(createLoadout(name), false))[shared.material.name] ?? 0,
  )
  expect(shared.amount).toBe(amounts[0] + amounts[1] + amounts[2])
})

test('names the parts that have no recipe', () => {
  const loadout = createLoadout('Varianza', 'Gore Helm β', 'Sane Jewel [1]', 'Sane Jewel [1]')
  expect(computeCraftingCost(loadout, true).uncraftable).toEqual([
    { name: 'Varianza', count: 1 },
    { name: 'Sane Jewel [1]', count: 2 },
  ])
})

test.each([
  [['Hope Blade V'], { points: 0, zenny: 0 }],
  [['Conga Mail α'], { points: 27_800, zenny: 95_200 }],
  [['Conga Mail α', 'Conga Helm α', 'Gore Coil β'], { points: 126_600, zenny: 315_200 }],
])('upgrading the armor of %j costs %j', (names, expected) => {
  expect(computeArmorUpgradeCost(createLoadout(...names))).toEqual(expected)
})
