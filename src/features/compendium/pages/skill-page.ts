import {
  findFieldGuide,
  getArtianRules,
  getSkillDescriptions,
  listArmorWithSkill,
  listDecorationsWithSkill,
  listMonsters,
  listTalismansWithSkill,
  listWeaponsWithSkill,
  SKILL_CATEGORY_LABELS,
  SKILL_KIND_LABELS,
  WEAPON_TYPE_LABELS,
  WEAPON_TYPES,
  type Equipment,
  type Skill,
  type WeaponType,
} from '../../../../core/catalog'
import { groupBy } from '../../../../core/common/collections'
import { formatCount } from '../../formatting/numbers'
import { buildNote, buildSection, createTab } from '../blocks'
import type { Block, PageModel, PageTab, RowModel } from '../model'
import { buildRow } from '../rows'
import { describeSkillLevels, listSkillModifiers } from './skill-levels'

function buildCounteredMonsterRows(skill: Skill): RowModel[] {
  return listMonsters().flatMap((monster) => {
    const threat = findFieldGuide(monster.id)?.threats.find(
      ({ skillName }) => skillName === skill.name,
    )
    return threat ? [{ ...buildRow(monster), subtitle: threat.name, weaknesses: undefined }] : []
  })
}

function buildLevels(skill: Skill, weaponType: WeaponType): Block[] {
  const rows = describeSkillLevels(skill, weaponType).map((title, index) => {
    const tier = skill.tiers[index]
    return {
      title,
      subtitle: tier ? `${tier.pieceCount} pieces · ${tier.name}` : `Level ${index + 1}`,
      pips: { level: index + 1, maxLevel: skill.maxLevel },
    }
  })
  const { gogmaSetBonusIds, gogmaGroupSkillIds } = getArtianRules()
  const isRollable = [...gogmaSetBonusIds, ...gogmaGroupSkillIds].includes(skill.id)
  return [
    ...buildSection('What it does', rows),
    ...(isRollable
      ? [buildNote('A Gogma Artian weapon can roll this, and then counts as one piece.')]
      : []),
    ...buildSection('Useful against', buildCounteredMonsterRows(skill)),
  ]
}

function createLevelsTab(skill: Skill): PageTab {
  const dependsOnWeapon = listSkillModifiers(skill).some(({ weaponTypes }) => weaponTypes)
  const weaponTypes = dependsOnWeapon ? WEAPON_TYPES : WEAPON_TYPES.slice(0, 1)
  return {
    label: 'Levels',
    views: weaponTypes.map((type) => ({
      label: WEAPON_TYPE_LABELS[type],
      buildBlocks: () => buildLevels(skill, type),
    })),
  }
}

/** One section per granted level, highest first, with the rarest equipment at the top of each. */
function buildSources(skill: Skill, sources: readonly Equipment[], noun: string): Block[] {
  const getLevel = ({ skills }: Equipment): number =>
    skills.find(({ skillId }) => skillId === skill.id)?.level ?? 0
  const sortedSources = [...sources].sort(
    (a, b) => getLevel(b) - getLevel(a) || b.rarity - a.rarity,
  )
  return [...groupBy(sortedSources, (source) => [getLevel(source)])].flatMap(([level, group]) =>
    buildSection(
      level > 0 ? `Gives ${formatCount(level, 'level')}` : 'Counts as one piece',
      group.map(buildRow),
      formatCount(group.length, noun),
    ),
  )
}

export function buildSkillPage(skill: Skill): PageModel {
  const sourceLists = [
    { label: 'Armor', noun: 'piece', sources: listArmorWithSkill(skill.id) },
    { label: 'Weapons', noun: 'weapon', sources: listWeaponsWithSkill(skill.id) },
    { label: 'Decorations', noun: 'decoration', sources: listDecorationsWithSkill(skill.id) },
    { label: 'Talismans', noun: 'talisman', sources: listTalismansWithSkill(skill.id) },
  ]
  const isBonus = skill.tiers.length > 0
  return {
    title: 'Skill',
    hero: {
      entry: { kind: 'skill', record: skill },
      eyebrow: SKILL_KIND_LABELS[skill.kind],
      badge: isBonus
        ? `${skill.tiers.map(({ pieceCount }) => pieceCount).join(' or ')} pieces`
        : formatCount(skill.maxLevel, 'level'),
      caption: isBonus ? undefined : SKILL_CATEGORY_LABELS[skill.category],
    },
    summary: getSkillDescriptions()[skill.name]?.summary,
    tiles: [],
    tabs: [
      createLevelsTab(skill),
      ...sourceLists
        .filter(({ sources }) => sources.length > 0)
        .map(({ label, noun, sources }) =>
          createTab(label, () => buildSources(skill, sources, noun)),
        ),
    ],
    action: { type: 'optimize', label: 'Find sets with this', skillId: skill.id },
  }
}
