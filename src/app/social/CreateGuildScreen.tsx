import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'

import { normalizeGuildTag } from '../../../core/contract/social'
import { Button } from '../../components/atoms'
import { FormTextField } from '../../components/molecules'
import { ScrollPage } from '../../components/templates'
import { useGuildForm, type GuildForm } from '../../features/social/use-guild-form'
import type { ScreenProps } from '../../navigation/routes'
import { OfflineBanner } from '../account/OfflineBanner'
import { useDiscardGuard } from '../shell/use-discard-guard'
import { GuildHero } from './guild/GuildHero'

function GuildPreview({ control }: Pick<GuildForm, 'control'>): ReactElement {
  const [name, tag] = useWatch({ control, name: ['name', 'tag'] })
  return (
    <GuildHero
      name={name.trim() || 'Your guild'}
      tag={normalizeGuildTag(tag)}
      caption="The tag decides the banner."
    />
  )
}

export function CreateGuildScreen({ navigation }: ScreenProps<'CreateGuild'>): ReactElement {
  const { control, isDirty, isSubmitting, createGuild } = useGuildForm()
  const allowLeaving = useDiscardGuard(isDirty)

  function submitForm(): void {
    createGuild(() => {
      allowLeaving()
      if (navigation.isFocused()) navigation.goBack()
    })
  }

  return (
    <ScrollPage
      title="Start a guild"
      toolbar={<OfflineBanner />}
      footer={<Button label="Create guild" isBusy={isSubmitting} onPress={submitForm} />}
    >
      <GuildPreview control={control} />
      <FormTextField
        control={control}
        name="name"
        label="Guild name"
        hint="3 to 24 characters."
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="tag"
        label="Tag"
        hint="2 to 5 letters or digits, shown on every member’s card."
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </ScrollPage>
  )
}
