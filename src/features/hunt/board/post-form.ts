import type { InferType } from 'yup'

import type { postFormSchema } from '../../../../core/contract/hunt'
import type { Region } from '../../../../core/contract/hunter'
import {
  getMatchableRanks,
  MAX_PARTY_SIZE,
  rollQuest,
  type SearchCriteria,
} from '../../../../core/hunts'

export type PostFormValues = InferType<typeof postFormSchema>
export type PostDraft = Partial<PostFormValues> & { region?: Region }

/** The post that a timed-out search suggests. */
export function draftPostFromSearch({ questId, hunterRank, region }: SearchCriteria): PostDraft {
  const postQuestId = questId ?? rollQuest({ lowestRank: hunterRank, partySize: MAX_PARTY_SIZE }).id
  return {
    questId: postQuestId,
    ...getMatchableRanks(hunterRank, postQuestId),
    region,
    note: questId === null ? 'Happy to hunt anything' : '',
  }
}
