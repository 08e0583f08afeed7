import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { Reward } from '../../../../core/progression'
import { Icon, Spinner, Text, Touchable } from '../../../components/atoms'
import type { CheckInView } from '../../../features/card/check-in-view'
import { formatReward } from '../../../features/card/format'
import { useCheckIn } from '../../../features/card/use-check-in'
import { useIsOffline } from '../../../features/connection'
import { MarksBurst } from './MarksBurst'
import { useMountProgress } from './use-mount-progress'

const TILE_CLASSES = {
  due: 'border-brand bg-brand',
  paid: 'border-highlight bg-highlight-wash',
  done: 'border-border bg-surface',
  offline: 'border-border bg-raised',
}

function RewardCountUp({ reward }: { reward: Reward }): ReactElement {
  const fraction = useMountProgress()
  return (
    <>
      <Text variant="title" weight="bold" tone="highlight" isTabular>
        +{Math.round(reward.currency * fraction)} marks
      </Text>
      <Text variant="caption" weight="semibold" tone="highlight" isTabular>
        +{Math.round(reward.xp * fraction)} XP
      </Text>
    </>
  )
}

export function CheckInTile({ view }: { view: CheckInView }): ReactElement {
  const { startCheckIn, isPending, paidReward } = useCheckIn()
  const isOffline = useIsOffline()

  function getStatus(): keyof typeof TILE_CLASSES {
    if (paidReward) return 'paid'
    // The account event can arrive before the reply that carries the reward.
    if (isPending) return 'due'
    if (view.isDone) return 'done'
    return isOffline ? 'offline' : 'due'
  }

  const status = getStatus()
  const isDue = status === 'due'
  const title = status === 'done' || status === 'paid' ? 'Checked in' : 'Check in'
  const rewardText = formatReward(paidReward ?? view.reward)
  const detail = {
    due: rewardText,
    paid: rewardText,
    done: view.nextCheckInText,
    offline: 'Needs a connection',
  }[status]

  return (
    <View className="flex-1">
      <Touchable
        aria-label={`${title}, ${detail}`}
        aria-busy={isPending}
        disabled={!isDue || isPending}
        onPress={startCheckIn}
        className={`grow justify-center gap-0.5 rounded-card border p-3 ${TILE_CLASSES[status]}`}
      >
        {paidReward ? (
          <RewardCountUp reward={paidReward} />
        ) : (
          <>
            <View className="flex-row items-center gap-1.5">
              {status === 'done' && <Icon source={CircleCheck} size={18} tone="brand" />}
              <Text variant="subtitle" tone={isDue ? 'onBrand' : 'default'}>
                {title}
              </Text>
              {isPending && <Spinner tone="onBrand" />}
            </View>
            <Text variant="caption" tone={isDue ? 'onBrand' : 'muted'} className="-mr-2">
              {detail}
            </Text>
          </>
        )}
      </Touchable>
      {paidReward && <MarksBurst />}
    </View>
  )
}
