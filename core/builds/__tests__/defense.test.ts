import { createLoadout, getSkillId } from '../../../test/builds/loadouts'
import { computeTotals, equipTalisman } from '..'
import { DEFENSE_SKILLS, getSkillDescriptions } from '../../catalog'

/** The armor alone has 154 defense, and resistances of -5, 4, 0, 1 and 1. */
function computeWithSkills(levelsByName) {
  const skills = Object.entries(levelsByName).map(([name, level]) => ({
    skillId: getSkillId(name),
    level,
  }))
  const loadout = createLoadout('Gore Helm β', 'Conga Mail α')
  return computeTotals(equipTalisman(loadout, { craftedId: null, skills, sockets: [] }))
}

test.each([
  [{ 'Defense Boost': 1 }, 159],
  [{ 'Defense Boost': 3 }, 171],
  [{ 'Defense Boost': 7 }, 204],
  [{ 'Fire Resistance': 3 }, 164],
  [{ 'Defense Boost': 7, 'Fire Resistance': 3, 'Ice Resistance': 3 }, 224],
  [{ Heroics: 3 }, 154],
])('%j gives %d defense', (levelsByName, expected) => {
  expect(computeWithSkills(levelsByName)).toMatchObject({
    equipmentDefense: 154,
    defense: expected,
  })
})

test.each([
  [2, false],
  [3, true],
])('Defense Boost %d sets isDefenseApproximate to %s', (level, expected) => {
  expect(computeWithSkills({ 'Defense Boost': level }).isDefenseApproximate).toBe(expected)
})

test('a resistance skill adds to its own element, and Defense Boost to all five', () => {
  expect(computeWithSkills({ 'Defense Boost': 4, 'Fire Resistance': 2 }).resistances).toEqual({
    fire: 10,
    water: 7,
    thunder: 3,
    ice: 4,
    dragon: 4,
  })
})

test.each(Object.entries(DEFENSE_SKILLS))(
  '%s has the figures that its compendium page states',
  (name, { levels }) => {
    const expected = getSkillDescriptions()[name].levelNotes.map((note) =>
      note.match(/\d+/g).map(Number),
    )
    expect(levels.map((effect) => Object.values(effect))).toEqual(expected)
  },
)
