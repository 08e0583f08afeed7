import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactElement } from 'react'
import { useController, useForm } from 'react-hook-form'
import { View } from 'react-native'

import { meetupFormSchema } from '../../../../core/contract/hunt'
import type { Party } from '../../../../core/hunts'
import { Button, Chip } from '../../../components/atoms'
import { FormTextField } from '../../../components/molecules'
import { Dialog, DialogButtons, type SheetVisibility } from '../../../components/organisms'
import { updateParty } from '../../../features/hunt/party/party-actions'
import { MEETUP_LABELS } from '../../../features/hunt/party/party-view'

const KIND_OPTIONS = [
  { value: 'lobby', label: 'In a lobby' },
  { value: 'hunter', label: 'By Link Party' },
] as const

function MeetupForm({ party, onClose }: { party: Party; onClose: () => void }): ReactElement {
  const partyId = party.id
  const { control, formState, handleSubmit } = useForm({
    resolver: yupResolver(meetupFormSchema),
    defaultValues: party.meetup ?? { kind: 'lobby', gameId: '', passcode: null },
  })
  const { field: kind } = useController({ control, name: 'kind' })
  const pinMeetup = handleSubmit(async (meetup) => {
    if (await updateParty('pinMeetup', { partyId, ...meetup })) onClose()
  })

  async function unpinMeetup(): Promise<void> {
    if (await updateParty('unpinMeetup', { partyId })) onClose()
  }

  return (
    <>
      <View role="radiogroup" aria-label="How to meet" className="-my-2 flex-row flex-wrap gap-x-2">
        {KIND_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === kind.value}
            onPress={() => kind.onChange(value)}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="gameId"
        label={MEETUP_LABELS[kind.value]}
        hint="8 letters and digits. Capitals matter."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="passcode"
        label="Passcode"
        hint="Optional. 4 digits."
        inputMode="numeric"
      />
      <DialogButtons
        submitLabel="Pin"
        isSubmitting={formState.isSubmitting}
        onSubmit={() => void pinMeetup()}
        onCancel={onClose}
      />
      {party.meetup && (
        <Button
          label="Unpin"
          variant="plain"
          size="compact"
          onPress={() => void unpinMeetup()}
          className="-my-2"
        />
      )}
    </>
  )
}

export function MeetupDialog({
  party,
  ...visibility
}: SheetVisibility & { party: Party }): ReactElement {
  return (
    <Dialog title="Meet in game" message="Only your party sees this." {...visibility}>
      <MeetupForm party={party} onClose={visibility.onClose} />
    </Dialog>
  )
}
