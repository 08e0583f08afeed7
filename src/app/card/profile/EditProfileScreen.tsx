import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Controller } from 'react-hook-form'

import { Button } from '../../../components/atoms'
import { FormTextField } from '../../../components/molecules'
import { ScrollPage } from '../../../components/templates'
import { useProfileForm } from '../../../features/card/use-profile-form'
import { showToast } from '../../../features/feedback/toasts'
import { AccountGate, type AccountProps } from '../../account/AccountGate'
import { OfflineBanner } from '../../account/OfflineBanner'
import { RegionPicker } from '../../account/RegionPicker'
import { useDiscardGuard } from '../../shell/use-discard-guard'
import { PlayDetailsFields } from './PlayDetailsFields'
import { WeaponTypePicker } from './WeaponTypePicker'

const TITLE = 'Edit profile'

function ProfilePage({ account }: AccountProps): ReactElement {
  const navigation = useNavigation()
  const { control, isDirty, isSubmitting, saveProfile } = useProfileForm(account)
  const allowLeaving = useDiscardGuard(isDirty)

  function closeAfterSave(): void {
    showToast({ tone: 'success', message: 'Profile saved' })
    allowLeaving()
    if (navigation.isFocused()) navigation.goBack()
  }

  return (
    <ScrollPage
      title={TITLE}
      toolbar={<OfflineBanner />}
      footer={
        <Button label="Save" isBusy={isSubmitting} onPress={() => saveProfile(closeAfterSave)} />
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        hint="3 to 20 characters."
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="mainWeapon"
        render={({ field }) => <WeaponTypePicker value={field.value} onChange={field.onChange} />}
      />
      <PlayDetailsFields control={control} />
      <Controller
        control={control}
        name="region"
        render={({ field }) => <RegionPicker value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="discordName"
        label="Discord username"
        hint="Optional. Hunters who know it can find you. It isn’t shown on your card."
        autoCapitalize="none"
        autoCorrect={false}
      />
    </ScrollPage>
  )
}

export function EditProfileScreen(): ReactElement {
  return <AccountGate title={TITLE}>{(account) => <ProfilePage account={account} />}</AccountGate>
}
