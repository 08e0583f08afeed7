import type { ReactElement } from 'react'
import { View } from 'react-native'

import { getPartyCapacity } from '../../../core/hunts'
import { CountBadge, Text, type TextProps } from '../../components/atoms'
import { useHuntPhase } from '../../features/hunt/hunt-store'
import { useReceivedInvites } from '../../features/social/queries'
import { ElapsedTime } from './parts/ElapsedTime'

const TEXT_PROPS: TextProps = {
  variant: 'micro',
  weight: 'bold',
  tone: 'onBrand',
  isFixedSize: true,
  numberOfLines: 1,
}

/** The Hunt tab's badge: pending invites, the search's clock, or the party's seats. */
export function MatchIndicator(): ReactElement | null {
  const phase = useHuntPhase()
  const inviteCount = useReceivedInvites('party').length
  if (inviteCount > 0) return <CountBadge count={inviteCount} />
  if (phase.name !== 'searching' && !('party' in phase)) return null
  return (
    <View className="h-[18px] w-9 items-center justify-center rounded-full bg-brand">
      {'party' in phase ? (
        <Text {...TEXT_PROPS}>
          {phase.party.members.length}/{getPartyCapacity(phase.party.questId)}
        </Text>
      ) : (
        <ElapsedTime since={phase.ticket.createdAt} {...TEXT_PROPS} />
      )}
    </View>
  )
}
