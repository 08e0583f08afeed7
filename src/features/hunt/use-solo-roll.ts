import { useState } from 'react'

import type { Quest } from '../../../core/catalog'
import { rollQuest } from '../../../core/hunts'
import { useSessionStore } from '../account/session-store'
import { updateHuntPreferences, useHuntPreferences } from './preferences'

/** The rank that opens every hunt but the endgame's. */
const DEFAULT_RANK = 41
const MAX_EARLIER_ROLLS = 4

interface SoloRoll {
  initialRank: number
  quest: Quest
  earlierQuests: Quest[]
  rollAgain: (hunterRank: number) => void
}

export function useSoloRoll(): SoloRoll {
  const [initialRank] = useState(
    () =>
      useSessionStore.getState().account?.hunterRank ??
      useHuntPreferences.getState().soloRank ??
      DEFAULT_RANK,
  )
  const [quest, setQuest] = useState(() => rollQuest({ lowestRank: initialRank, partySize: 1 }))
  const [earlierQuests, setEarlierQuests] = useState<Quest[]>([])

  function rollAgain(hunterRank: number): void {
    const nextQuest = rollQuest({ lowestRank: hunterRank, partySize: 1, previousQuestId: quest.id })
    setQuest(nextQuest)
    setEarlierQuests(
      [quest, ...earlierQuests]
        .filter((earlier) => earlier !== nextQuest)
        .slice(0, MAX_EARLIER_ROLLS),
    )
    updateHuntPreferences({ soloRank: hunterRank })
  }

  return { initialRank, quest, earlierQuests, rollAgain }
}
