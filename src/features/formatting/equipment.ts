import { findSkill, type SkillLevel } from '../../../core/catalog'
import { joinParts } from './text'

const ELEMENT_DISPLAY_FACTOR = 10

/** Converts a true element or status value to the figure that the game shows. */
export function getDisplayedElement(trueValue: number): number {
  return Math.round(trueValue * ELEMENT_DISPLAY_FACTOR)
}

/** A no-break space keeps each level on the line of its skill. */
export function formatSkillLevels(skills: readonly SkillLevel[]): string {
  return joinParts(
    ...skills.map(({ skillId, level }) => {
      const skill = findSkill(skillId)
      return skill && `${skill.name}\u00a0${level}`
    }),
  )
}

/** "Critical Jewel III [3]" becomes "Critical III", for use beside a mark that shows the size. */
export function shortenDecorationName(name: string): string {
  return name.replace(/ (Jewel|Jwl)\b| \[\d\]$/g, '')
}
