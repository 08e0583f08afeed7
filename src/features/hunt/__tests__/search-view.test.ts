import { describeWidening, formatSearchScope, formatUsualWait } from '../search/search-view'

describe('search wording', () => {
  it.each([
    [900, 'a few seconds'],
    [19_000, 'about 20 s'],
    [58_000, 'about 1 min'],
    [170_000, 'about 3 min'],
  ])('rounds a usual wait of %i ms to %s', (waitMs, expected) => {
    expect(formatUsualWait(waitMs)).toBe(`Usual wait here: ${expected}`)
  })

  it('narrows the ranks to those that the quest admits', () => {
    expect(formatSearchScope({ questId: 'quest-99', region: 'EU', hunterRank: 30 })).toBe(
      'EU · HR 21–99',
    )
  })

  it('names every change of a widening', () => {
    const current = { questId: 'quest-99', region: 'EU', crossplay: false }
    const criteria = { questId: null, region: 'JP', crossplay: true }

    expect(describeWidening(current, { criteria, hunterCount: 2 })).toEqual({
      message: '2 hunters are waiting for other quests in Japan with crossplay on',
      actionLabel: 'Search any quest in Japan with crossplay',
    })
  })
})
