import fc from 'fast-check'
import { findSkillByName } from '../../catalog'
import { createGearIndex } from '../gear'
import {
  createRelaxationSearch,
  getGearIndex,
  getTargetLevel,
  listTargetSkillIds,
  setTargetLevel,
} from '../index'
import { smallProblem } from './support/arbitraries'
import { hasSolution } from './support/brute-force'
import { createQuery, runToCompletion } from './support/queries'

/** For each field, its `[relaxation, relaxed query]` pairs from the smallest change to the largest. */
function listChangesByField(catalog, query) {
  const countDown = (from) => Array.from({ length: from }, (_, index) => from - 1 - index)
  return [
    ...listTargetSkillIds(query).map((skillId) => {
      const skill = catalog.skills.find(({ id }) => id === skillId)
      const from = getTargetLevel(query, skill)
      return countDown(from).map((to) => [
        { kind: 'target', skillId, from, to },
        setTargetLevel(query, skill, to),
      ])
    }),
    countDown(query.minFreeSlots).map((to) => [
      { kind: 'free-slots', from: query.minFreeSlots, to },
      { ...query, minFreeSlots: to },
    ]),
    ...query.pinnedArmorIds.map((armorId) => [
      [
        { kind: 'unpin-armor', armorId },
        { ...query, pinnedArmorIds: query.pinnedArmorIds.filter((id) => id !== armorId) },
      ],
    ]),
    [[{ kind: 'unpin-weapon' }, { ...query, pinnedWeapon: null }]],
  ]
}

test('lists the smallest working change of each field, as brute force finds it', () => {
  fc.assert(
    fc.property(smallProblem, ({ catalog, query }) => {
      fc.pre(!hasSolution(catalog, query))
      const expected = listChangesByField(catalog, query).flatMap(
        (changes) => changes.find(([, relaxed]) => hasSolution(catalog, relaxed))?.[0] ?? [],
      )
      expect(runToCompletion(createRelaxationSearch(createGearIndex(catalog), query))).toEqual(
        expected,
      )
    }),
    { seed: 3, numRuns: 50 },
  )
})

test('a target over its cap is relaxed to the cap, and nothing else is offered', () => {
  const query = createQuery({ skills: { Agitator: 6, Burst: 2 }, minFreeSlots: 2 })
  expect(runToCompletion(createRelaxationSearch(getGearIndex(), query))).toEqual([
    { kind: 'target', skillId: findSkillByName('Agitator').id, from: 6, to: 5 },
  ])
})
