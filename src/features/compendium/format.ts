import { SPECIES_LABELS, type Species } from '../../../core/catalog'

export { formatCount, formatSigned, formatSkillLevels, getDisplayedElement } from '../builds/format'

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ')
}

/** Creating the first `Intl.NumberFormat` loads locale data, which takes several frames. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',')
}

export function formatSpecies(species: Species | null): string {
  return species ? SPECIES_LABELS[species] : 'Unclassified'
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}
