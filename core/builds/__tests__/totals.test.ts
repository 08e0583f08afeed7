import { createLoadout, getSkillId } from '../../../test/builds/loadouts'
import { computeTotals, equipTalisman, resolveLoadout, setTranscended, summarizeBuild } from '..'

const findSkillTotal = (loadout, name) =>
  computeTotals(loadout).skills.find(({ skill }) => skill.name === name)
const findBonusTotal = (loadout, name) =>
  computeTotals(loadout).bonuses.find(({ skill }) => skill.name === name)
const GORE_PIECES = ['Gore Helm β', 'Gore Mail β', 'Gore Coil β']

test('sums a skill over armor pieces', () => {
  expect(findSkillTotal(createLoadout(...GORE_PIECES), 'Evade Window')).toMatchObject({
    level: 3,
    wastedLevels: 0,
  })
})

test('caps a skill and reports the wasted levels', () => {
  const loadout = createLoadout(
    ...GORE_PIECES,
    'Challenger Charm III',
    ...Array(3).fill('Challenger Jewel [3]'),
  )
  expect(findSkillTotal(loadout, 'Agitator')).toMatchObject({ level: 5, wastedLevels: 1 })
})

test('counts the skills of an appraised talisman', () => {
  const talisman = {
    craftedId: null,
    skills: [{ skillId: getSkillId('Burst'), level: 2 }],
    sockets: [],
  }
  expect(findSkillTotal(equipTalisman(createLoadout(), talisman), 'Burst').level).toBe(2)
})

test('reports the progress of a set bonus toward its next tier', () => {
  expect(findBonusTotal(createLoadout(...GORE_PIECES), "Gore Magala's Tyranny")).toMatchObject({
    pieceCount: 3,
    activeTier: { pieceCount: 2 },
    nextTier: { pieceCount: 4 },
  })
})

test('counts a Gogmazios piece toward both of its set bonuses', () => {
  const names = computeTotals(createLoadout('Gogmazios Helm α')).bonuses.map(
    ({ skill }) => skill.name,
  )
  expect(names).toEqual(['Gogmapocalypse', "Zoh Shia's Pulse"])
})

test.each([
  [154, false],
  [180, true],
])('defense is %d when transcendence is %s', (expected, isTranscended) => {
  expect(
    computeTotals(setTranscended(createLoadout('Gore Helm β', 'Conga Mail α'), isTranscended))
      .defense,
  ).toBe(expected)
})

test('sums the five resistances', () => {
  expect(computeTotals(createLoadout('Gore Helm β', 'Conga Mail α')).resistances).toEqual({
    fire: -5,
    water: 4,
    thunder: 0,
    ice: 1,
    dragon: 1,
  })
})

test('resolves items that the catalog lacks to blanks', () => {
  const loadout = {
    ...createLoadout('Gore Helm β'),
    weaponId: 'weapon-999999',
    talisman: { craftedId: null, skills: [{ skillId: 'skill-999999', level: 1 }], sockets: [] },
    decorations: [{ pieceIndex: 1, slot: 0, decorationId: 'decoration-999999' }],
  }
  expect(resolveLoadout(loadout)).toMatchObject({ weapon: null, unknownItemCount: 3 })
  expect(computeTotals(loadout)).toEqual(computeTotals(createLoadout('Gore Helm β')))
})

test('summarizes a build by its weapon, effective raw and three highest skills', () => {
  const build = {
    ...createLoadout('Hope Blade V', ...GORE_PIECES, 'Challenger Charm III'),
    name: 'Gore',
  }
  expect(summarizeBuild(build)).toMatchObject({
    weaponName: 'Hope Blade V',
    effectiveRaw: 284,
    topSkills: [
      { name: 'Agitator', level: 3 },
      { name: 'Evade Window', level: 3 },
      { name: 'Constitution', level: 2 },
    ],
  })
})
