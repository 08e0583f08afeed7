import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { object } from 'yup'

import { buildNameSchema } from '../../../../core/builds'
import { FormTextField } from '../../../components/molecules'
import { Dialog, DialogButtons } from '../../../components/organisms'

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
      <DialogButtons submitLabel={submitLabel} onSubmit={submitForm} onCancel={onClose} />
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
