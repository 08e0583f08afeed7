import { SPECIES_LABELS, type Species } from '../../../core/catalog'

export function formatSpecies(species: Species | null): string {
  return species ? SPECIES_LABELS[species] : 'Unclassified'
}
