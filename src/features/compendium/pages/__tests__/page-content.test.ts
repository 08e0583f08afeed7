import { findSkillByName, listEntries } from '../../../../../core/catalog'
import { buildPage } from '..'
import { describeSkillLevels } from '../skill-levels'

const buildNamedPage = (kind, name) =>
  buildPage(listEntries(kind).find(({ record }) => record.name === name))
const buildView = (page, viewLabel) =>
  page.tabs
    .flatMap(({ views }) => views)
    .find(({ label }) => label === viewLabel)
    .buildBlocks()
const listRows = (page, viewLabel) => buildView(page, viewLabel).flatMap(({ row }) => row ?? [])

describe('a monster page', () => {
  const page = buildNamedPage('monster', 'Rey Dau')
  const { rows: hitzoneRows } = buildView(page, 'Combat').find(({ type }) => type === 'hitzones')

  test('leads with what to bring and where to aim', () => {
    expect(page.tiles).toMatchObject([
      { value: 'Ice', caption: 'or Water' },
      { value: 'Head', caption: 'then Wings' },
    ])
  })

  test('does not aim at a temporary part', () => {
    expect(buildNamedPage('monster', 'Uth Duna').tiles[1].value).toBe('Forelegs')
  })

  test('merges left and right parts and orders them head to tail', () => {
    expect(hitzoneRows.map(({ part }) => part)).toEqual(['Head', 'Torso', 'Wings', 'Legs', 'Tail'])
  })

  test('marks a raw hitzone as weak from 45', () => {
    expect(hitzoneRows[4].cells.slice(0, 2)).toMatchObject([
      { value: 45, heat: 'weak' },
      { value: 40, heat: 'none' },
    ])
  })

  test('names the trap that fails', () => {
    const ratings = buildView(page, 'Combat').flatMap(({ type, rows }) =>
      type === 'ratings' ? rows.flat() : [],
    )
    expect(ratings.filter(({ label }) => label.endsWith('trap')).map(({ value }) => value)).toEqual(
      ['Works', 'Immune', 'Works'],
    )
  })
})

describe('a weapon page', () => {
  const page = buildNamedPage('weapon', 'Buster Sword III')

  test('draws its own line, with a side branch indented', () => {
    expect(
      listRows(page, 'This line').map(({ title, treeNode }) => '>'.repeat(treeNode.lane) + title),
    ).toEqual([
      'Hope Blade I',
      'Hope Blade II',
      'Buster Sword I',
      'Buster Sword II',
      'Buster Sword III',
      '>Jin Dhavaar I',
      '>Precipice Metallam',
      'Ravager Blade',
    ])
  })

  test('totals the materials of every earlier step', () => {
    const sumAmounts = (rows) => rows.reduce((sum, { value }) => sum + Number(value.slice(1)), 0)
    const stepRows = [
      'Hope Blade II',
      'Buster Sword I',
      'Buster Sword II',
      'Buster Sword III',
    ].flatMap((name) => listRows(buildNamedPage('weapon', name), 'This upgrade'))
    expect(sumAmounts(listRows(page, 'From scratch'))).toBe(sumAmounts(stepRows))
  })

  test('shows element as the game does', () => {
    expect(buildNamedPage('weapon', 'Precipice Metallam').tiles[2]).toMatchObject({
      label: 'Ice',
      value: '600',
    })
  })

  test('does not show an Artian’s unknown element as zero', () => {
    expect(buildNamedPage('weapon', 'Varianza').tiles[2].value).toBe('Varies')
  })

  test('lists a horn’s songs in its own notes', () => {
    const songs = listRows(buildNamedPage('weapon', 'Hope Horn I'), 'Stats').filter(
      ({ notes }) => notes,
    )
    expect(new Set(songs.flatMap(({ notes }) => notes)).size).toBe(3)
  })
})

test.each([
  ['Agitator', 'bow', 5, '+20 attack, +15% affinity'],
  ['Weakness Exploit', 'bow', 5, '+30% affinity, another +20% affinity when hitting a wound'],
  ['Burst', 'great-sword', 1, '+10 attack, +80 element'],
  ['Burst', 'heavy-bowgun', 1, '+6 attack'],
  ['Heroics', 'bow', 1, 'Defense +50'],
  ['Focus', 'bow', 3, 'Charge time −15%'],
])('%s on a %s at level %i reads "%s"', (name, weaponType, level, expectedText) => {
  expect(describeSkillLevels(findSkillByName(name), weaponType)[level - 1]).toBe(expectedText)
})

test('no two levels of a skill read the same', () => {
  const ambiguous = listEntries('skill').filter(
    ({ record }) => new Set(describeSkillLevels(record, 'great-sword')).size < record.maxLevel,
  )
  expect(ambiguous).toEqual([])
})

test('a material lists its best chance first', () => {
  const chances = listRows(buildNamedPage('material', 'Wyvern Gem'), 'Where to get it').map(
    ({ value }) => parseInt(value),
  )
  expect(chances[0]).toBeGreaterThan(chances.at(-1))
  expect(chances).toEqual([...chances].sort((a, b) => b - a))
})

test('a quest with no recorded party size says so', () => {
  const entry = listEntries('quest').find(({ record }) => record.maxPlayers === null)
  expect(buildPage(entry).tiles[1].value).toBe('Unlisted')
})

test('a solo quest offers no party', () => {
  const entry = listEntries('quest').find(({ record }) => record.maxPlayers === 1)
  expect(buildPage(entry).action).toBeUndefined()
})
