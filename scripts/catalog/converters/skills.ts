import { SKILL_CATEGORIES, SKILL_KINDS } from '../../../core/catalog/enums'
import type { Skill, SkillTranslation } from '../../../core/catalog/types'
import { compareNames } from '../conversions'
import { parseEnum, type Source } from '../source'

interface SourceSkill {
  game_id: number
  name: string
  kind: string
  icon: string
  ranks: { level: number; name?: string; set_pieces_required?: number }[]
}

export function convertSkills(source: Source): Skill[] {
  return source
    .read<SourceSkill[]>('mhdb/Skill.json')
    .sort(compareNames)
    .map((skill) => ({
      id: source.ids.assign('skill', skill.game_id),
      name: skill.name,
      kind: parseEnum(SKILL_KINDS, skill.kind),
      category: parseEnum(SKILL_CATEGORIES, skill.icon === 'handicraft' ? 'sharpness' : skill.icon),
      maxLevel: Math.max(...skill.ranks.map((rank) => rank.level)),
      tiers: skill.ranks
        .sort((a, b) => a.level - b.level)
        .flatMap(({ name, set_pieces_required: pieceCount }) =>
          name && pieceCount ? [{ pieceCount, name }] : [],
        ),
    }))
}

export function convertSkillTranslations(source: Source): SkillTranslation[] {
  const { skills } = source.read<{ skills: { game_id: number; names: Record<string, string> }[] }>(
    'mhdb/skill-names.json',
  )
  return skills.map((skill) => ({
    skillId: source.ids.resolve('skill', skill.game_id),
    names: [...new Set(Object.values(skill.names))],
  }))
}
