import { createLoadout, equipItems, getItem, getSkillId } from '../../../test/builds/loadouts'
import { computeDamage, computeTotals, listReinforcementOptions, updateArtianRolls } from '..'

const applyRolls = (weaponName, rolls) => updateArtianRolls(createLoadout(weaponName), rolls)
const createReinforcements = (count, kind, level = 'I') => Array(count).fill({ kind, level })

test('each part adds 5 attack or 5 affinity', () => {
  expect(computeDamage(applyRolls('Varianza', { attackPartCount: 2 }))).toMatchObject({
    attack: 200,
    affinity: 10,
  })
})

test.each([
  [45, { element: 'fire' }],
  [48, { element: 'fire', hasThreeMatchingParts: true }],
  [30, { element: 'blast' }],
  [25, { element: 'sleep' }],
  [61, { element: 'fire', reinforcements: createReinforcements(2, 'element') }],
])('a great sword has element %d with %j', (expected, rolls) => {
  expect(computeDamage(applyRolls('Varianza', rolls)).element.value).toBe(expected)
})

test.each([
  ['Greifen', 'fire'],
  ['Angelbein', 'sleep'],
])('%s has no %s value', (weaponName, element) => {
  expect(computeDamage(applyRolls(weaponName, { element })).element).toBeNull()
})

test('Gogma reinforcements add to the base of the focus', () => {
  const reinforcements = [
    ...createReinforcements(2, 'attack', 'EX'),
    ...createReinforcements(1, 'attack', 'III'),
    ...createReinforcements(2, 'affinity', 'II'),
  ]
  expect(computeDamage(applyRolls('Ostrak Oblivion', { reinforcements }))).toMatchObject({
    attack: 248,
    affinity: 2,
  })
})

test('a sharpness reinforcement extends the top color', () => {
  expect(
    computeDamage(applyRolls('Varianza', { reinforcements: createReinforcements(1, 'sharpness') }))
      .sharpness,
  ).toEqual([80, 40, 60, 80, 70, 50, 0])
})

test('a plain Artian takes at most three affinity reinforcements', () => {
  const options = listReinforcementOptions(getItem('Varianza'), createReinforcements(3, 'affinity'))
  expect(options).toEqual([
    ...createReinforcements(1, 'attack'),
    ...createReinforcements(1, 'element'),
    ...createReinforcements(1, 'sharpness'),
  ])
})

test('a Gogma Artian takes at most two EX reinforcements of a kind', () => {
  expect(
    applyRolls('Ostrak Oblivion', { reinforcements: createReinforcements(3, 'attack', 'EX') })
      .artian.reinforcements,
  ).toHaveLength(2)
})

test('a Gogma Artian counts as one piece toward its rolled set bonus', () => {
  const loadout = equipItems(
    applyRolls('Ostrak Oblivion', { setBonusId: getSkillId("Gore Magala's Tyranny") }),
    'Gore Helm β',
  )
  expect(computeTotals(loadout).bonuses[0]).toMatchObject({ pieceCount: 2, level: 1 })
})

test('swapping to a plain Artian drops the rolls that only a Gogma Artian can have', () => {
  const gogma = applyRolls('Ostrak Oblivion', {
    element: 'ice',
    setBonusId: getSkillId('Gogmapocalypse'),
    reinforcements: [
      ...createReinforcements(1, 'attack', 'EX'),
      ...createReinforcements(1, 'attack'),
    ],
  })
  expect(equipItems(gogma, 'Varianza').artian).toMatchObject({
    element: 'ice',
    setBonusId: null,
    reinforcements: createReinforcements(1, 'attack'),
  })
})

test('swapping to an ordinary weapon drops the rolls', () => {
  expect(createLoadout('Varianza', 'Hope Blade V').artian).toBeNull()
})
