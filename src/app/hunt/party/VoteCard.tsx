import ThumbsDown from 'lucide-react-native/icons/thumbs-down'
import ThumbsUp from 'lucide-react-native/icons/thumbs-up'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { SECOND_MS } from '../../../../core/common/time'
import { VOTE_DURATION_MS, type Vote } from '../../../../core/hunts'
import { Button, Card, ProgressBar, Text } from '../../../components/atoms'
import { useIsOffline } from '../../../features/connection'
import { useServerTime } from '../../../features/connection/use-server-time'
import { formatTimer } from '../../../features/formatting/durations'
import { usePartyMutation } from '../../../features/hunt/party/party-actions'
import { describeVoteProgress } from '../../../features/hunt/party/party-view'
import type { PartyProps } from './party-props'

const BALLOTS = [
  { side: 'yes', label: 'Yes', icon: ThumbsUp },
  { side: 'no', label: 'No', icon: ThumbsDown },
] as const

export function VoteCard({ party, userId, vote }: PartyProps & { vote: Vote }): ReactElement {
  const remainingMs = Math.min(VOTE_DURATION_MS, vote.endsAt - useServerTime(SECOND_MS))
  const isOffline = useIsOffline()
  const voting = usePartyMutation('castVote')
  return (
    <Card isSelected padding="tile" className="gap-2">
      <View className="flex-row items-center gap-3">
        <View aria-live="polite" className="flex-1">
          <Text variant="subtitle">{vote.question}</Text>
          <Text variant="caption">{describeVoteProgress(vote, party.members.length)}</Text>
        </View>
        <Text role="timer" variant="heading" tone="brand" isTabular>
          {formatTimer(remainingMs)}
        </Text>
      </View>
      <ProgressBar fraction={remainingMs / VOTE_DURATION_MS} label="Time left to vote" />
      <View className="flex-row gap-2">
        {BALLOTS.map(({ side, label, icon }) => {
          const isYes = side === 'yes'
          const isChosen = vote[side].includes(userId)
          return (
            <Button
              key={side}
              label={`${label} · ${vote[side].length}`}
              accessibilityLabel={`${label}, ${vote[side].length} so far${isChosen ? ', your vote' : ''}`}
              icon={icon}
              variant={isChosen ? 'primary' : 'outline'}
              size="compact"
              isBusy={voting.isPending && voting.variables.isYes === isYes}
              isDisabled={isOffline}
              onPress={() => voting.mutate({ partyId: party.id, voteId: vote.id, isYes })}
              className="flex-1"
            />
          )
        })}
      </View>
    </Card>
  )
}
