import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'

import { emailFormSchema } from '../../../../core/contract/accounts'
import { Button } from '../../../components/atoms'
import { FormTextField } from '../../../components/molecules'
import { ScrollPage } from '../../../components/templates'
import { requestCode } from '../../../features/account/sign-in-store'
import { describeError } from '../../../features/connection'
import type { ScreenProps } from '../../../navigation/routes'
import { SceneHeading } from '../SceneHeading'

const WORDING = {
  signUp: { title: 'Sign up', headline: 'Join the hunt' },
  signIn: { title: 'Sign in', headline: 'Back to camp' },
}

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { mode } = route.params
  const {
    control,
    handleSubmit,
    setError,
    formState: { isSubmitting },
  } = useForm({
    resolver: yupResolver(emailFormSchema),
    defaultValues: { email: '' },
  })

  const submitForm = handleSubmit(async ({ email }) => {
    try {
      await requestCode(mode, email)
      if (navigation.isFocused()) navigation.navigate('SignInCode', { mode })
    } catch (error) {
      setError('email', { message: describeError(error) })
    }
  })

  function submit(): void {
    if (!isSubmitting) void submitForm()
  }

  return (
    <ScrollPage
      title={WORDING[mode].title}
      footer={<Button label="Email me a code" isBusy={isSubmitting} onPress={submit} />}
    >
      <SceneHeading
        localeId="windward-plains"
        headline={WORDING[mode].headline}
        detail="No password to remember. We email you a one-time code."
      />
      <FormTextField
        control={control}
        name="email"
        label="Email address"
        hint="Only for signing in. Other hunters never see it."
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
    </ScrollPage>
  )
}
