import {
  formatQuestTargets,
  getArmor,
  getEntry,
  getSkillDescriptions,
  GOGMA_FOCUS_LABELS,
  LOCALE_LABELS,
  QUEST_GOAL_LABELS,
  QUEST_KIND_LABELS,
  WEAPON_TYPE_LABELS,
  type ArmorSet,
  type CatalogEntry,
} from '../../../core/catalog'
import {
  formatCount,
  formatSigned,
  formatSkillLevels,
  formatSpecies,
  joinParts,
  getDisplayedElement,
} from './format'
import type { RowModel } from './model'

export function sumSetDefense(set: ArmorSet, stage: 'base' | 'max' | 'transcended'): number {
  return set.armorIds.reduce((sum, id) => sum + getArmor(id).defense[stage], 0)
}

function describeEntry({ kind, record }: CatalogEntry): Partial<RowModel> {
  switch (kind) {
    case 'monster':
      return {
        subtitle: joinParts(formatSpecies(record.species), LOCALE_LABELS[record.homeLocaleId]),
        weaknesses: record.weakElements,
      }
    case 'small-monster':
      return { subtitle: joinParts('Small monster', formatSpecies(record.species)) }
    case 'skill':
      return { subtitle: getSkillDescriptions()[record.name]?.summary }
    case 'armor-set':
      return {
        subtitle: joinParts(
          `Rarity ${record.rarity}`,
          formatCount(record.armorIds.length, 'piece'),
          `${sumSetDefense(record, 'max')}\u00a0defense`,
        ),
      }
    case 'armor':
      return {
        subtitle: formatSkillLevels(record.skills) || 'No skills',
        value: `${record.defense.max} def`,
        sockets: { type: 'armor', sizes: record.sockets },
      }
    case 'weapon': {
      const focus = record.artian?.gogmaFocus
      return {
        subtitle: joinParts(
          focus ? GOGMA_FOCUS_LABELS[focus] : WEAPON_TYPE_LABELS[record.type],
          record.affinity !== 0 && `${formatSigned(record.affinity)}%`,
        ),
        value: String(record.attack),
        element: record.element
          ? { kind: record.element.kind, value: getDisplayedElement(record.element.value) }
          : undefined,
        sockets: { type: 'weapon', sizes: record.sockets },
      }
    }
    case 'decoration':
      return {
        subtitle: formatSkillLevels(record.skills),
        sockets: { type: record.socketType, sizes: [record.size] },
      }
    case 'talisman':
      return { subtitle: formatSkillLevels(record.skills) }
    case 'material':
      return { subtitle: `Rarity ${record.rarity} material` }
    case 'quest': {
      const objective =
        formatQuestTargets(record) || (record.goal && QUEST_GOAL_LABELS[record.goal])
      return {
        subtitle: joinParts(
          objective,
          QUEST_KIND_LABELS[record.kind],
          `HR\u00a0${record.minHunterRank}`,
        ),
        value: `${record.stars}★`,
      }
    }
  }
}

/** The standard row of an entry, which opens its page. */
export function buildEntryRow(entry: CatalogEntry): RowModel {
  return {
    title: entry.record.name,
    picture: entry,
    link: { entryId: entry.record.id },
    ...describeEntry(entry),
  }
}

export function buildRow({ id }: { id: string }): RowModel {
  return buildEntryRow(getEntry(id))
}

/** Rows for a family of entries. The row of `currentId` is marked instead of linked. */
export function buildSiblingRows(
  siblings: readonly { id: string }[],
  currentId: string,
): RowModel[] {
  return siblings.map((sibling) =>
    sibling.id === currentId
      ? { ...buildRow(sibling), link: undefined, isCurrent: true }
      : buildRow(sibling),
  )
}
