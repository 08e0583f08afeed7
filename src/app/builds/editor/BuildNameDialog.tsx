import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { View } from 'react-native'
import { object } from 'yup'

import { buildNameSchema } from '../../../../core/builds'
import { Button } from '../../../components/atoms'
import { FormTextField } from '../../../components/molecules'
import { Dialog } from '../../../components/organisms'

const formSchema = object({ name: buildNameSchema })

interface BuildNameFormProps {
  defaultName: string
  submitLabel: string
  onSubmit: (name: string) => void
  onClose: () => void
}

function BuildNameForm({
  defaultName,
  submitLabel,
  onSubmit,
  onClose,
}: BuildNameFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { name: defaultName },
  })
  const submitForm = (): void => void handleSubmit(({ name }) => onSubmit(name))()
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Build name"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <View className="flex-row gap-2.5">
        <Button label="Cancel" variant="outline" className="flex-1" onPress={onClose} />
        <Button label={submitLabel} className="flex-1" onPress={submitForm} />
      </View>
    </>
  )
}

export function BuildNameDialog({
  isVisible,
  ...formProps
}: BuildNameFormProps & { isVisible: boolean }): ReactElement {
  return (
    <Dialog title="Name this build" isVisible={isVisible} onClose={formProps.onClose}>
      <BuildNameForm {...formProps} />
    </Dialog>
  )
}
