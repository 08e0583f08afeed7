import fc from 'fast-check'

import cases from '../../../bench/optimizer/cases.json'
import { createGearIndex } from '../gear'
import {
  createSetSearch,
  createStillFitsSearch,
  getGearIndex,
  listTargetSkillIds,
  setTargetLevel,
} from '../index'
import { smallProblem } from './support/arbitraries'
import { hasSolution } from './support/brute-force'
import { createQuery, runToCompletion } from './support/queries'

function listAdditionsByTrial(skills, query, isSolvable) {
  return skills
    .filter(({ id }) => !listTargetSkillIds(query).includes(id))
    .flatMap((skill) => {
      let level = skill.maxLevel
      while (level > 0 && !isSolvable(setTargetLevel(query, skill, level))) level--
      return level > 0 ? { skillId: skill.id, level } : []
    })
}

test('matches brute force on small random catalogs', () => {
  fc.assert(
    fc.property(smallProblem, ({ catalog, query }) => {
      expect(
        new Set(runToCompletion(createStillFitsSearch(createGearIndex(catalog), query))),
      ).toEqual(
        new Set(
          listAdditionsByTrial(catalog.skills, query, (widened) => hasSolution(catalog, widened)),
        ),
      )
    }),
    { seed: 2, numRuns: 60 },
  )
})

test.each(['tight', 'limited-decorations', 'high-free-slots', 'gogma'])(
  'agrees with a full search for every skill on a %s case',
  (caseClass) => {
    const index = getGearIndex()
    const query = createQuery(cases.find((solved) => solved.class === caseClass).query)
    const isSolvable = (widened) => runToCompletion(createSetSearch(index, widened)).length > 0
    expect(new Set(runToCompletion(createStillFitsSearch(index, query)))).toEqual(
      new Set(listAdditionsByTrial(index.skills, query, isSolvable)),
    )
  },
)

test('has results before it finishes', () => {
  const search = createStillFitsSearch(getGearIndex(), createQuery({ skills: { Agitator: 5 } }))
  while (search.getResult().length === 0 && !search.steps.next().done);
  expect(search.getResult()).not.toEqual([])
  expect(search.getProgress()).toBeLessThan(0.5)
})
