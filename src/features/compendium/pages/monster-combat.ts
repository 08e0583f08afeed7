import {
  ELEMENT_LABELS,
  findFieldGuide,
  findSkillByName,
  getDamageRules,
  MONSTER_EFFECT_LABELS,
  MONSTER_EFFECTS,
  STATUSES,
  TRAPS,
  type FieldGuide,
  type Hitzone,
  type Monster,
  type MonsterDetails,
  type Threat,
} from '../../../../core/catalog'
import { joinParts } from '../../formatting/text'
import { buildNote, buildRowBlocks, buildSection } from '../blocks'
import type { Block, Rating, RowModel } from '../model'
import { buildRow } from '../rows'
import { buildHitzoneRow } from './hitzones'

const MAX_STATUS_LEVEL = 3

const EFFECT_RATINGS = {
  effective: { value: 'Works', effect: 'good' },
  conditional: { value: 'At times', effect: 'neutral' },
  immune: { value: 'Immune', effect: 'bad' },
} as const

function rateStatus(level: number): Pick<Rating, 'value' | 'effect'> {
  if (level === 0) return EFFECT_RATINGS.immune
  return {
    value: '★'.repeat(level).padEnd(MAX_STATUS_LEVEL, '☆'),
    effect: level > 1 ? 'good' : 'neutral',
  }
}

function buildStatusSection({ statusLevels, effects }: MonsterDetails): Block[] {
  const rows = [
    STATUSES.map((status) => ({
      label: ELEMENT_LABELS[status],
      mark: status,
      ...rateStatus(statusLevels[status]),
    })),
    MONSTER_EFFECTS.map((effect) => ({
      label: MONSTER_EFFECT_LABELS[effect],
      mark: effect,
      ...EFFECT_RATINGS[effects[effect]],
    })),
  ]
  return [
    { type: 'heading', title: 'Statuses', detail: 'More stars work better' },
    { type: 'ratings', rows },
  ]
}

function buildThreatRow({ name, skillName, itemName }: Threat): RowModel {
  const skill = skillName ? findSkillByName(skillName) : undefined
  return {
    ...(skill && buildRow(skill)),
    title: name,
    subtitle: joinParts(skillName, itemName) || 'No skill or item is known to help',
  }
}

/** Lists each threat once, even if several monsters pose it. */
export function buildThreatSection(threats: readonly Threat[]): Block[] {
  const threatsByName = new Map(threats.map((threat) => [threat.name, threat]))
  return buildSection(
    'Watch out for',
    Array.from(threatsByName.values(), buildThreatRow),
    'And what helps',
  )
}

function buildFieldGuideSections({ trapImmunities, isCapturable, threats }: FieldGuide): Block[] {
  const traps = TRAPS.map((trap) => ({
    label: trap,
    ...EFFECT_RATINGS[trapImmunities.includes(trap) ? 'immune' : 'effective'],
  }))
  return [
    {
      type: 'heading',
      title: 'Traps',
      detail: isCapturable ? 'Can be captured' : 'Can’t be captured',
    },
    { type: 'ratings', rows: [traps] },
    ...buildThreatSection(threats),
  ]
}

export function buildCombatBlocks(
  monster: Monster,
  details: MonsterDetails,
  hitzones: Hitzone[],
): Block[] {
  const fieldGuide = findFieldGuide(monster.id)
  return [
    {
      type: 'heading',
      title: 'Hitzones',
      detail: `${getDamageRules().weakPointHitzone} or more is a weak point`,
    },
    { type: 'hitzones', rows: hitzones.map(buildHitzoneRow) },
    ...buildRowBlocks([
      {
        title: 'Weapons that hit its weakness',
        subtitle: `${monster.weakElements.map((element) => ELEMENT_LABELS[element]).join(' or ')}, strongest first`,
        link: {
          listing: { category: 'weapons', filters: { strongAgainst: monster.id }, sort: 'attack' },
        },
      },
    ]),
    ...buildStatusSection(details),
    ...(fieldGuide
      ? buildFieldGuideSections(fieldGuide)
      : [buildNote('Traps and special attacks aren’t recorded for this monster.')]),
  ]
}
