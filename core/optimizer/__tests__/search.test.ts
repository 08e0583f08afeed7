import fc from 'fast-check'

import cases from '../../../bench/optimizer/cases.json'
import { getSkill, listArmor, listDecorations, listWeapons } from '../../catalog'
import { createGearIndex } from '../gear'
import { createSetSearch, getGearIndex } from '../index'
import { smallProblem } from './support/arbitraries'
import { findBestScores, listViolations } from './support/brute-force'
import { createQuery, runToCompletion } from './support/queries'

function findSets(query, index = getGearIndex()) {
  return runToCompletion(createSetSearch(index, query))
}

describe('on the bundled catalog', () => {
  const catalog = { weapons: listWeapons(), armor: listArmor(), decorations: listDecorations() }

  test.each(cases)('$query.id ($class) gives valid sets with the reference scores', (solved) => {
    const query = createQuery(solved.query)
    const sets = findSets(query)
    expect(sets.map(({ freeSlotSize, defense }) => [freeSlotSize, defense])).toEqual(
      solved.expected,
    )
    expect(listViolations(catalog, query, sets)).toEqual([])
  })

  test('a pinned piece of an unsplittable set has no solution', () => {
    const { name } = listArmor().find(({ isFullSetOnly }) => isFullSetOnly)
    expect(findSets(createQuery({ skills: { Agitator: 1 }, pinned: [name] }))).toEqual([])
  })

  test('a set bonus can be the only target', () => {
    const query = createQuery({ skills: {}, bonuses: { "Gore Magala's Tyranny": 4 } })
    const sets = findSets(query)
    expect(sets).toHaveLength(20)
    expect(listViolations(catalog, query, sets)).toEqual([])
  })

  test('the sets read at any pause are valid and leave the final result unchanged', () => {
    const query = createQuery(cases.find((solved) => solved.class === 'comfort').query)
    const search = createSetSearch(getGearIndex(), query)
    const partialResults = []
    while (!search.steps.next().done) partialResults.push(search.getResult())

    const nonEmptyResults = partialResults.filter((sets) => sets.length > 0)
    expect(nonEmptyResults.length).toBeGreaterThan(1)
    expect(nonEmptyResults.flatMap((sets) => listViolations(catalog, query, sets))).toEqual([])
    expect(search.getResult()).toEqual(findSets(query))
  })
})

describe('the catalog meets what the search assumes', () => {
  const listKinds = (items) =>
    new Set(items.flatMap(({ skills }) => skills.map(({ skillId }) => getSkill(skillId).kind)))
  const listDecorationsOfType = (type) =>
    listDecorations().filter(({ socketType }) => socketType === type)

  test('weapons and their decorations have only weapon skills', () => {
    expect(listKinds([...listWeapons(), ...listDecorationsOfType('weapon')])).toEqual(
      new Set(['weapon']),
    )
  })

  test('armor and its decorations have only armor skills', () => {
    expect(listKinds([...listArmor(), ...listDecorationsOfType('armor')])).toEqual(
      new Set(['armor']),
    )
  })

  test('each armor decoration gives one level of one skill', () => {
    const levels = listDecorationsOfType('armor').map(({ skills }) =>
      skills.map(({ level }) => level).join(),
    )
    expect(new Set(levels)).toEqual(new Set(['1']))
  })

  test('no two armor decorations share a skill', () => {
    const skillIds = listDecorationsOfType('armor').map(({ skills }) => skills[0].skillId)
    expect(new Set(skillIds).size).toBe(skillIds.length)
  })
})

test('matches brute force on small random catalogs, with ties going to the stronger weapon', () => {
  fc.assert(
    fc.property(smallProblem, ({ catalog, query }) => {
      const sets = findSets(query, createGearIndex(catalog))
      const getAttack = (set) => catalog.weapons.find(({ id }) => id === set.weaponId).attack
      expect(sets.map((set) => [set.freeSlotSize, set.defense, getAttack(set)])).toEqual(
        findBestScores(catalog, query),
      )
      expect(listViolations(catalog, query, sets)).toEqual([])
    }),
    { seed: 1, numRuns: 250 },
  )
})
