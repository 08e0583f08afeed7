const XP_SCALE = 100

interface LevelProgress {
  level: number
  /** The total XP at which the next level starts. */
  nextLevelXp: number
  /** The completed share of the current level, from 0 up to but excluding 1. */
  fraction: number
}

export function getLevel(xp: number): number {
  return Math.floor(Math.sqrt(xp / XP_SCALE)) + 1
}

export function getLevelStartXp(level: number): number {
  return (level - 1) ** 2 * XP_SCALE
}

export function getLevelProgress(xp: number): LevelProgress {
  const level = getLevel(xp)
  const startXp = getLevelStartXp(level)
  const nextLevelXp = getLevelStartXp(level + 1)
  return { level, nextLevelXp, fraction: (xp - startXp) / (nextLevelXp - startXp) }
}
