import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { View } from 'react-native'

import { PLATFORM_NAMES, PLATFORMS } from '../../../../core/contract/hunter'
import { Chip, Text } from '../../../components/atoms'
import { FieldMessage, FormTextField, ToggleRow } from '../../../components/molecules'
import type { ProfileControl } from '../../../features/card/use-profile-form'

/** What decides whom a hunter can play with: rank, platform and crossplay. */
export function PlayDetailsFields({ control }: { control: ProfileControl }): ReactElement {
  const platform = useController({ control, name: 'platform' })
  const crossplay = useController({ control, name: 'crossplay' })
  const platformError = platform.fieldState.error?.message
  return (
    <>
      <FormTextField
        control={control}
        name="hunterRank"
        label="Hunter rank"
        hint="Your HR in the game."
        inputMode="numeric"
      />
      <View>
        <Text variant="label">Platform</Text>
        <View role="radiogroup" aria-label="Platform" className="flex-row flex-wrap gap-x-2">
          {PLATFORMS.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={PLATFORM_NAMES[value]}
              isSelected={value === platform.field.value}
              onPress={() => platform.field.onChange(value)}
            />
          ))}
        </View>
        <FieldMessage error={platformError} />
        <ToggleRow
          title="Crossplay"
          subtitle="As set in the game’s options"
          isChecked={crossplay.field.value}
          onChange={crossplay.field.onChange}
        />
      </View>
    </>
  )
}
