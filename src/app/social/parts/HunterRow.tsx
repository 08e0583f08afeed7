import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Text, Touchable } from '../../../components/atoms'
import { joinParts } from '../../../features/formatting/text'
import type { ListedHunter } from '../../../features/social/hunter-list'
import type { RootNavigation } from '../../../navigation/routes'
import { HunterAvatar } from '../../card/HunterAvatar'
import { HunterName } from '../../card/HunterName'

interface HunterRowProps extends ListedHunter {
  /** A role or state, emphasized before the detail. */
  status?: string
  /** Whether `hunter.isOnline` is current. */
  isPresenceKnown?: boolean
  /** Runs before the guild card opens. */
  onOpen?: () => void
  /** The controls at the end of the row. */
  children?: ReactNode
}

export function HunterRow({
  hunter,
  detail,
  status,
  isPresenceKnown = false,
  onOpen,
  children,
}: HunterRowProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const isOnline = isPresenceKnown && hunter.isOnline
  return (
    <View className="flex-row items-center gap-1">
      <Touchable
        aria-label={joinParts(hunter.displayName, status, detail, isOnline && 'Online')}
        accessibilityHint="Opens their guild card"
        onPress={() => {
          onOpen?.()
          navigation.navigate('HunterCard', { hunterId: hunter.hunterId })
        }}
        className="flex-1 flex-row items-center gap-3.5 pl-1"
      >
        <View>
          <HunterAvatar hunter={hunter} />
          {isOnline && (
            <View className="absolute -bottom-0.5 -right-0.5 size-3.5 rounded-full border-2 border-surface bg-increase-text" />
          )}
        </View>
        <View className="flex-1 gap-0.5">
          <View className="flex-row">
            <HunterName hunter={hunter} isPressable={false} />
          </View>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {status ? (
              <Text variant="caption" weight="semibold" tone="accent">
                {status} ·{' '}
              </Text>
            ) : null}
            {detail}
          </Text>
        </View>
      </Touchable>
      {/* The key keeps a control's busy state from following a recycled row to another hunter. */}
      <View key={hunter.id} className="flex-row items-center">
        {children}
      </View>
    </View>
  )
}
