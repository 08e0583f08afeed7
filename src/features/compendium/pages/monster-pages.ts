import {
  ELEMENT_LABELS,
  getMonsterDetails,
  listArmorSetsOfMonster,
  listQuestsOfMonster,
  listWeaponsOfMonster,
  LOCALE_LABELS,
  MONSTER_VARIANT_LABELS,
  RANK_LABELS,
  type Encounter,
  type LocaleId,
  type Hitzone,
  type Monster,
  type MonsterDetails,
  type RewardTable,
  type SmallMonster,
} from '../../../../core/catalog'
import { groupBy } from '../../../../core/common/collections'
import { formatCount, formatInteger } from '../../formatting/numbers'
import { buildNote, buildSection, createLocaleLink, createTab } from '../blocks'
import { formatSpecies } from '../format'
import type { Block, PageModel, PageTab, RowModel, Tile } from '../model'
import { buildRow } from '../rows'
import { formatRewardSource } from './drops'
import { mergeHitzones, rankTargets } from './hitzones'
import { buildCombatBlocks } from './monster-combat'

const MAX_BUTTON_NAME_LENGTH = 12
const EXTRACT_LABELS = { red: 'Red', white: 'White', orange: 'Orange', green: 'Green' }

function buildTiles({ weakElements }: Monster, hitzones: Hitzone[]): Tile[] {
  const [element, ...otherElements] = weakElements
  const [target, nextTarget] = rankTargets(hitzones)
  const alternatives = otherElements.map((other) => ELEMENT_LABELS[other]).join(', ')
  return [
    {
      label: 'Bring',
      value: element ? ELEMENT_LABELS[element] : 'Raw',
      mark: element,
      caption: alternatives ? `or ${alternatives}` : undefined,
    },
    {
      label: 'Aim for',
      value: target?.part ?? 'Not recorded',
      mark: 'aim',
      caption: nextTarget && `then ${nextTarget.part}`,
    },
  ]
}

function buildRewardSection(table: RewardTable): Block[] {
  const rows = table.rewards.map(({ materialId, amount, chance }) => {
    const row = buildRow({ id: materialId })
    return {
      ...row,
      title: amount > 1 ? `${row.title} ×${amount}` : row.title,
      subtitle: undefined,
      value: `${chance}%`,
    }
  })
  return buildSection(
    formatRewardSource(table),
    rows,
    table.source === 'target' ? 'Per reward, on an ordinary hunt' : undefined,
  )
}

function createRewardsTab({ rewardTables }: MonsterDetails): PageTab {
  const tablesByRank = groupBy(rewardTables, ({ rank }) => [rank])
  const views = (['high', 'low'] as const).flatMap((rank) => {
    const tables = tablesByRank.get(rank)
    return tables
      ? [{ label: RANK_LABELS[rank], buildBlocks: () => tables.flatMap(buildRewardSection) }]
      : []
  })
  return { label: 'Rewards', views }
}

function buildGear(monsterId: string): Block[] {
  const weapons = listWeaponsOfMonster(monsterId)
  return [
    ...buildSection('Armor', listArmorSetsOfMonster(monsterId).map(buildRow)),
    ...buildSection('Weapons', weapons.map(buildRow), formatCount(weapons.length, 'weapon')),
  ]
}

function buildEncounterRow({ variant, stars, minHunterRank, fieldLocaleIds }: Encounter): RowModel {
  return {
    title: `${MONSTER_VARIANT_LABELS[variant]} ${stars}★`,
    subtitle: fieldLocaleIds.map((id) => LOCALE_LABELS[id]).join(', ') || 'Named quests only',
    value: `HR ${minHunterRank}`,
  }
}

function buildQuestSection(monsterId: string): Block[] {
  const quests = listQuestsOfMonster(monsterId)
  if (quests.length === 0) return [buildNote('No named quest targets this monster.')]
  return buildSection('Quests', quests.map(buildRow), formatCount(quests.length, 'quest'))
}

export function buildLocaleRow(localeId: LocaleId): RowModel {
  return {
    title: LOCALE_LABELS[localeId],
    localeId,
    link: createLocaleLink(localeId),
  }
}

function buildProfile(
  monster: Monster,
  { size, baseHealth }: MonsterDetails,
  hitzones: Hitzone[],
): Block[] {
  const formatLength = (centimeters: number): string => `${centimeters.toFixed(2)} cm`
  const extractRows = Object.entries(EXTRACT_LABELS).flatMap(([extract, title]) => {
    const parts = rankTargets(hitzones).filter(({ kinsectExtract }) => kinsectExtract === extract)
    return parts.length > 0 ? [{ title, subtitle: parts.map(({ part }) => part).join(', ') }] : []
  })
  return [
    ...buildSection(
      'Crown sizes',
      [
        { title: 'Gold crown', value: `≥ ${formatLength(size.goldCrown)}` },
        { title: 'Silver crown', value: `≥ ${formatLength(size.silverCrown)}` },
        { title: 'Mini crown', value: `≤ ${formatLength(size.miniCrown)}` },
      ],
      `Usually ${formatLength(size.base)}`,
    ),
    ...buildSection('Found in', monster.localeIds.map(buildLocaleRow)),
    ...buildSection('Kinsect extracts', extractRows),
    ...buildSection('Health', [
      {
        title: 'Base health',
        subtitle: 'Before the quest scales it',
        value: formatInteger(baseHealth),
      },
    ]),
  ]
}

export function buildMonsterPage(monster: Monster): PageModel {
  const details = getMonsterDetails(monster.id)
  const hitzones = mergeHitzones(details.hitzones)
  return {
    title: 'Monster',
    hero: {
      entry: { kind: 'monster', record: monster },
      eyebrow: formatSpecies(monster.species),
      badge: `HR ${Math.min(...monster.encounters.map(({ minHunterRank }) => minHunterRank))}+`,
      caption: LOCALE_LABELS[monster.homeLocaleId],
      localeId: monster.homeLocaleId,
    },
    tiles: buildTiles(monster, hitzones),
    tabs: [
      createTab('Combat', () => buildCombatBlocks(monster, details, hitzones)),
      createRewardsTab(details),
      createTab('Gear', () => buildGear(monster.id)),
      createTab('Quests', () => [
        ...buildSection('Variants', monster.encounters.map(buildEncounterRow), 'Opens at'),
        ...buildQuestSection(monster.id),
      ]),
      createTab('Profile', () => buildProfile(monster, details, hitzones)),
    ],
    action: {
      type: 'find-party',
      label:
        monster.name.length > MAX_BUTTON_NAME_LENGTH
          ? 'Find a party'
          : `Find a party for ${monster.name}`,
      target: { monsterId: monster.id },
    },
  }
}

export function buildSmallMonsterPage(monster: SmallMonster): PageModel {
  return {
    title: 'Small monster',
    hero: {
      entry: { kind: 'small-monster', record: monster },
      eyebrow: formatSpecies(monster.species),
      localeId: monster.localeIds[0],
    },
    tiles: [],
    tabs: [
      createTab('Details', () => [
        ...buildSection('Found in', monster.localeIds.map(buildLocaleRow)),
        ...buildGear(monster.id),
        ...buildQuestSection(monster.id),
      ]),
    ],
  }
}
