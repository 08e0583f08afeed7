import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native'
import X from 'lucide-react-native/icons/x'
import { useCallback, useContext, useEffect, useSyncExternalStore, type ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MonsterEmblem } from '../../components/art'
import { Button, Card, IconButton, Text, useAnnouncement } from '../../components/atoms'
import { useWakeLock } from '../../features/device/use-wake-lock'
import { playSuccessHaptic } from '../../features/feedback/haptics'
import { getQuestView } from '../../features/hunt/format'
import { acknowledgeTicket, useHuntPhase } from '../../features/hunt/hunt-store'
import type { RootNavigation } from '../../navigation/routes'
import { PopIn } from './parts/PopIn'

const ROUTES_WITHOUT_BANNER: (string | undefined)[] = ['Hunt', 'CreatePost']

function useCurrentRouteName(): string | undefined {
  const container = useContext(NavigationContainerRefContext)
  const subscribe = useCallback(
    (onChange: () => void) => container?.addListener('state', onChange) ?? (() => {}),
    [container],
  )
  return useSyncExternalStore(subscribe, () =>
    container?.isReady() ? container.getCurrentRoute()?.name : undefined,
  )
}

interface OutcomeBannerProps {
  heading: string
  questId: string | null
  onOpen: () => void
}

function OutcomeBanner({ heading, questId, onOpen }: OutcomeBannerProps): ReactElement | null {
  const insets = useSafeAreaInsets()
  const { title, monsterId } = getQuestView(questId)
  useAnnouncement(heading)
  if (ROUTES_WITHOUT_BANNER.includes(useCurrentRouteName())) return null
  return (
    <View className="absolute inset-x-3" style={{ top: insets.top + 4 }}>
      <PopIn initialScale={0.9}>
        <Card isSelected padding="none" className="flex-row items-center py-2 pl-3">
          <MonsterEmblem monsterId={monsterId} size={40} />
          <View role="alert" className="flex-1 px-2.5">
            <Text variant="label">{heading}</Text>
            <Text variant="caption" numberOfLines={1}>
              {title}
            </Text>
          </View>
          <Button label="Open" size="compact" onPress={onOpen} />
          <IconButton
            icon={X}
            label="Dismiss"
            tone="default"
            size={18}
            onPress={acknowledgeTicket}
          />
        </Card>
      </PopIn>
    </View>
  )
}

/** Keeps the phone awake during a search, and announces its outcome on every other screen. */
export function SearchOverlay(): ReactElement | null {
  const navigation = useNavigation<RootNavigation>()
  const phase = useHuntPhase()

  useWakeLock(phase.name === 'searching')
  useEffect(() => {
    if (phase.name === 'matched') playSuccessHaptic()
  }, [phase.name])

  if (phase.name === 'matched') {
    const { id: partyId, questId } = phase.party
    return (
      <OutcomeBanner
        heading="Party found!"
        questId={questId}
        onOpen={() => navigation.navigate('PartyRoom', { partyId })}
      />
    )
  }
  if (phase.name === 'timedOut') {
    return (
      <OutcomeBanner
        heading="No party found"
        questId={phase.ticket.questId}
        onOpen={() => navigation.navigate('Tabs', { screen: 'Hunt' }, { pop: true })}
      />
    )
  }
  return null
}
