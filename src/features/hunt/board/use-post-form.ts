import { yupResolver } from '@hookform/resolvers/yup'
import { randomUUID } from 'expo-crypto'
import { useForm, type Control } from 'react-hook-form'

import { hasErrorCode } from '../../../../core/contract/errors'
import { postFormSchema } from '../../../../core/contract/hunt'
import { MAX_HUNTER_RANK } from '../../../../core/contract/hunter'
import { getQuestMinRank, type Party } from '../../../../core/hunts'
import { useRequireHunterProfile } from '../../card/profile-prompt'
import { callApi, describeError, showErrorToast } from '../../connection'
import { applyParty } from '../hunt-store'
import type { PostDraft, PostFormValues } from './post-form'

interface PostForm {
  control: Control<PostFormValues>
  isDirty: boolean
  isSubmitting: boolean
  selectQuest: (questId: string) => void
  submitPost: (onPosted: (party: Party) => void) => void
}

export function usePostForm({ region, ...draft }: PostDraft): PostForm {
  const requireProfile = useRequireHunterProfile()
  const { control, formState, handleSubmit, setError, setValue, getValues, resetField } =
    useForm<PostFormValues>({
      resolver: yupResolver(postFormSchema),
      defaultValues: {
        rankMin: getQuestMinRank(draft.questId ?? null),
        rankMax: MAX_HUNTER_RANK,
        weaponWanted: null,
        note: '',
        ...draft,
      },
    })
  const { dirtyFields, isDirty, isSubmitting } = formState

  /** The lowest rank follows the quest, unless the hunter has typed a higher one. */
  function selectQuest(questId: string): void {
    setValue('questId', questId, { shouldValidate: true })
    const questMinRank = getQuestMinRank(questId)
    const hasTypedHigher = dirtyFields.rankMin && Number(getValues('rankMin')) > questMinRank
    if (!hasTypedHigher) resetField('rankMin', { defaultValue: questMinRank })
  }

  async function sendPost(values: PostFormValues, onPosted: (party: Party) => void): Promise<void> {
    if (!(await requireProfile())) return
    try {
      const party = await callApi('createPost', { ...values, region, requestId: randomUUID() })
      applyParty(party)
      onPosted(party)
    } catch (error) {
      const fieldError = { message: describeError(error) }
      if (hasErrorCode(error, 'text_not_allowed', 'muted')) setError('note', fieldError)
      else if (hasErrorCode(error, 'rank_too_low', 'quest_too_small'))
        setError('questId', fieldError)
      else showErrorToast(error)
    }
  }

  return {
    control,
    isDirty,
    isSubmitting,
    selectQuest,
    submitPost: (onPosted) => void handleSubmit((values) => sendPost(values, onPosted))(),
  }
}
