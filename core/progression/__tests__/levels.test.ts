import fc from 'fast-check'

import { getLevel, getLevelProgress, getLevelStartXp } from '../levels'

test.each([
  [0, 1],
  [99, 1],
  [100, 2],
  [399, 2],
  [400, 3],
  [8100, 10],
])('%i XP is level %i', (xp, level) => {
  expect(getLevel(xp)).toBe(level)
})

test('progress is measured from the start of the current level', () => {
  expect(getLevelProgress(250)).toEqual({ level: 2, nextLevelXp: 400, fraction: 0.5 })
})

test('any XP lies between the start of its level and the start of the next', () => {
  fc.assert(
    fc.property(fc.nat(), (xp) => {
      const { level, nextLevelXp } = getLevelProgress(xp)
      expect(getLevelStartXp(level)).toBeLessThanOrEqual(xp)
      expect(nextLevelXp).toBeGreaterThan(xp)
    }),
    { seed: 1 },
  )
})
