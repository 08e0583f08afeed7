import { yupResolver } from '@hookform/resolvers/yup'
import { randomUUID } from 'expo-crypto'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { View } from 'react-native'

import { SECOND_MS } from '../../../../core/common/time'
import { questionFormSchema } from '../../../../core/contract/hunt'
import { VOTE_DURATION_MS } from '../../../../core/hunts'
import { Chip } from '../../../components/atoms'
import { FormTextField } from '../../../components/molecules'
import { Dialog, DialogButtons, type SheetVisibility } from '../../../components/organisms'
import { updateParty } from '../../../features/hunt/party/party-actions'

const SUGGESTED_QUESTIONS = ['Ready?', 'Capture it?', 'One more?', 'Take a break?']

function QuestionForm({
  partyId,
  onClose,
}: {
  partyId: string
  onClose: () => void
}): ReactElement {
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: yupResolver(questionFormSchema),
    defaultValues: { question: '' },
  })
  const submitQuestion = handleSubmit(async ({ question }) => {
    if (await updateParty('startVote', { partyId, requestId: randomUUID(), question })) onClose()
  })

  return (
    <>
      <View>
        <FormTextField
          control={control}
          name="question"
          label="Question"
          enterKeyHint="done"
          onSubmitEditing={() => void submitQuestion()}
        />
        <View className="mt-1 flex-row flex-wrap gap-x-2">
          {SUGGESTED_QUESTIONS.map((question) => (
            <Chip
              key={question}
              label={question}
              onPress={() => setValue('question', question, { shouldValidate: true })}
            />
          ))}
        </View>
      </View>
      <DialogButtons
        submitLabel="Start vote"
        isSubmitting={formState.isSubmitting}
        onSubmit={() => void submitQuestion()}
        onCancel={onClose}
      />
    </>
  )
}

export function QuestionDialog({
  partyId,
  ...visibility
}: SheetVisibility & { partyId: string }): ReactElement {
  return (
    <Dialog
      title="Ask the party"
      message={`Everyone has ${VOTE_DURATION_MS / SECOND_MS} seconds to say yes or no.`}
      {...visibility}
    >
      <QuestionForm partyId={partyId} onClose={visibility.onClose} />
    </Dialog>
  )
}
