import { randomUUID } from 'expo-crypto'
import Dices from 'lucide-react-native/icons/dices'
import VoteIcon from 'lucide-react-native/icons/vote'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { HUNT_COMPLETE_QUESTION } from '../../../../core/hunts'
import { Button } from '../../../components/atoms'
import { useAction, useIsOffline } from '../../../features/connection'
import { confirmRoll, usePartyMutation } from '../../../features/hunt/party/party-actions'
import type { PartyProps } from './party-props'

export function PartyControls({
  party,
  userId,
  onAsk,
}: PartyProps & { onAsk: () => void }): ReactElement {
  const isOffline = useIsOffline()
  const rolling = useAction(confirmRoll)
  const starting = usePartyMutation('startHunt')
  const completing = usePartyMutation('startVote')
  const partyId = party.id
  const isHunting = party.huntStartedAt !== null
  const buttonProps = { size: 'compact', className: 'grow', isDisabled: isOffline } as const

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {!isHunting && (
        <Button
          {...buttonProps}
          label="Roll"
          icon={Dices}
          variant="outline"
          isBusy={rolling.isPending}
          onPress={() => rolling.mutate(party)}
        />
      )}
      <Button {...buttonProps} label="Vote" icon={VoteIcon} variant="outline" onPress={onAsk} />
      {!isHunting && party.leaderId === userId && (
        <Button
          {...buttonProps}
          label="Start hunt"
          isBusy={starting.isPending}
          onPress={() => starting.mutate({ partyId })}
        />
      )}
      {isHunting && (
        <Button
          {...buttonProps}
          label={HUNT_COMPLETE_QUESTION}
          isBusy={completing.isPending}
          onPress={() => completing.mutate({ partyId, requestId: randomUUID(), question: null })}
        />
      )}
    </View>
  )
}
