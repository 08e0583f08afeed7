import { ELEMENTS, MONSTER_EFFECTS, REWARD_SOURCES, STATUSES } from '../../../core/catalog/enums'
import type {
  Element,
  Hitzone,
  MonsterDetails,
  Rank,
  RewardSource,
  RewardTable,
} from '../../../core/catalog/types'
import { createRecord, groupBy } from '../../../core/common/collections'
import { compareNames, toSlug, toStatusKey } from '../conversions'
import { requireValue, type Source } from '../source'

interface SourceSusceptibility {
  element?: string
  status?: string
  effect?: string
}

interface SourceReward {
  rank: Rank
  kind: string
  part?: string
  item_id: number
  amount: number
  chance: number
}

export interface SourceMonster {
  name: string
  species: string
  base_health: number
  size: Record<'base' | 'mini' | 'silver' | 'gold', number>
  locations: number[]
  weaknesses: (SourceSusceptibility & { level: number; conditional: boolean })[]
  resistances: SourceSusceptibility[]
  rewards: SourceReward[]
  parts: {
    part: string
    kinsect_essence: Hitzone['kinsectExtract']
    multipliers: Record<'slash' | 'blunt' | 'pierce' | Element, number>
  }[]
}

type PartNames = Map<string, string | undefined>

const REWARD_SOURCE_BY_KIND: Record<string, RewardSource> = {
  'target-reward': 'target',
  carve: 'carve',
  'carve-severed': 'severed-carve',
  'broken-part': 'broken-part',
  'broken-fragment': 'broken-fragment',
  'wound-destroyed': 'wound',
  'tempered-wound-destroyed': 'tempered-wound',
  'carve-rotten': 'rotten-carve',
  'carve-rotten-severed': 'rotten-severed-carve',
  'carve-crystallized': 'crystallized-carve',
}

export function readLargeMonsters(source: Source): SourceMonster[] {
  return source.read<SourceMonster[]>('mhdb/LargeMonsters.json').sort(compareNames)
}

/** Returns null if `monster` is immune to `key`; throws if the source says nothing, so unknown never becomes zero. */
function findWeakness(
  monster: SourceMonster,
  key: string,
): SourceMonster['weaknesses'][number] | null {
  const hasKey = ({ status, effect }: SourceSusceptibility): boolean =>
    (status ? toStatusKey(status) : effect) === key
  if (monster.resistances.some(hasKey)) return null
  return requireValue(monster.weaknesses.find(hasKey), `${key} rating for ${monster.name}`)
}

function convertHitzones(monster: SourceMonster, partNames: PartNames): Hitzone[] {
  const toPercent = (fraction: number): number => Math.round(fraction * 100)
  return monster.parts.flatMap(({ part, multipliers, kinsect_essence: kinsectExtract }) => {
    const name = partNames.get(part)
    // The game's field guide also leaves out the zones that have no name.
    if (!name) return []
    return {
      // A "-hide" key is a second state of a part, and has the same display name.
      part: part.endsWith('-hide') ? `${name} (Alternate)` : name,
      values: {
        sever: toPercent(multipliers.slash),
        blunt: toPercent(multipliers.blunt),
        shot: toPercent(multipliers.pierce),
        ...createRecord(ELEMENTS, (element) => toPercent(multipliers[element])),
      },
      kinsectExtract,
    }
  })
}

/** The source merges four high-rank target tables into one of 400%; the ordinary hunt's table replaces it. */
function replaceMergedTargetRewards(source: Source, monster: SourceMonster): SourceReward[] {
  const { monsters } = source.read<{
    monsters: { monster: string; rewards: Omit<SourceReward, 'rank' | 'kind'>[] }[]
  }>('target-rewards.json')
  const replacement = monsters.find((row) => row.monster === monster.name)
  if (!replacement) return monster.rewards
  const table = { rank: 'high', kind: 'target-reward' } as const
  return [
    ...monster.rewards.filter(({ rank, kind }) => rank !== table.rank || kind !== table.kind),
    ...replacement.rewards.map((reward) => ({ ...reward, ...table })),
  ]
}

function convertRewardTables(
  source: Source,
  monster: SourceMonster,
  partNames: PartNames,
): RewardTable[] {
  const rows = replaceMergedTargetRewards(source, monster)
  const tables = groupBy(rows, ({ rank, kind, part }) => [`${rank}/${kind}/${part}`])
  return [...tables.values()]
    .map((tableRows) => {
      const [{ rank, kind, part }] = tableRows
      // Parts that share a key each repeat the same guaranteed reward.
      const distinctRows = tableRows.filter(
        (row, index) =>
          row.chance < 100 ||
          tableRows.findIndex((other) => other.item_id === row.item_id) === index,
      )
      return {
        rank,
        source: requireValue(REWARD_SOURCE_BY_KIND[kind], `reward source for ${kind}`),
        part: (part && partNames.get(part)) ?? null,
        rewards: distinctRows
          .map(({ item_id: key, amount, chance }) => ({
            materialId: source.ids.resolve('material', key),
            amount,
            chance,
          }))
          .sort((a, b) => b.chance - a.chance),
      }
    })
    .sort((a, b) => REWARD_SOURCES.indexOf(a.source) - REWARD_SOURCES.indexOf(b.source))
}

export function convertMonsterDetails(source: Source): MonsterDetails[] {
  const partNames: PartNames = new Map(
    source
      .read<{ part: string; name?: string }[]>('mhdb/PartNames.json')
      .map(({ part, name }) => [part, name]),
  )
  const roundLength = (centimeters: number): number => Math.round(centimeters * 100) / 100
  return readLargeMonsters(source).map((monster) => ({
    id: toSlug(monster.name),
    baseHealth: monster.base_health,
    size: {
      base: roundLength(monster.size.base),
      miniCrown: roundLength(monster.size.mini),
      silverCrown: roundLength(monster.size.silver),
      goldCrown: roundLength(monster.size.gold),
    },
    statusLevels: createRecord(STATUSES, (status) => findWeakness(monster, status)?.level ?? 0),
    effects: createRecord(MONSTER_EFFECTS, (effect) => {
      const weakness = findWeakness(monster, effect === 'sonic' ? 'noise' : effect)
      if (!weakness) return 'immune'
      return weakness.conditional ? 'conditional' : 'effective'
    }),
    hitzones: convertHitzones(monster, partNames),
    rewardTables: convertRewardTables(source, monster, partNames),
  }))
}
