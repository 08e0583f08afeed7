import type { Talisman } from '../../../core/builds'
import { searchCatalog } from '../../../core/catalog/search'

/**
 * Keeps the talismans with a skill that matches `query`: best match first, then highest level.
 * Commas separate skills that must all be present.
 */
export function filterTalismansBySkill(
  talismans: readonly Talisman[],
  query: string,
): readonly Talisman[] {
  const terms = query.split(',').filter((term) => term.trim() !== '')
  return terms.reduceRight(filterByTerm, talismans)
}

function filterByTerm(talismans: readonly Talisman[], term: string): readonly Talisman[] {
  const ranksBySkillId = new Map(
    searchCatalog(term, { kinds: ['skill'] }).map(({ id }, rank) => [id, rank]),
  )
  const matches = talismans.flatMap((talisman) =>
    talisman.skills.flatMap(({ skillId, level }) => {
      const rank = ranksBySkillId.get(skillId)
      return rank === undefined ? [] : { talisman, rank, level }
    }),
  )
  matches.sort((a, b) => a.rank - b.rank || b.level - a.level)
  return [...new Set(matches.map((match) => match.talisman))]
}
