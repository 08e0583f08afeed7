import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactElement } from 'react'
import { useController, useForm, useWatch } from 'react-hook-form'

import { newAccountFormSchema } from '../../../../core/contract/accounts'
import { hasErrorCode } from '../../../../core/contract/errors'
import { REGION_NAMES } from '../../../../core/contract/hunter'
import { Button } from '../../../components/atoms'
import { FormTextField, Notice } from '../../../components/molecules'
import { ScrollPage } from '../../../components/templates'
import { submitNewAccount } from '../../../features/account/sign-in-store'
import { describeError } from '../../../features/connection'
import type { ScreenProps } from '../../../navigation/routes'
import { useDiscardGuard } from '../../shell/use-discard-guard'
import { RegionPicker } from '../RegionPicker'
import { SIGN_IN_STACK_DEPTH } from '../routes'
import { SceneHeading } from '../SceneHeading'
import { RulesConsent } from './RulesConsent'

const ERROR_OVERRIDES = {
  text_not_allowed: 'That name breaks the community rules. Choose another.',
  code_expired: 'This sign-up timed out. Go back and ask for a new code.',
}

export function NewAccountScreen({ navigation }: ScreenProps<'NewAccount'>): ReactElement {
  const {
    control,
    handleSubmit,
    setError,
    formState: { errors, isDirty, isSubmitting },
  } = useForm({
    resolver: yupResolver(newAccountFormSchema),
    defaultValues: { displayName: '', acceptsRules: false },
  })
  const displayName = useWatch({ control, name: 'displayName' })
  const { value: region, onChange: setRegion } = useController({ control, name: 'region' }).field
  const { value: acceptsRules, onChange: setAcceptsRules } = useController({
    control,
    name: 'acceptsRules',
  }).field
  const allowLeaving = useDiscardGuard(isDirty)

  const submit = handleSubmit(async (fields) => {
    try {
      await submitNewAccount(fields)
      allowLeaving()
      if (navigation.isFocused()) navigation.pop(SIGN_IN_STACK_DEPTH)
    } catch (error) {
      const fieldName = hasErrorCode(error, 'text_not_allowed') ? 'displayName' : 'root'
      setError(fieldName, { message: describeError(error, ERROR_OVERRIDES) })
    }
  })

  return (
    <ScrollPage
      title="Your guild card"
      footer={
        <>
          {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
          <Button label="Start hunting" isBusy={isSubmitting} onPress={() => void submit()} />
        </>
      }
    >
      <SceneHeading
        localeId="scarlet-forest"
        headline={displayName.trim() || 'New hunter'}
        detail={region ? `Hunts in ${REGION_NAMES[region]}` : 'Introduce yourself.'}
      />
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        hint="3 to 20 characters, in any language."
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <RegionPicker value={region} error={errors.region?.message} onChange={setRegion} />
      <RulesConsent
        isAccepted={acceptsRules}
        error={errors.acceptsRules?.message}
        onChange={setAcceptsRules}
      />
    </ScrollPage>
  )
}
