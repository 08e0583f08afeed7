import {
  computeTotals,
  EMPTY_LOADOUT,
  equipWeapon,
  isLoadout,
  updateArtianRolls,
} from '../../../../core/builds'
import {
  findSkillByName,
  listDecorations,
  getTalisman,
  listWeaponsOfType,
} from '../../../../core/catalog'
import { useInventoryStore } from '../../inventory/inventory-store'
import { createGearFields, createLoadout, createSearchRequest } from '../search-request'
import { runSearches, useRelaxationsStore, useSetsStore, useStillFitsStore } from '../search-stores'

Object.assign(globalThis, { requestIdleCallback: setImmediate })

function createSkillLevels(levels) {
  return Object.entries(levels).map(([name, level]) => ({
    skillId: findSkillByName(name).id,
    level,
  }))
}

function createRequest(levels, { inventory = {}, bonuses = [], keptLoadout = EMPTY_LOADOUT } = {}) {
  return createSearchRequest(
    { skills: createSkillLevels(levels), bonuses, minFreeSlots: 0, weaponType: 'hammer' },
    createGearFields({ ...useInventoryStore.getInitialState(), ...inventory }),
    keptLoadout,
  )
}

async function findLoadouts(request, extraSkill = null) {
  await runSearches(request, extraSkill)
  return useSetsStore.getState().items.map((set) => createLoadout(set, request))
}

function getLevels(loadout) {
  return Object.fromEntries(
    computeTotals(loadout).skills.map(({ skill, level }) => [skill.name, level]),
  )
}

test('every set becomes a valid loadout for which the editor shows the same figures', async () => {
  const talisman = {
    craftedId: null,
    skills: createSkillLevels({ 'Attack Boost': 5, Agitator: 3 }),
    sockets: [
      { type: 'armor', size: 3 },
      { type: 'weapon', size: 1 },
    ],
  }
  const levels = { 'Attack Boost': 5, 'Speed Sharpening': 1, Agitator: 5, Burst: 5 }
  const loadouts = await findLoadouts(
    createRequest(levels, { inventory: { appraisedTalismans: [talisman], isTranscended: true } }),
  )

  expect(loadouts[0].decorations).toContainEqual(
    expect.objectContaining({ pieceIndex: 6, slot: 1 }),
  )
  loadouts.forEach((loadout, index) => {
    const { equipmentDefense: defense, freeSockets } = computeTotals(loadout)
    const freeSlotSize = freeSockets.reduce((sum, { size }) => sum + size, 0)
    expect(isLoadout(loadout)).toBe(true)
    expect(getLevels(loadout)).toMatchObject(levels)
    expect(useSetsStore.getState().items[index]).toMatchObject({ defense, freeSlotSize })
  })
})

test('low rank only leaves out high-rank and appraised talismans', () => {
  const appraised = { craftedId: null, skills: createSkillLevels({ Burst: 1 }), sockets: [] }
  const inventory = { isLowRankOnly: true, appraisedTalismans: [appraised] }
  const { ownedTalismans } = createRequest({}, { inventory })
  expect(new Set(ownedTalismans.map(({ craftedId }) => getTalisman(craftedId).rank))).toEqual(
    new Set(['low']),
  )
})

test('low rank only leaves out high-rank decorations, even those that are owned', () => {
  const highRankIds = listDecorations()
    .filter(({ rank }) => rank === 'high')
    .map(({ id }) => id)
  const inventory = { isLowRankOnly: true, decorationCounts: { [highRankIds[0]]: 3 } }
  expect(createRequest({}, { inventory }).decorationLimits).toEqual(
    Object.fromEntries(highRankIds.map((id) => [id, 0])),
  )
})

test('a kept Gogma Artian keeps its rolls and counts as one piece of its bonus', async () => {
  const bonus = findSkillByName("Doshaguma's Might")
  const weapon = listWeaponsOfType('lance').find(({ artian }) => artian?.gogmaFocus === 'element')
  const keptLoadout = updateArtianRolls(equipWeapon(EMPTY_LOADOUT, weapon), {
    element: 'ice',
    setBonusId: bonus.id,
  })
  const [loadout] = await findLoadouts(
    createRequest(
      { Agitator: 5 },
      { keptLoadout, bonuses: [{ skillId: bonus.id, pieceCount: 4 }] },
    ),
  )

  expect(loadout).toMatchObject({ weaponId: weapon.id, artian: keptLoadout.artian })
  expect(computeTotals(loadout).bonuses[0]).toMatchObject({ skill: bonus, pieceCount: 4 })
})

test('an extra skill narrows the sets and leaves what still fits unchanged', async () => {
  const request = createRequest({ Agitator: 5 })
  await findLoadouts(request)
  const additions = useStillFitsStore.getState().items
  const loadouts = await findLoadouts(request, createSkillLevels({ Flayer: 5 })[0])

  expect(loadouts.map((loadout) => getLevels(loadout).Flayer)).toEqual(Array(20).fill(5))
  expect(useStillFitsStore.getState().items).toBe(additions)
})

test('a query without a solution has relaxations and nothing that still fits', async () => {
  await findLoadouts(createRequest({ Agitator: 5 }))
  await findLoadouts(createRequest({ Agitator: 6 }))
  expect(useStillFitsStore.getState().items).toEqual([])
  expect(useRelaxationsStore.getState().items).toMatchObject([{ from: 6, to: 5 }])
})
