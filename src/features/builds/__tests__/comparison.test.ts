import { updateArtianRolls } from '../../../../core/builds'
import { createLoadout, equipItems } from '../../../../test/builds/loadouts'
import { compareLoadouts, computeFigures, listSwapChanges } from '../comparison'

const compareItems = (left, right) =>
  compareLoadouts(computeFigures(left, {}), computeFigures(right, {}))

function describeSwap(loadout, itemName) {
  return listSwapChanges(
    computeFigures(loadout, {}),
    computeFigures(equipItems(loadout, itemName), {}),
  ).map(({ label }) => label)
}

test('a swap lists its gains, then its losses', () => {
  expect(
    describeSwap(
      createLoadout('Gore Helm β', 'Challenger Jewel [3]', 'Gore Mail β'),
      'Rathian Helm β',
    ),
  ).toEqual([
    'Divine Blessing +1',
    'Loses Black Eclipse I',
    'Evade Window −1',
    'Agitator −1',
    'Coalescence −1',
    'Defense −4',
    'Removes 1 decoration',
  ])
})

test('a swap gains nothing from levels past a cap', () => {
  expect(
    describeSwap(
      createLoadout('Varianza', 'Attack Jewel III [3]', 'Attack Jewel II [2]'),
      'Attack Jewel [1]',
    ),
  ).toEqual([])
})

test('compares the skills that either build has', () => {
  const { sections } = compareItems(createLoadout('Gore Mail β'), createLoadout('Gore Vambraces β'))
  expect(sections.find(({ title }) => title === 'Skills').figures).toEqual([
    { label: 'Evade Window', values: [2, 1] },
    { label: 'Constitution', values: [0, 1] },
  ])
})

test('marks pieces that differ in item, decorations or Artian rolls', () => {
  const left = createLoadout('Varianza', 'Gore Helm β', 'Hope Mail')
  const right = updateArtianRolls(equipItems(left, 'Sane Jewel [1]', 'Gore Coil β'), {
    element: 'ice',
  })
  const different = compareItems(left, right).equipment.filter(({ isDifferent }) => isDifferent)
  expect(different.map(({ pieces }) => pieces[0].kind)).toEqual(['weapon', 'head', 'waist'])
})
