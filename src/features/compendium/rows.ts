import {
  formatQuestTargets,
  getArmor,
  getEntry,
  getSkill,
  getSkillDescriptions,
  GOGMA_FOCUS_LABELS,
  LOCALE_LABELS,
  QUEST_GOAL_LABELS,
  QUEST_KIND_LABELS,
  WEAPON_TYPE_LABELS,
  type ArmorSet,
  type CatalogEntry,
} from '../../../core/catalog'
import { sumBy } from '../../../core/common/collections'
import { formatSkillLevels, getDisplayedElement } from '../formatting/equipment'
import { formatSigned } from '../formatting/numbers'
import { joinParts } from '../formatting/text'
import { buildSection } from './blocks'
import { formatSpecies } from './format'
import type { Block, RowModel } from './model'

export function sumSetDefense(set: ArmorSet): number {
  return sumBy(set.armorIds, (id) => getArmor(id).defense.max)
}

function describeSet({ rarity, armorIds }: ArmorSet): string {
  const [firstIds = [], ...otherIds] = armorIds.map((id) => getArmor(id).bonusIds)
  const sharedBonuses = firstIds
    .filter((id) => otherIds.every((ids) => ids.includes(id)))
    .map(getSkill)
  const bonus = sharedBonuses.find(({ kind }) => kind === 'set') ?? sharedBonuses[0]
  return joinParts(`Rarity ${rarity} set`, bonus?.name)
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
      return { subtitle: describeSet(record), value: `${sumSetDefense(record)} def` }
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
          record.affinity !== 0 && `${formatSigned(record.affinity)}%\u00a0affinity`,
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

/** The row of `currentId` is marked instead of linked. */
export function buildSiblingRow(sibling: { id: string }, currentId: string): RowModel {
  const row = buildRow(sibling)
  return sibling.id === currentId ? { ...row, link: undefined, isCurrent: true } : row
}

/** A titled card of a family of entries, or nothing if `currentId` is its only member. */
export function buildSiblingSection(
  title: string,
  family: readonly { id: string }[],
  currentId: string,
): Block[] {
  return buildSection(
    title,
    family.length > 1 ? family.map((sibling) => buildSiblingRow(sibling, currentId)) : [],
  )
}
