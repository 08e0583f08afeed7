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
    [[{ kind: 'allow-high-rank' }, { ...query, isLowRankOnly: false }]],
    [[{ kind: 'transcend' }, { ...query, isTranscended: true }]],
  ]
}

test('lists the smallest working change of each field, as brute force finds it', () => {
  fc.assert(
    fc.property(smallProblem, ({ catalog, query }) => {
      fc.pre(!hasSolution(catalog, query))
      const expected = listChangesByField(catalog, query).flatMap(
        (changes) => changes.find(([, relaxed]) => hasSolution(catalog, relaxed))?.[0] ?? [],
      )
      const relaxations = runToCompletion(createRelaxationSearch(createGearIndex(catalog), query))
      expect(relaxations.filter(({ kind }) => kind !== 'combined')).toEqual(expected)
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

test('a combined relaxation has several changes and a solution', () => {
  fc.assert(
    fc.property(smallProblem, ({ catalog, query }) => {
      const index = createGearIndex(catalog)
      const [relaxation] = runToCompletion(createRelaxationSearch(index, query))
      fc.pre(relaxation?.kind === 'combined')
      const relaxed = relaxation.changes.reduce(
        (current, { kind, skillId, to }) =>
          kind === 'target'
            ? setTargetLevel(current, index.getSkill(skillId), to)
            : { ...current, minFreeSlots: to },
        query,
      )
      expect(relaxation.changes.length).toBeGreaterThan(1)
      expect(hasSolution(catalog, relaxed)).toBe(true)
    }),
    { seed: 4, numRuns: 30 },
  )
})
