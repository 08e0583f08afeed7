import {
  LOCALE_LABELS,
  QUEST_KIND_LABELS,
  SKILL_KIND_LABELS,
  SPECIES_LABELS,
  WEAPON_TYPE_LABELS,
} from '../labels'
import { formatQuestTarget } from '../quest-targets'
import {
  findMonster,
  getArmorSet,
  getSkill,
  listArmor,
  listArmorSets,
  listDecorations,
  listMaterials,
  listMonsters,
  listQuests,
  listSkills,
  listSmallMonsters,
  listTalismans,
  listWeapons,
} from '../tables'
import type { CatalogKind, CatalogRecord, Equipment, SmallMonster } from '../types'
import { ARMOR_PART_SYNONYMS, NICKNAMES, WEAPON_TYPE_SHORTHAND } from './shorthand'

interface SearchDocument {
  record: CatalogRecord
  /** A query equal to an alias ranks as an exact match. Aliases are keywords too. */
  aliases?: string[]
  /** Phrases that describe the record; they match, but below its name. */
  keywords: (string | null | undefined)[]
  /** The monster that the record is named after. */
  monsterId?: string | null
}

/** As a keyword, lets a typo be corrected in a name that was typed without spaces ("reydua"). */
function joinWords(name: string): string {
  return name.replace(/[ -]/g, '')
}

function describeSkill(skillId: string): string {
  const { name, tiers } = getSkill(skillId)
  return `${name} ${tiers[0]?.name.replace(/ I$/, '') ?? ''} ${NICKNAMES[name]?.join(' ') ?? ''}`
}

function describeSkills({ skills }: Equipment): string[] {
  return skills.map(({ skillId }) => describeSkill(skillId))
}

function findMonsterName(monsterId: string | null): string | undefined {
  return monsterId ? findMonster(monsterId)?.name : undefined
}

function describeHabitat({ species, localeIds }: SmallMonster): (string | null)[] {
  return [species && SPECIES_LABELS[species], ...localeIds.map((id) => LOCALE_LABELS[id])]
}

export const DOCUMENT_BUILDERS: Record<CatalogKind, () => SearchDocument[]> = {
  monster: () =>
    listMonsters().map((record) => ({
      record,
      aliases: NICKNAMES[record.name],
      keywords: [
        joinWords(record.name),
        'large monsters',
        ...describeHabitat(record),
        ...record.encounters.map(({ variant }) =>
          variant === 'normal' ? null : variant.replace('arch', 'at arch'),
        ),
      ],
    })),
  skill: () =>
    listSkills().map((record) => ({
      record,
      aliases: [
        ...(NICKNAMES[record.name] ?? []),
        ...record.tiers.flatMap(({ name }) => [name, name.replace(/ (I+|\(.+\))$/, '')]),
      ],
      keywords: [joinWords(record.name), SKILL_KIND_LABELS[record.kind]],
    })),
  'small-monster': () =>
    listSmallMonsters().map((record) => ({
      record,
      keywords: ['small monsters', ...describeHabitat(record)],
    })),
  'armor-set': () =>
    listArmorSets().map((record) => ({
      record,
      keywords: ['armor armour set', findMonsterName(record.monsterId)],
      monsterId: record.monsterId,
    })),
  weapon: () =>
    listWeapons().map((record) => ({
      record,
      aliases: [WEAPON_TYPE_LABELS[record.type], ...WEAPON_TYPE_SHORTHAND[record.type]],
      keywords: [
        'weapons',
        record.element?.kind,
        findMonsterName(record.monsterId) ?? record.treeName,
        record.artian &&
          (record.artian.gogmaFocus ? `gogma artian ${record.artian.gogmaFocus}` : 'artian'),
        ...describeSkills(record),
      ],
      monsterId: record.monsterId,
    })),
  decoration: () =>
    listDecorations().map((record) => ({
      record,
      keywords: ['decorations decos', ...describeSkills(record)],
    })),
  talisman: () =>
    listTalismans().map((record) => ({
      record,
      keywords: ['talismans', ...describeSkills(record)],
    })),
  armor: () =>
    listArmor().map((record) => {
      const { family, monsterId } = getArmorSet(record.setId)
      return {
        record,
        keywords: [
          'armor armour',
          ARMOR_PART_SYNONYMS[record.part],
          family,
          findMonsterName(monsterId),
          ...describeSkills(record),
          ...record.bonusIds.map(describeSkill),
        ],
        monsterId,
      }
    }),
  material: () =>
    listMaterials().map((record) => ({
      record,
      keywords: ['materials', record.name.startsWith('G. ') ? 'guardian' : null],
    })),
  quest: () =>
    listQuests().map((record) => ({
      record,
      keywords: [
        'quests',
        QUEST_KIND_LABELS[record.kind],
        `${record.stars} stars`,
        LOCALE_LABELS[record.localeId],
        ...record.targets.map((target) => formatQuestTarget(target).replace('Arch', 'AT Arch')),
      ],
      monsterId: record.targets[0]?.monsterId,
    })),
}
