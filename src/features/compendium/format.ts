import { getSkill, SPECIES_LABELS, type SkillLevel, type Species } from '../../../core/catalog'

/** The game displays ten times the true element or status value. */
const ELEMENT_DISPLAY_FACTOR = 10

export function toDisplayedElement(trueValue: number): number {
  return trueValue * ELEMENT_DISPLAY_FACTOR
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ')
}

export function formatSigned(value: number): string {
  return value > 0 ? `+${value}` : String(value).replace('-', '−')
}

/** Avoids `toLocaleString`, whose first call loads locale data and delays the page that makes it. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',')
}

export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`
}

export function formatSkills(skills: readonly SkillLevel[]): string {
  return skills.map(({ skillId, level }) => `${getSkill(skillId).name}\u00a0${level}`).join(', ')
}

export function formatSpecies(species: Species | null): string {
  return species ? SPECIES_LABELS[species] : 'Unclassified'
}
