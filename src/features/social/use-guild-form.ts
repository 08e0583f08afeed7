import { yupResolver } from '@hookform/resolvers/yup'
import { randomUUID } from 'expo-crypto'
import { useForm, type Control } from 'react-hook-form'
import type { InferType } from 'yup'

import { hasErrorCode } from '../../../core/contract/errors'
import { guildFormSchema } from '../../../core/contract/social'
import { callApi, describeError, reloadApiQueries, showErrorToast } from '../connection'

type GuildFormValues = InferType<typeof guildFormSchema>

export interface GuildForm {
  control: Control<GuildFormValues>
  isDirty: boolean
  isSubmitting: boolean
  createGuild: (onCreated: () => void) => void
}

export function useGuildForm(): GuildForm {
  const { control, formState, handleSubmit, setError } = useForm<GuildFormValues>({
    resolver: yupResolver(guildFormSchema),
    defaultValues: { name: '', tag: '' },
  })

  async function submitValues(values: GuildFormValues, onCreated: () => void): Promise<void> {
    try {
      await callApi('createGuild', { ...values, requestId: randomUUID() })
      await reloadApiQueries('getOwnGuild')
      onCreated()
    } catch (error) {
      if (!hasErrorCode(error, 'text_not_allowed', 'guild_tag_taken')) return showErrorToast(error)
      const field = error.details.field === 'name' ? 'name' : 'tag'
      setError(field, { message: describeError(error) }, { shouldFocus: true })
    }
  }

  const { isDirty, isSubmitting } = formState
  return {
    control,
    isDirty,
    isSubmitting,
    createGuild(onCreated) {
      if (!isSubmitting) void handleSubmit((values) => submitValues(values, onCreated))()
    },
  }
}
