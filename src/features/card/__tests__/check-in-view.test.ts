import { getCheckInView } from '../check-in-view'

const NOW_MS = Date.parse('2027-01-08T18:48:00Z')
const getView = (streak, lastCheckIn) => getCheckInView({ streak, lastCheckIn }, NOW_MS)
const listDays = ({ week }, status) =>
  week.filter((day) => day.status === status).map(({ day }) => day)

test('a live streak offers its next day', () => {
  const view = getView(3, '2027-01-07')
  expect(view).toMatchObject({ streakText: '3 days', reward: { xp: 50, currency: 40 } })
  expect(listDays(view, 'collected')).toEqual([1, 2, 3])
  expect(listDays(view, 'due')).toEqual([4])
})

test('nothing is due after today’s check-in', () => {
  const view = getView(1, '2027-01-08')
  expect(view).toMatchObject({ isDone: true, streakText: '1 day' })
  expect(listDays(view, 'due')).toEqual([])
})

test('a lapsed streak is shown as lapsed and restarts the week', () => {
  const view = getView(12, '2027-01-06')
  expect(view).toMatchObject({
    streakLabel: '12-day streak',
    streakText: 'Lapsed',
    isStreakActive: false,
  })
  expect(listDays(view, 'due')).toEqual([1])
})

test('a streak longer than a week stays on day 7', () => {
  expect(listDays(getView(30, '2027-01-07'), 'due')).toEqual([7])
})

test.each([
  ['00:00:00', 'Next in 24 h'],
  ['18:48:00', 'Next in 5 h 12 min'],
  ['23:59:59', 'Next in 1 min'],
])('at %s UTC the countdown reads "%s"', (time, expected) => {
  const view = getCheckInView(
    { streak: 1, lastCheckIn: '2027-01-08' },
    Date.parse(`2027-01-08T${time}Z`),
  )
  expect(view.nextCheckInText).toBe(expected)
})
