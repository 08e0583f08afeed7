import type {
  CatalogRecord,
  Quest,
  QuestGoal,
  QuestKind,
  QuestTarget,
  Rank,
} from '../../../core/catalog/types'
import { toLocaleId, toSlug, toVariant } from '../conversions'
import type { Source } from '../source'

interface SourceQuest {
  id: string
  name: string
  kind: QuestKind
  stars: number
  rank: Rank
  min_hr: number
  locale: string
  goal: QuestGoal | null
  targets: { monster: string; variant: string; form?: QuestTarget['form']; count: number }[]
  max_players: number | null
  minutes?: number
  in_game_files: boolean
}

export function convertQuests(source: Source, smallMonsters: CatalogRecord[]): Quest[] {
  const smallNames = new Set(smallMonsters.map(({ name }) => name))
  return source.read<{ quests: SourceQuest[] }>('quests.json').quests.map((quest) => ({
    id: source.ids.assign('quest', quest.id),
    name: quest.name,
    kind: quest.kind,
    stars: quest.stars,
    rank: quest.rank,
    minHunterRank: quest.min_hr,
    localeId: toLocaleId(quest.locale),
    goal: quest.goal,
    targets: quest.targets.map((target) => ({
      monsterId: toSlug(target.monster),
      isLarge: !smallNames.has(target.monster),
      variant: toVariant(target.monster, target.variant),
      form: target.form ?? null,
      count: target.count,
    })),
    maxPlayers: quest.max_players,
    timeLimitMinutes: quest.minutes ?? null,
    isInGameFiles: quest.in_game_files,
  }))
}
