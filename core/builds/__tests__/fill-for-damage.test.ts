import fc from 'fast-check'

import { decoratedLoadouts } from '../../../bench/builds/sample-loadouts'
import { createLoadout, getItem } from '../../../test/builds/loadouts'
import { listDecorations } from '../../catalog'
import {
  canFitDecoration,
  computeDamage,
  countDecoration,
  fillForDamage,
  getHandicraftSkill,
  listFreeSockets,
  listModifiers,
  listModifiersOfSkill,
  setDecoration,
} from '..'

const UNLIMITED = { switches: {}, getOwnedCount: () => Infinity }

const damageDecorations = listDecorations().filter(({ skills }) =>
  skills.some(
    ({ skillId }) =>
      listModifiersOfSkill(skillId).length > 0 || skillId === getHandicraftSkill().id,
  ),
)
const listOfType = (type) => damageDecorations.filter(({ socketType }) => socketType === type)

function findBestByBruteForce(loadout, sockets, owned, switches) {
  const [socket, ...otherSockets] = sockets
  if (!socket) return computeDamage(loadout, switches).effectiveRaw
  const choices = [...owned].filter(
    ([decoration, count]) =>
      canFitDecoration(decoration, socket) && countDecoration(loadout, decoration.id) < count,
  )
  const loadouts = [
    loadout,
    ...choices.map(([decoration]) => setDecoration(loadout, socket, decoration.id)),
  ]
  return Math.max(
    ...loadouts.map((next) => findBestByBruteForce(next, otherSockets, owned, switches)),
  )
}

/** Leaves only the given numbers of sockets free, so that brute force stays quick. */
function freeSockets(loadout, weaponSocketCount, armorSocketCount) {
  const blocked = listFreeSockets(loadout).reduce(
    (current, socket) => setDecoration(current, socket, 'decoration-999999'),
    loadout,
  )
  const sockets = listFreeSockets({ ...loadout, decorations: [] })
  return [
    ...sockets.filter(({ type }) => type === 'weapon').slice(0, weaponSocketCount),
    ...sockets.filter(({ type }) => type === 'armor').slice(0, armorSocketCount),
  ].reduce((current, socket) => setDecoration(current, socket, null), blocked)
}

function chooseOwned(type, length) {
  const entry = fc.tuple(
    fc.noBias(fc.constantFrom(...listOfType(type))),
    fc.constantFrom(1, 1, 2, Infinity),
  )
  return fc.array(entry, { minLength: length, maxLength: length })
}

const randomSwitches = fc.record(
  Object.fromEntries(listModifiers().map(({ id }) => [id, fc.constantFrom(true, true, false)])),
)

test.each([
  [4, 0],
  [0, 4],
  [2, 2],
])(
  'matches brute force with %d weapon and %d armor sockets free',
  (weaponSocketCount, armorSocketCount) => {
    fc.assert(
      fc.property(
        decoratedLoadouts,
        chooseOwned('weapon', 16),
        chooseOwned('armor', 9),
        randomSwitches,
        (decorated, weaponOwned, armorOwned, switches) => {
          const loadout = freeSockets(decorated, weaponSocketCount, armorSocketCount)
          const owned = new Map([...weaponOwned, ...armorOwned])
          const filled = fillForDamage(loadout, {
            switches,
            getOwnedCount: (decoration) => owned.get(decoration) ?? 0,
          })
          const expected = findBestByBruteForce(loadout, listFreeSockets(loadout), owned, switches)
          expect(computeDamage(filled, switches).effectiveRaw).toBeCloseTo(expected, 7)
        },
      ),
      { seed: 1, numRuns: 40, endOnFailure: true },
    )
  },
)

test('keeps the decorations that are already placed', () => {
  const loadout = createLoadout('Varianza', 'Gore Helm β', 'Handicraft Jewel [1]')
  expect(fillForDamage(loadout, UNLIMITED).decorations).toEqual(
    expect.arrayContaining(loadout.decorations),
  )
})

test('counts placed copies against the owned count', () => {
  const jewel = getItem('Attack Jewel [1]')
  const getOwnedCount = (decoration) => (decoration === jewel ? 2 : 0)
  const filled = fillForDamage(createLoadout('Varianza', jewel.name), {
    switches: {},
    getOwnedCount,
  })
  expect(countDecoration(filled, jewel.id)).toBe(2)
})

test('leaves a socket free when another decoration would add nothing', () => {
  const getOwnedCount = ({ name }) => (name === 'Attack Jewel III [3]' ? Infinity : 0)
  expect(
    fillForDamage(createLoadout('Varianza'), { switches: {}, getOwnedCount }).decorations,
  ).toHaveLength(2)
})

test('changes nothing without a weapon', () => {
  const loadout = createLoadout('Gore Helm β')
  expect(fillForDamage(loadout, UNLIMITED)).toEqual(loadout)
})

describe('assumptions about the catalog', () => {
  const listSkillIds = (type) =>
    listOfType(type).flatMap(({ skills }) => skills.map(({ skillId }) => skillId))

  test('an armor decoration gives one level of one skill', () => {
    expect(
      listOfType('armor').filter(({ skills }) => skills.length !== 1 || skills[0].level !== 1),
    ).toEqual([])
  })

  test('an armor skill is on no other decoration', () => {
    const armorSkillIds = listSkillIds('armor')
    const allSkillIds = [...armorSkillIds, ...new Set(listSkillIds('weapon'))]
    expect(new Set(allSkillIds).size).toBe(allSkillIds.length)
  })

  test('only Critical Boost changes the critical multiplier', () => {
    const modifiers = listModifiers().filter(({ levels }) =>
      levels.some((effect) => effect.criticalMultiplier),
    )
    expect(modifiers.map(({ id }) => id)).toEqual(['critical-boost'])
  })

  test('no skill gets weaker at a higher level', () => {
    const fields = ['attack', 'attackMultiplier', 'affinity', 'criticalMultiplier']
    const weakening = listModifiers().filter(({ levels }) =>
      levels
        .slice(1)
        .some((effect, index) =>
          fields.some((field) => (effect[field] ?? 0) < (levels[index][field] ?? 0)),
        ),
    )
    expect(weakening).toEqual([])
  })

  test('no decoration skill extends another decoration skill', () => {
    const skillIds = new Set([...listSkillIds('weapon'), ...listSkillIds('armor')])
    const onDecorations = listModifiers().filter(({ skillId }) => skillIds.has(skillId))
    const linked = onDecorations.filter((modifier) =>
      onDecorations.some(
        (other) => other.id === modifier.requiresModifierId && other.skillId !== modifier.skillId,
      ),
    )
    expect(linked).toEqual([])
  })
})
