import fc from 'fast-check'

import { listQuests } from '../../catalog'
import { DAY_MS } from '../../common/time'
import { getBandIndex, getDailyHunt, rollQuest } from '..'

describe('getBandIndex', () => {
  it('changes band at ranks 9, 21, 41 and 100', () => {
    expect([1, 8, 9, 20, 21, 40, 41, 99, 100, 999].map(getBandIndex)).toEqual([
      0, 0, 1, 1, 2, 2, 3, 3, 4, 4,
    ])
  })
})

describe('rollQuest', () => {
  it('draws a playable large-monster quest for every rank and party size', () => {
    const fractions = fc
      .sample(fc.integer({ min: 0, max: 999 }), { seed: 1, numRuns: 8 })
      .map((value) => value / 1000)
    for (let lowestRank = 1; lowestRank <= 101; lowestRank++) {
      for (const partySize of [1, 2, 3, 4]) {
        const ineligibleQuests = fractions
          .map((fraction) => rollQuest({ lowestRank, partySize }, () => fraction))
          .filter(
            (quest) =>
              !quest.isInGameFiles ||
              quest.minHunterRank > lowestRank ||
              quest.maxPlayers < partySize ||
              !quest.targets.some(({ isLarge }) => isLarge),
          )
        expect(ineligibleQuests).toEqual([])
      }
    }
  })

  it('gives a high-rank hunter no low-rank quest', () => {
    expect(rollQuest({ lowestRank: 9, partySize: 4 }, () => 0).rank).toBe('high')
  })

  it('does not draw the previous quest again', () => {
    const options = { lowestRank: 50, partySize: 4 }
    const previousQuestId = rollQuest(options, () => 0).id

    expect(rollQuest({ ...options, previousQuestId }, () => 0).id).not.toBe(previousQuestId)
  })

  it('repeats the only quest of a rank 1 hunter', () => {
    const quest = rollQuest({ lowestRank: 1, partySize: 1 })

    expect(rollQuest({ lowestRank: 1, partySize: 1, previousQuestId: quest.id })).toBe(quest)
  })
})

describe('getDailyHunt', () => {
  const midnight = Date.UTC(2027, 0, 8)

  it('changes at UTC midnight and at no other time', () => {
    expect(getDailyHunt(midnight + DAY_MS - 1)).toBe(getDailyHunt(midnight))
    expect(getDailyHunt(midnight - 1)).not.toBe(getDailyHunt(midnight))
  })

  it('visits every four-player optional hunt up to HR 41 before it repeats one', () => {
    const expectedIds = listQuests()
      .filter(
        ({ kind, maxPlayers, minHunterRank }) =>
          kind === 'optional' && maxPlayers === 4 && minHunterRank <= 41,
      )
      .filter(({ targets }) => targets.some(({ isLarge }) => isLarge))
      .map(({ id }) => id)

    const dailyIds = expectedIds.map((_, dayIndex) => getDailyHunt(midnight + dayIndex * DAY_MS).id)

    expect(dailyIds.sort()).toEqual(expectedIds.sort())
  })
})
