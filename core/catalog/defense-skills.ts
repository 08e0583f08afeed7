import { ELEMENTS, type Element } from './enums'

interface DefenseEffect {
  /** Applies to the equipment's defense, before any flat bonus. */
  defensePercent?: number
  defense?: number
  resistance?: number
}

interface DefenseSkill {
  /** The elements that `resistance` is added to. */
  elements: readonly Element[]
  /** `levels[0]` is level 1. */
  levels: readonly DefenseEffect[]
}

const RESISTANCE_LEVELS = [{ resistance: 6 }, { resistance: 12 }, { resistance: 20, defense: 10 }]

/** The skills that always raise defense or resistances, by English name. The figures are mhdb's. */
export const DEFENSE_SKILLS: Readonly<Record<string, DefenseSkill>> = {
  'Defense Boost': {
    elements: ELEMENTS,
    levels: [
      { defense: 5 },
      { defense: 10 },
      { defensePercent: 5, defense: 10 },
      { defensePercent: 5, defense: 20, resistance: 3 },
      { defensePercent: 8, defense: 20, resistance: 3 },
      { defensePercent: 8, defense: 35, resistance: 5 },
      { defensePercent: 10, defense: 35, resistance: 5 },
    ],
  },
  'Fire Resistance': { elements: ['fire'], levels: RESISTANCE_LEVELS },
  'Water Resistance': { elements: ['water'], levels: RESISTANCE_LEVELS },
  'Thunder Resistance': { elements: ['thunder'], levels: RESISTANCE_LEVELS },
  'Ice Resistance': { elements: ['ice'], levels: RESISTANCE_LEVELS },
  'Dragon Resistance': { elements: ['dragon'], levels: RESISTANCE_LEVELS },
}
