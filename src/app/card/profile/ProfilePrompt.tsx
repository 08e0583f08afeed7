import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '../../../components/atoms'
import { Dialog } from '../../../components/organisms'
import { closeProfilePrompt, useProfilePromptStore } from '../../../features/card/profile-prompt'
import { useProfileForm } from '../../../features/card/use-profile-form'
import type { AccountProps } from '../../account/AccountGate'
import { PlayDetailsFields } from './PlayDetailsFields'

function PlayDetailsForm({ account }: AccountProps): ReactElement {
  const { control, isSubmitting, saveProfile } = useProfileForm(account, {
    requiresPlayDetails: true,
  })
  return (
    <>
      <PlayDetailsFields control={control} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Cancel"
          variant="outline"
          size="compact"
          onPress={closeProfilePrompt}
          className="grow"
        />
        <Button
          label="Continue"
          size="compact"
          isBusy={isSubmitting}
          onPress={() => saveProfile(closeProfilePrompt)}
          className="grow"
        />
      </View>
    </>
  )
}

export function ProfilePrompt({ account }: AccountProps): ReactElement {
  const isVisible = useProfilePromptStore((state) => state.resolve !== null)
  return (
    <Dialog
      isVisible={isVisible}
      onClose={closeProfilePrompt}
      title="Before your first hunt"
      message="Your rank and platform decide who you can hunt with."
    >
      <PlayDetailsForm account={account} />
    </Dialog>
  )
}
