import { yupResolver } from '@hookform/resolvers/yup'
import { useForm, type Control } from 'react-hook-form'

import { hasErrorCode } from '../../../core/contract/errors'
import type { Account } from '../../../core/contract/hunter'
import { applyAccount } from '../account/session-store'
import { callApi, describeError, showErrorToast } from '../connection'
import { profileFormSchema, toProfileChanges, type ProfileFormValues } from './profile-form'

export type ProfileControl = Control<ProfileFormValues>

interface ProfileForm {
  control: ProfileControl
  isDirty: boolean
  isSubmitting: boolean
  saveProfile: (onSaved: () => void) => void
}

export function useProfileForm(
  account: Account,
  { requiresPlayDetails = false } = {},
): ProfileForm {
  const { displayName, region, hunterRank, platform, crossplay, mainWeapon, discordName } = account
  const { control, formState, handleSubmit, setError } = useForm<ProfileFormValues>({
    resolver: yupResolver(profileFormSchema),
    context: {
      isRankRequired: requiresPlayDetails || hunterRank !== null,
      isPlatformRequired: requiresPlayDetails,
    },
    defaultValues: {
      displayName,
      region,
      hunterRank,
      platform,
      crossplay,
      mainWeapon,
      discordName,
    },
  })

  async function submitValues(values: ProfileFormValues, onSaved: () => void): Promise<void> {
    try {
      applyAccount(await callApi('updateProfile', toProfileChanges(values)))
      onSaved()
    } catch (error) {
      const field = hasErrorCode(error, 'text_not_allowed') ? error.details.field : undefined
      if (field === 'displayName' || field === 'discordName') {
        setError(field, { message: describeError(error) }, { shouldFocus: true })
      } else {
        showErrorToast(error)
      }
    }
  }

  return {
    control,
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    saveProfile: (onSaved) => void handleSubmit((values) => submitValues(values, onSaved))(),
  }
}
