import { yupResolver } from '@hookform/resolvers/yup'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useController, useForm } from 'react-hook-form'
import { View } from 'react-native'

import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  codeFormSchema,
} from '../../../../core/contract/accounts'
import { hasErrorCode } from '../../../../core/contract/errors'
import { Button, Text } from '../../../components/atoms'
import { ScrollPage } from '../../../components/templates'
import { requestCode, submitCode, useSignInStore } from '../../../features/account/sign-in-store'
import { describeError } from '../../../features/connection'
import { showToast } from '../../../features/feedback/toasts'
import type { ScreenProps } from '../../../navigation/routes'
import { SIGN_IN_STACK_DEPTH } from '../routes'
import { SceneHeading } from '../SceneHeading'
import { CodeField } from './CodeField'

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactElement {
  const email = useSignInStore((state) => state.email)
  const {
    control,
    handleSubmit,
    setError,
    clearErrors,
    setValue,
    reset,
    formState: { isSubmitting },
  } = useForm({
    resolver: yupResolver(codeFormSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  })
  const { field, fieldState } = useController({ control, name: 'code' })
  const showError = (error: unknown): void => setError('code', { message: describeError(error) })

  const submit = handleSubmit(async ({ code }) => {
    try {
      const outcome = await submitCode(code)
      if (!navigation.isFocused()) return
      if (outcome === 'signedIn') navigation.pop(SIGN_IN_STACK_DEPTH)
      else navigation.replace('NewAccount')
    } catch (error) {
      if (hasErrorCode(error, 'code_incorrect', 'code_expired')) setValue('code', '')
      showError(error)
    }
  })

  const resend = useMutation({
    mutationFn: () => requestCode(route.params.mode, email),
    onSuccess() {
      reset()
      showToast({ tone: 'success', message: 'A new code is on its way' })
    },
    onError: showError,
  })

  function handleChange(digits: string): void {
    if (isSubmitting) return
    clearErrors()
    field.onChange(digits)
    if (digits.length === CODE_LENGTH) void submit()
  }

  return (
    <ScrollPage
      title="Enter your code"
      footer={<Button label="Continue" isBusy={isSubmitting} onPress={() => void submit()} />}
    >
      <SceneHeading
        localeId="iceshard-cliffs"
        headline="Check your email"
        detail={`Your code works for ${CODE_LIFETIME_MINUTES} minutes.`}
      />
      <Text tone="muted">
        We sent it to <Text variant="label">{email}</Text>
      </Text>
      <CodeField value={field.value} error={fieldState.error?.message} onChange={handleChange} />
      <View className="items-center pt-2">
        <Text variant="caption" tone="muted" className="text-center">
          Nothing yet? It may be in your spam folder.
        </Text>
        <Button
          label="Send a new code"
          variant="plain"
          size="compact"
          isBusy={resend.isPending}
          onPress={resend.mutate}
        />
      </View>
    </ScrollPage>
  )
}
