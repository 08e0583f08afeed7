import { getCheckInReward, getCheckInState } from '../check-in'

describe('getCheckInState', () => {
  test.each([
    ['never', null, '2027-03-01T12:00:00Z', { status: 'first', streak: 1 }],
    ['today', '2027-03-01', '2027-03-01T23:59:59.999Z', { status: 'done', streak: 3 }],
    [
      'yesterday, across a month',
      '2027-02-28',
      '2027-03-01T00:00:00Z',
      { status: 'due', streak: 4 },
    ],
    [
      'yesterday, across a year',
      '2026-12-31',
      '2027-01-01T23:59:59.999Z',
      { status: 'due', streak: 4 },
    ],
    ['before a leap day', '2028-02-28', '2028-03-01T00:00:00Z', { status: 'lapsed', streak: 1 }],
    [
      'after this clock’s today',
      '2027-03-02',
      '2027-03-01T23:59:59Z',
      { status: 'done', streak: 3 },
    ],
  ])('when the last check-in was %s', (_case, lastCheckIn, now, expected) => {
    expect(getCheckInState({ streak: 3, lastCheckIn }, Date.parse(now))).toEqual(expected)
  })
})

describe('getCheckInReward', () => {
  test.each([
    [1, 10],
    [4, 40],
    [7, 70],
    [8, 70],
    [365, 70],
  ])('a streak of %i pays 50 XP and %i marks', (streak, currency) => {
    expect(getCheckInReward(streak)).toEqual({ xp: 50, currency })
  })
})
