import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import type { PartyMember, PartyPreview } from '../../../../core/hunts'
import { Text } from '../../../components/atoms'
import { RowGroup } from '../../../components/molecules'
import { formatMemberDetails } from '../../../features/hunt/format'
import { HunterAvatar } from '../../card/HunterAvatar'
import { HunterName } from '../../card/HunterName'

interface MemberListProps {
  party: PartyPreview
  /** Runs before a member's guild card opens. */
  onOpenCard?: () => void
  renderActions?: (member: PartyMember) => ReactNode
}

export function MemberList({ party, onOpenCard, renderActions }: MemberListProps): ReactElement {
  return (
    <RowGroup>
      {party.members.map((member) => (
        <View key={member.id} testID="party-member" className="flex-row gap-3 py-3">
          <HunterAvatar hunter={member} />
          <View className="flex-1">
            <View className="flex-row">
              <HunterName hunter={member} onPress={onOpenCard} />
            </View>
            <Text variant="caption" tone="muted">
              {member.id === party.leaderId && (
                <Text variant="caption" weight="semibold" tone="highlight">
                  Leader ·{' '}
                </Text>
              )}
              {formatMemberDetails(member)}
            </Text>
            {renderActions?.(member)}
          </View>
        </View>
      ))}
    </RowGroup>
  )
}
