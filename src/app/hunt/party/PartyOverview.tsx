import { useIsFocused } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { getPartyCapacity } from '../../../../core/hunts'
import { Touchable } from '../../../components/atoms'
import { Notice } from '../../../components/molecules'
import { getQuestView } from '../../../features/hunt/format'
import { listPartyOccupants } from '../../../features/hunt/occupants'
import { describeRankShortfall } from '../../../features/hunt/party/party-view'
import { PartyEmblem } from '../parts/PartyEmblem'
import { QuestPanel } from '../parts/QuestPanel'
import { Seats } from '../parts/Seats'
import { MeetupCard } from './MeetupCard'
import type { PartyModal, PartyProps } from './party-props'
import { PartyControls } from './PartyControls'
import { VoteCard } from './VoteCard'
import { VoteResult } from './VoteResult'

/**
 * Everything above the chat. On a short screen the cards scroll and the controls stay in view. While
 * the keyboard is up, only an open vote remains.
 */
export function PartyOverview({
  party,
  userId,
  onOpen,
}: PartyProps & { onOpen: (modal: PartyModal) => void }): ReactElement {
  const isFocused = useIsFocused()
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible)
  const { vote, questId } = party
  const isVoting = vote?.result === 'pending'
  const rankShortfall = describeRankShortfall(party)
  const collapsibleStyle = { display: isKeyboardVisible ? 'none' : 'flex' } as const

  return (
    <View className={`gap-2 pb-2 ${isKeyboardVisible ? 'max-h-[30%]' : 'max-h-[72%]'}`}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="grow-0"
        contentContainerClassName="gap-2 px-4"
      >
        {isVoting && <VoteCard party={party} userId={userId} vote={vote} />}
        <View className="gap-2" style={collapsibleStyle}>
          {vote && !isVoting && <VoteResult key={vote.id} vote={vote} />}
          <QuestPanel
            questId={questId}
            caption={getQuestView(questId).subtitle}
            trailing={<PartyEmblem party={party} />}
          >
            <Touchable aria-label="Members" onPress={() => onOpen('members')}>
              <Seats
                occupants={listPartyOccupants(party, userId)}
                capacity={getPartyCapacity(questId)}
                isFilling={isFocused && party.isMatchmaking}
                size={44}
              />
            </Touchable>
          </QuestPanel>
          {rankShortfall ? <Notice tone="highlight" message={rankShortfall} /> : null}
          <MeetupCard
            party={party}
            userId={userId}
            onEdit={() => onOpen('meetup')}
            onShowSteps={() => onOpen('steps')}
          />
        </View>
      </ScrollView>
      {!isVoting && (
        <View className="px-4" style={collapsibleStyle}>
          <PartyControls party={party} userId={userId} onAsk={() => onOpen('question')} />
        </View>
      )}
    </View>
  )
}
