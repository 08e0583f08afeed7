import {
  findFieldGuide,
  formatQuestTarget,
  LOCALE_LABELS,
  QUEST_GOAL_LABELS,
  QUEST_KIND_LABELS,
  RANK_LABELS,
  type Quest,
} from '../../../../core/catalog'
import { isGroupQuest } from '../../../../core/hunts/quests'
import { joinParts } from '../../formatting/text'
import { buildNote, buildSection, createTab } from '../blocks'
import type { Block, PageModel, Tile } from '../model'
import { buildRow } from '../rows'
import { buildThreatSection } from './monster-combat'
import { buildLocaleRow } from './monster-pages'

function buildPartyTile({ maxPlayers }: Quest): Tile {
  if (maxPlayers === null) return { label: 'Party', value: 'Unlisted', caption: 'Usually 1–4' }
  return { label: 'Party', value: maxPlayers === 1 ? 'Solo' : `1–${maxPlayers}` }
}

function buildDetails(quest: Quest): Block[] {
  const goal = quest.goal ? QUEST_GOAL_LABELS[quest.goal] : undefined
  const targetRows = quest.targets.map((target) => {
    const name = formatQuestTarget(target)
    return {
      ...buildRow({ id: target.monsterId }),
      title: target.count > 1 ? `${name} ×${target.count}` : name,
      subtitle: goal,
    }
  })
  const fallbackRow = {
    title: goal ?? 'Not recorded',
    subtitle: 'The quest board in the game has the details.',
  }
  return [
    ...(quest.isInGameFiles
      ? []
      : [buildNote('Players list this quest, but the current game may not offer it.')]),
    ...buildSection(
      'Objective',
      targetRows.length > 0 ? targetRows : [fallbackRow],
      quest.timeLimitMinutes ? `${quest.timeLimitMinutes} minutes` : undefined,
    ),
    ...buildSection('Locale', [buildLocaleRow(quest.localeId)]),
    ...buildThreatSection(
      quest.targets.flatMap(({ monsterId }) => findFieldGuide(monsterId)?.threats ?? []),
    ),
    ...(quest.kind === 'event'
      ? [buildNote('Event quests come and go. Check the schedule in the game.')]
      : []),
  ]
}

export function buildQuestPage(quest: Quest): PageModel {
  return {
    title: 'Quest',
    hero: {
      entry: { kind: 'quest', record: quest },
      eyebrow: joinParts(QUEST_KIND_LABELS[quest.kind], RANK_LABELS[quest.rank]),
      badge: `${quest.stars}★`,
      caption: LOCALE_LABELS[quest.localeId],
      localeId: quest.localeId,
    },
    tiles: [{ label: 'Needs', value: `HR ${quest.minHunterRank}` }, buildPartyTile(quest)],
    tabs: [createTab('Details', () => buildDetails(quest))],
    action: isGroupQuest(quest)
      ? { type: 'find-party', label: 'Find a party', target: { questId: quest.id } }
      : undefined,
  }
}
