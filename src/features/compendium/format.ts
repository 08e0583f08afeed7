import { SPECIES_LABELS, type Species } from '../../../core/catalog'

export { formatCount, formatSigned, formatSkillLevels, getDisplayedElement } from '../builds/format'

/** On Hermes, `toLocaleString` builds a platform formatter at every call. */
const integerFormat = new Intl.NumberFormat('en-US')

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ')
}

export function formatInteger(value: number): string {
  return integerFormat.format(value)
}

export function formatSpecies(species: Species | null): string {
  return species ? SPECIES_LABELS[species] : 'Unclassified'
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}
