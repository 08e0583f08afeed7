import { useState } from 'react'
import { useWatch } from 'react-hook-form'

import type { Account, Region } from '../../../../core/contract/hunter'
import { rankFieldSchema } from '../../../../core/contract/rank-field'
import { getQuestMinRank } from '../../../../core/hunts'
import { useProfileForm, type ProfileControl } from '../../card/use-profile-form'
import { useHuntPreferencesStore } from '../preferences'
import { suggestQuest } from '../quest-options'
import { useStartSearch, type SearchChoices } from './use-search'

/** What the page that linked to the matchmaker was about. */
interface SearchTarget {
  questId?: string
  monsterId?: string
}

interface SearchForm extends SearchChoices {
  /** As typed, or null while that is not a rank. */
  hunterRank: number | null
  questError: string | undefined
  profileControl: ProfileControl
  isSubmitting: boolean
  setQuestId: (questId: string | null) => void
  setRegion: (region: Region) => void
  submitSearch: (onStarted: () => void) => void
}

function getDefaultQuestId(
  { questId, monsterId }: SearchTarget,
  hunterRank: number | null,
): string | null {
  if (questId) return questId
  if (monsterId) return suggestQuest(monsterId, hunterRank)?.id ?? null
  return useHuntPreferencesStore.getState().questId
}

/** Rank, platform and crossplay are saved to the profile, and quest and region on this phone. */
export function useSearchForm(account: Account, target: SearchTarget): SearchForm {
  const [chosenQuestId, setQuestId] = useState<string | null>()
  const [region, setRegion] = useState(useHuntPreferencesStore.getState().region ?? account.region)
  const profileForm = useProfileForm(account, { requiresPlayDetails: true })
  const starting = useStartSearch()

  const typedRank = useWatch({ control: profileForm.control, name: 'hunterRank' })
  const hunterRank = rankFieldSchema.isValidSync(typedRank) ? rankFieldSchema.cast(typedRank) : null
  // Until the hunter picks a quest, the one suggested for a monster follows the rank they type.
  const questId =
    chosenQuestId === undefined ? getDefaultQuestId(target, hunterRank) : chosenQuestId
  const minRank = getQuestMinRank(questId)
  const questError =
    hunterRank !== null && hunterRank < minRank ? `This quest needs HR ${minRank}.` : undefined

  function submitSearch(onStarted: () => void): void {
    profileForm.saveProfile(() => starting.mutate({ questId, region }, { onSuccess: onStarted }))
  }

  return {
    questId,
    region,
    hunterRank,
    questError,
    profileControl: profileForm.control,
    isSubmitting: profileForm.isSubmitting || starting.isPending,
    setQuestId,
    setRegion,
    submitSearch,
  }
}
