import { yupResolver } from '@hookform/resolvers/yup'
import { useState } from 'react'
import { useForm, type Control } from 'react-hook-form'
import { object, type InferType } from 'yup'

import type { Quest } from '../../../core/catalog'
import { rankFieldSchema } from '../../../core/contract/rank-field'
import { rollQuest } from '../../../core/hunts'
import { useSessionStore } from '../account/session-store'
import { updateHuntPreferences, useHuntPreferencesStore } from './preferences'

/** The rank at which the story ends. */
const DEFAULT_RANK = 41
const MAX_EARLIER_ROLLS = 4

const formSchema = object({ hunterRank: rankFieldSchema })
type FormValues = InferType<typeof formSchema>

interface SoloRoll {
  control: Control<FormValues>
  quest: Quest
  earlierQuests: Quest[]
  rollAgain: () => void
}

function getInitialRank(): number {
  return (
    useSessionStore.getState().account?.hunterRank ??
    useHuntPreferencesStore.getState().soloRank ??
    DEFAULT_RANK
  )
}

export function useSoloRoll(): SoloRoll {
  const { control, handleSubmit } = useForm<FormValues>({
    resolver: yupResolver(formSchema),
    defaultValues: { hunterRank: getInitialRank() },
  })
  const [quest, setQuest] = useState(() =>
    rollQuest({ lowestRank: getInitialRank(), partySize: 1 }),
  )
  const [earlierQuests, setEarlierQuests] = useState<Quest[]>([])

  function rollForRank({ hunterRank }: FormValues): void {
    const nextQuest = rollQuest({ lowestRank: hunterRank, partySize: 1, previousQuestId: quest.id })
    setQuest(nextQuest)
    setEarlierQuests(
      [quest, ...earlierQuests]
        .filter((earlier) => earlier !== nextQuest)
        .slice(0, MAX_EARLIER_ROLLS),
    )
    updateHuntPreferences({ soloRank: hunterRank })
  }

  return { control, quest, earlierQuests, rollAgain: () => void handleSubmit(rollForRank)() }
}
