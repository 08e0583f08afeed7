import * as catalog from '..'

const {
  listEntries,
  listArmor,
  listArmorSets,
  listDecorations,
  listMonsters,
  listQuests,
  listSkills,
  listTalismans,
  listWeapons,
} = catalog

const listEquipment = () => [
  ...listWeapons(),
  ...listArmor(),
  ...listDecorations(),
  ...listTalismans(),
]
const listRewards = () =>
  listMonsters().flatMap(({ id }) =>
    catalog.getMonsterDetails(id).rewardTables.flatMap(({ rewards }) => rewards),
  )
const isInRange = (value, min, max) => Number.isInteger(value) && value >= min && value <= max

/** Fails with the offending records, and also if there was nothing to check. */
function expectEvery(records, isValid) {
  expect(records.length).toBeGreaterThan(0)
  expect(records.filter((record) => !isValid(record))).toEqual([])
}

test.each([
  ['weapon', 1188],
  ['armor', 714],
  ['armor-set', 183],
  ['decoration', 361],
  ['talisman', 183],
  ['skill', 179],
  ['monster', 34],
  ['small-monster', 19],
  ['quest', 220],
  ['material', 450],
])('holds every %s record (%i)', (kind, expectedCount) => {
  expect(listEntries(kind)).toHaveLength(expectedCount)
})

describe('ids', () => {
  const entries = catalog.CATALOG_KINDS.flatMap(listEntries)

  test('are unique across all kinds', () => {
    expect(new Set(entries.map(({ record }) => record.id)).size).toBe(entries.length)
  })

  test('each resolve to their own record', () => {
    expectEvery(entries, ({ record }) => catalog.getEntry(record.id).record === record)
  })

  test.each(['weapon-0', 'constructor', ''])('find returns undefined for %j', (id) => {
    expect(catalog.findEntry(id)).toBeUndefined()
  })

  test('get names the missing id', () => {
    expect(() => catalog.getWeapon('weapon-99999')).toThrow('no weapon with id "weapon-99999"')
  })
})

describe('references', () => {
  test('equipment grants ordinary skills within their caps', () => {
    expectEvery(
      listEquipment().flatMap(({ skills }) => skills),
      ({ skillId, level }) => {
        const skill = catalog.getSkill(skillId)
        return skill.tiers.length === 0 && isInRange(level, 1, skill.maxLevel)
      },
    )
  })

  test('armor bonuses are set bonuses or group skills with one tier per level', () => {
    expectEvery(
      listArmor().flatMap(({ bonusIds }) => bonusIds.map(catalog.getSkill)),
      ({ kind, tiers, maxLevel }) => ['set', 'group'].includes(kind) && tiers.length === maxLevel,
    )
  })

  test('every skill is granted by some equipment', () => {
    const grantedIds = new Set(
      listEquipment().flatMap(({ skills, bonusIds = [] }) => [
        ...skills.map(({ skillId }) => skillId),
        ...bonusIds,
      ]),
    )
    expectEvery(listSkills(), ({ id }) => grantedIds.has(id))
  })

  test('sets and their pieces name each other', () => {
    expect(
      listArmorSets().flatMap(({ id, armorIds }) => armorIds.map((armorId) => [id, armorId])),
    ).toEqual(listArmor().map(({ setId, id }) => [setId, id]))
  })

  test('a weapon upgrades from a weapon of its own type', () => {
    expectEvery(
      listWeapons().filter(({ parentId }) => parentId),
      ({ type, parentId }) => catalog.getWeapon(parentId).type === type,
    )
  })

  test('the materials are exactly those that recipes use or monsters drop', () => {
    const uses = [...catalog.listRecipes().flatMap(({ materials }) => materials), ...listRewards()]
    expect([...new Set(uses.map(({ materialId }) => materialId))].sort()).toEqual(
      catalog
        .listMaterials()
        .map(({ id }) => id)
        .sort(),
    )
  })

  test('every recipe makes a weapon, an armor piece or a talisman', () => {
    expectEvery(catalog.listRecipes(), ({ id }) =>
      catalog.findEntry(id, ['weapon', 'armor', 'talisman']),
    )
  })

  test('quest targets are monsters of the stated size', () => {
    expectEvery(
      listQuests().flatMap(({ targets }) => targets),
      ({ monsterId, isLarge }) =>
        catalog.getEntry(monsterId).kind === (isLarge ? 'monster' : 'small-monster'),
    )
  })

  test('every large monster has a quest and an armor set', () => {
    expectEvery(
      listMonsters(),
      ({ id }) =>
        catalog.listQuestsOfMonster(id).length > 0 && catalog.listArmorSetsOfMonster(id).length > 0,
    )
  })

  test('a large monster’s armor is made from its drops, except for one with no high-rank hunt', () => {
    const usesOwnDrops = ({ armorIds, monsterId }) =>
      armorIds
        .flatMap((id) => catalog.findRecipe(id).materials)
        .flatMap(({ materialId }) => catalog.listDropsOfMaterial(materialId))
        .some((drop) => drop.monsterId === monsterId)
    const exceptions = listArmorSets().filter(
      (set) => catalog.findMonster(set.monsterId) && !usesOwnDrops(set),
    )
    expect(exceptions.map(({ name }) => name)).toEqual(['Guardian Arkveld α', 'Guardian Arkveld β'])
  })

  test('the field guide covers every large monster and names real skills', () => {
    expectEvery(
      listMonsters().flatMap(({ id }) => catalog.findFieldGuide(id).threats),
      ({ skillName }) => skillName === null || catalog.findSkillByName(skillName),
    )
  })

  test('every skill has exactly one description', () => {
    expect(Object.keys(catalog.getSkillDescriptions()).sort()).toEqual(
      listSkills()
        .map(({ name }) => name)
        .sort(),
    )
  })

  test('the translations of each skill include its English name', () => {
    const namesById = new Map(
      catalog.listSkillTranslations().map(({ skillId, names }) => [skillId, names]),
    )
    expectEvery(listSkills(), ({ id, name }) => namesById.get(id).includes(name))
  })
})

describe('ranges', () => {
  test('rarity is 1 to 8, and high rank starts at 5', () => {
    expectEvery(
      listEquipment(),
      ({ rarity, rank }) => isInRange(rarity, 1, 8) && rank === (rarity >= 5 ? 'high' : 'low'),
    )
  })

  test('a piece has at most three sockets of size 1 to 3, largest first', () => {
    const socketLists = [
      ...listWeapons().map(({ sockets }) => sockets),
      ...listArmor().flatMap((armor) => [armor.sockets, armor.transcendedSockets]),
    ]
    expectEvery(
      socketLists,
      (sizes) =>
        sizes.length <= 3 &&
        sizes.every((size, index) => isInRange(size, 1, sizes[index - 1] ?? 3)),
    )
  })

  test('weapons hold true attack and true element values', () => {
    expectEvery(
      listWeapons(),
      ({ attack, affinity, element }) =>
        isInRange(attack, 50, 300) &&
        isInRange(affinity, -100, 100) &&
        isInRange(element?.value ?? 1, 1, 100),
    )
  })

  test('hitzones are whole percentages', () => {
    expectEvery(
      listMonsters().flatMap(({ id }) => catalog.getMonsterDetails(id).hitzones),
      ({ values }) => Object.values(values).every((value) => isInRange(value, 0, 100)),
    )
  })

  test('quests have 1 to 10 stars, and high rank starts at 4', () => {
    expectEvery(
      listQuests(),
      ({ stars, rank }) => isInRange(stars, 1, 10) && rank === (stars >= 4 ? 'high' : 'low'),
    )
  })
})
