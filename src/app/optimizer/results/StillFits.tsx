import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import type { SkillLevel } from '../../../../core/catalog'
import { Text, Touchable } from '../../../components/atoms'
import { ChipRow } from '../../../components/molecules'
import { useStillFitsStore } from '../../../features/optimizer/search-stores'
import { isPending } from '../../../features/optimizer/task-store'
import { formatAddition } from '../../../features/optimizer/wording'
import { AdditionChip } from './AdditionChip'
import { CheckingNote } from './CheckingNote'
import { StillFitsSheet } from './StillFitsSheet'

const MAX_CHIP_COUNT = 7

export function StillFits({ onAdd }: { onAdd: (addition: SkillLevel) => void }): ReactElement {
  const { status, items: additions } = useStillFitsStore()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const isEmpty = additions.length === 0

  return (
    <View className="-mt-3">
      <View className="-mb-1.5 min-h-11 flex-row items-center justify-between">
        <Text role="heading" variant="label">
          Still fits
        </Text>
        {!isEmpty && (
          <Touchable
            aria-busy={isPending(status)}
            onPress={() => setIsSheetVisible(true)}
            className="justify-center"
          >
            <Text variant="caption" weight="semibold" tone="brand" isTabular>
              See all {additions.length}
            </Text>
          </Touchable>
        )}
      </View>
      <View className="min-h-11 justify-center">
        {isEmpty && isPending(status) && <CheckingNote message="Checking the other skills" />}
        {isEmpty && !isPending(status) && (
          <Text tone="muted">
            {status === 'complete'
              ? 'These targets leave room for nothing else.'
              : 'The other skills couldn’t be checked.'}
          </Text>
        )}
        {!isEmpty && (
          <ChipRow>
            {additions.slice(0, MAX_CHIP_COUNT).map((addition) => (
              <AdditionChip
                key={addition.skillId}
                label={formatAddition(addition)}
                onPress={() => onAdd(addition)}
              />
            ))}
          </ChipRow>
        )}
      </View>
      <StillFitsSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onAdd={onAdd}
      />
    </View>
  )
}
