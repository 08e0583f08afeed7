// Each test pins a fact that the source data states wrongly or ambiguously.
import * as catalog from '..'

const findNamed = (records, name) => records.find((record) => record.name === name)
const findArmorNamed = (name) => findNamed(catalog.listArmor(), name)
const findWeaponNamed = (name) => findNamed(catalog.listWeapons(), name)

describe('armor', () => {
  test.each([
    [4, 14, 14],
    [5, 38, 54],
    [6, 30, 42],
    [7, 20, 30],
    [8, 18, 26],
  ])('rarity %i gains %i defense, or %i transcended', (rarity, gain, transcendedGain) => {
    const gains = catalog
      .listArmor()
      .filter((armor) => armor.rarity === rarity)
      .map(({ defense }) => `${defense.max - defense.base}/${defense.transcended - defense.base}`)
    expect([...new Set(gains)]).toEqual([`${gain}/${transcendedGain}`])
  })

  test.each([
    ['Conga Mail α', [1, 1, 1]],
    ['Rathian Coil β', [3, 1, 1]],
    ['Guild Cross Boots α', [3, 3, 1]],
    ['Xu Wu Mail α', [1, 1]],
    ['Gore Coil α', [3, 1]],
  ])('%s transcends to sockets %j', (name, expectedSockets) => {
    expect(findArmorNamed(name).transcendedSockets).toEqual(expectedSockets)
  })

  test('the ten Gogmazios pieces, and no others, carry two set bonuses', () => {
    const pieces = catalog
      .listArmor()
      .filter(
        ({ bonusIds }) => bonusIds.filter((id) => catalog.getSkill(id).kind === 'set').length === 2,
      )
    expect(pieces.map(({ name }) => name.split(' ')[0])).toEqual(Array(10).fill('Gogmazios'))
  })

  test('only Akuma α must be worn whole', () => {
    expect(
      catalog
        .listArmor()
        .filter(({ isFullSetOnly }) => isFullSetOnly)
        .map(({ id }) => id),
    ).toEqual(findNamed(catalog.listArmorSets(), 'Akuma α').armorIds)
  })

  test('a set bonus has named tiers at 2 and 4 pieces', () => {
    expect(catalog.findSkillByName("Fulgur Anjanath's Will").tiers).toEqual([
      { pieceCount: 2, name: 'Second Wind I' },
      { pieceCount: 4, name: 'Second Wind II' },
    ])
  })
})

describe('weapons', () => {
  test('the three Gogma Artians of one name differ by focus', () => {
    const weapons = catalog.listWeapons().filter(({ name }) => name === 'Ostrak Oblivion')
    expect(
      weapons.map(({ artian, attack, affinity }) => [artian.gogmaFocus, attack, affinity]),
    ).toEqual([
      ['attack', 200, -10],
      ['affinity', 180, 15],
      ['element', 190, 0],
    ])
  })

  test('the 84 Artians have no recipe', () => {
    expect(
      catalog
        .listWeapons()
        .filter(({ artian }) => artian)
        .map(({ id }) => catalog.findRecipe(id)),
    ).toEqual(Array(84).fill(undefined))
  })

  test('Handicraft starts the next color when the top one is full', () => {
    expect(catalog.getSharpness(findWeaponNamed('Cheda Blade I'), 2)).toEqual([
      50, 70, 100, 70, 60, 20, 0,
    ])
  })

  test('Handicraft fills the top color before it starts the next', () => {
    const sharpness = { base: [50, 50, 20, 0, 0, 0, 0], max: [50, 50, 40, 30, 0, 0, 0] }
    expect(catalog.getSharpness({ sharpness }, 3)).toEqual([50, 50, 40, 10, 0, 0, 0])
  })

  test('Handicraft adds nothing to a full bar', () => {
    expect(catalog.getSharpness(findWeaponNamed('Shatterseal Drakesnest'), 5)).toEqual([
      10, 10, 10, 10, 10, 350, 0,
    ])
  })

  test('ranged weapons have no sharpness', () => {
    expect(catalog.getSharpness(findWeaponNamed('Hope Bow I'), 5)).toBeNull()
  })
})

describe('monsters', () => {
  const listVariants = (id) => [
    ...new Set(catalog.getMonster(id).encounters.map(({ variant }) => variant)),
  ]

  test.each([
    ['gogmazios', ['dragon', 'fire']],
    ['rey-dau', ['ice', 'water']],
    ['gore-magala', ['dragon', 'fire', 'thunder']],
  ])('%s is weak to the field guide’s elements', (id, expectedElements) => {
    expect([...catalog.getMonster(id).weakElements].sort()).toEqual(expectedElements)
  })

  test('the first weakness is the one with the best hitzones', () => {
    expect(catalog.getMonster('rathalos').weakElements).toEqual(['dragon', 'thunder'])
  })

  test('every reward table except part breaks sums to 100%', () => {
    const tables = catalog
      .listMonsters()
      .flatMap(({ id }) => catalog.getMonsterDetails(id).rewardTables)
      .filter(({ source }) => source !== 'broken-part')
    expect([
      ...new Set(tables.map(({ rewards }) => rewards.reduce((sum, { chance }) => sum + chance, 0))),
    ]).toEqual([100])
  })

  test('Gogmazios has no tempered form', () => {
    expect(listVariants('gogmazios')).toEqual(['normal'])
  })

  test('the harder Omega Planetes is Savage, not tempered', () => {
    expect(listVariants('omega-planetes')).toEqual(['normal', 'savage'])
  })

  test.each([
    ['A Covert Check', 'Nerscylla Clone'],
    ['Sovereign Brute', 'Tempered Alpha Doshaguma'],
    ['The Desert is Demanding', 'Talioth ×8'],
  ])('"%s" targets %s', (name, expectedTargets) => {
    expect(catalog.formatQuestTargets(findNamed(catalog.listQuests(), name))).toBe(expectedTargets)
  })
})
