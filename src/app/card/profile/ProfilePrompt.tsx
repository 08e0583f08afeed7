import type { ReactElement } from 'react'

import { Dialog, DialogButtons } from '../../../components/organisms'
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
      <DialogButtons
        submitLabel="Continue"
        isSubmitting={isSubmitting}
        onSubmit={() => saveProfile(closeProfilePrompt)}
        onCancel={closeProfilePrompt}
      />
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
