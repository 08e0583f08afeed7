import fc from 'fast-check'

import { isBuild } from '../../../../core/builds'
import { createBuild, createLoadout } from '../../../../test/builds/loadouts'
import { selectBuilds } from '../build-list'
import { getCopyName, suggestBuildName } from '../format'

const BUILDS = [
  createBuild({
    ...createLoadout('Hope Blade I', 'Gore Helm β', 'Gore Mail β'),
    name: 'zero effort',
  }),
  createBuild({ ...createLoadout('Angelbein', 'Gore Helm β'), name: 'Éclair 弓' }),
  createBuild({ ...createLoadout('Varianza', 'Challenger Charm III'), name: 'Main' }),
]

function selectNames(options, builds = BUILDS) {
  return selectBuilds(
    builds,
    { query: '', weaponType: null, sortOrder: 'recent', ...options },
    {},
  ).map(({ name }) => name)
}

test.each([
  ['  ECLAIR ', ['Éclair 弓']],
  ['弓', ['Éclair 弓']],
  ['varianza', ['Main']],
  ['sword agit', ['Main']],
  ['magala’s tyranny', ['zero effort']],
  ['(.*', []],
])('searching for "%s" finds %j', (query, expected) => {
  expect(selectNames({ query })).toEqual(expected)
})

test('any build is found by its own name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 10 }), (name) => {
      expect(selectNames({ query: name }, [createBuild({ name })])).toEqual([name])
    }),
    { seed: 1 },
  )
})

test('filters by weapon type', () => {
  expect(selectNames({ weaponType: 'bow' })).toEqual(['Éclair 弓'])
})

test.each([
  ['name', ['Éclair 弓', 'Main', 'zero effort']],
  ['effective-raw', ['Main', 'Éclair 弓', 'zero effort']],
  ['defense', ['zero effort', 'Éclair 弓', 'Main']],
])('sorts by %s', (sortOrder, expected) => {
  expect(selectNames({ sortOrder }, [BUILDS[1], BUILDS[0], BUILDS[2]])).toEqual(expected)
})

test('suggests a name from the top skill and the weapon type', () => {
  expect(suggestBuildName(BUILDS[2])).toBe('Agitator great sword')
})

test('the copy of a longest name does not split an emoji', () => {
  expect(isBuild(createBuild({ name: getCopyName('🔥'.repeat(20)) }))).toBe(true)
})
