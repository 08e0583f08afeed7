import { getCheckInReward } from '../check-in'
import { COSMETIC_ITEMS, COSMETIC_SLOTS, isCosmeticId, listUnlockedItems } from '../cosmetics'

const listItems = (slot) => COSMETIC_ITEMS.filter((item) => item.slot === slot)
const getLowestPrice = (items) => Math.min(...items.flatMap((item) => item.price ?? []))

test.each([
  ['theme', 8],
  ['effect', 6],
  ['halo', 8],
  ['banner', 8],
])('the %s slot has at least %i items', (slot, minCount) => {
  expect(listItems(slot).length).toBeGreaterThanOrEqual(minCount)
})

test('ids are unique across slots', () => {
  expect(new Set(COSMETIC_ITEMS.map((item) => item.id)).size).toBe(COSMETIC_ITEMS.length)
})

test('prices start at 50 marks', () => {
  expect(getLowestPrice(COSMETIC_ITEMS)).toBe(50)
})

test.each(COSMETIC_SLOTS)('a first week of check-ins pays for a %s', (slot) => {
  const weekTotal = [1, 2, 3, 4, 5, 6, 7].reduce(
    (sum, day) => sum + getCheckInReward(day).currency,
    0,
  )
  expect(getLowestPrice(listItems(slot))).toBeLessThanOrEqual(weekTotal)
})

test('gaining several levels unlocks each milestone passed, in order', () => {
  expect(listUnlockedItems('level', 2, 5).map((item) => item.id)).toEqual([
    'whetstone-sparks',
    'ruins-of-wyveria',
  ])
})

test.each([null, 'snowfall', 'from-a-later-release', 'constructor'])(
  '%p is not a halo id',
  (itemId) => {
    expect(isCosmeticId('halo', itemId)).toBe(false)
  },
)
