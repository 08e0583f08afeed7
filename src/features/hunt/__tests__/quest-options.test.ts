import { formatQuestTargets, listMonsters } from '../../../../core/catalog'
import { listQuestOptions, suggestQuest } from '../quest-options'

describe('listQuestOptions', () => {
  it('finds quests by monster, with those above the rank last', () => {
    const quests = listQuestOptions('rey dau', 30)
    const lockedFlags = quests.map(({ minHunterRank }) => minHunterRank > 30)

    expect(quests.filter((quest) => !formatQuestTargets(quest).includes('Rey Dau'))).toEqual([])
    expect([...new Set(lockedFlags)]).toEqual([false, true])
    expect(lockedFlags).toEqual([...lockedFlags].sort())
  })

  it('leaves out one-player quests', () => {
    expect(new Set(listQuestOptions('', null).map(({ maxPlayers }) => maxPlayers))).toEqual(
      new Set([2, 4, null]),
    )
  })
})

describe('suggestQuest', () => {
  it('has a quest for every large monster', () => {
    expect(listMonsters().filter(({ id }) => !suggestQuest(id, 1))).toEqual([])
  })

  it('follows the rank of the hunter', () => {
    expect([8, 50].map((hunterRank) => suggestQuest('rey-dau', hunterRank).rank)).toEqual([
      'low',
      'high',
    ])
  })
})

test('a monster search lists its own hunts before multi-monster quests', () => {
  const names = listQuestOptions('arkveld', 100).map(({ name }) => name)

  expect(names.filter((name) => ['Proof of a Hero', 'The Chains of Life'].includes(name))).toEqual([
    'The Chains of Life',
    'Proof of a Hero',
  ])
})
