import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { getPartyCapacity } from '../../../../core/hunts'
import { MonsterEmblem } from '../../../components/art'
import { Card, Icon, Text } from '../../../components/atoms'
import { getQuestView } from '../../../features/hunt/format'
import { useReceivedInvites } from '../../../features/social/queries'
import type { RootNavigation } from '../../../navigation/routes'

/** One card for each pending party invite. Each opens that party's room. */
export function PartyInviteCards(): ReactElement[] {
  const navigation = useNavigation<RootNavigation>()
  return useReceivedInvites('party').map(({ id, sender, party }) => {
    const quest = getQuestView(party.questId)
    return (
      <Card
        key={id}
        isSelected
        padding="tile"
        onPress={() => navigation.navigate('PartyRoom', { partyId: party.id })}
        className="mb-2.5 flex-row items-center gap-3"
      >
        <MonsterEmblem monsterId={quest.monsterId} size={44} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            Invite from {sender.displayName}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {party.memberCount} of {getPartyCapacity(party.questId)} · {quest.title}
          </Text>
        </View>
        <Icon source={ChevronRight} size={18} tone="brand" />
      </Card>
    )
  })
}
