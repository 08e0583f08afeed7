import Ban from 'lucide-react-native/icons/ban'
import Flag from 'lucide-react-native/icons/flag'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Swords from 'lucide-react-native/icons/swords'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import type { HunterSummary } from '../../../core/contract/hunter'
import { Button, Card } from '../../components/atoms'
import { Notice } from '../../components/molecules'
import { confirmBlock, unblockHunter } from '../../features/social/relation-actions'
import { getRelation } from '../../features/social/relations'
import { useSocialGraph } from '../../features/social/use-social-graph'
import { ReportSheet } from '../chat/ReportSheet'
import { FriendshipButton } from './friends/FriendshipButton'
import { ActionTile } from './parts/ActionTile'
import { QueryPlaceholder } from '../shell/QueryPlaceholder'
import { useContactActions } from './use-contact-actions'

/** Everything that a visitor can do from another hunter's guild card. */
export function HunterActions({ hunter }: { hunter: HunterSummary }): ReactElement | null {
  const graphQuery = useSocialGraph()
  const getContactActions = useContactActions()
  const [isReporting, setIsReporting] = useState(false)
  if (!graphQuery.data) return <QueryPlaceholder subject="your friends" query={graphQuery} />

  const relation = getRelation(graphQuery.data, hunter.id)
  if (relation.kind === 'self') return null
  const isBlocked = relation.kind === 'blocked'
  const { openConversation, sendPartyInvite, sendGuildInvite } = getContactActions(hunter)
  return (
    <View className="gap-2">
      {isBlocked ? (
        <Notice icon={Ban} message={`You blocked ${hunter.displayName}.`} />
      ) : (
        <View className="flex-row gap-2">
          <FriendshipButton hunter={hunter} relation={relation} />
          <Button
            label="Message"
            icon={MessageCircle}
            size="compact"
            variant={relation.kind === 'friend' ? 'primary' : 'outline'}
            onPress={openConversation}
            className="flex-1"
          />
        </View>
      )}
      <Card padding="none" className="flex-row">
        {!isBlocked && <ActionTile label="Party invite" icon={Swords} action={sendPartyInvite} />}
        {!isBlocked && sendGuildInvite && (
          <ActionTile label="Guild invite" icon={Flag} action={sendGuildInvite} />
        )}
        <ActionTile label="Report" icon={TriangleAlert} action={() => setIsReporting(true)} />
        <ActionTile
          label={isBlocked ? 'Unblock' : 'Block'}
          icon={Ban}
          isDestructive={!isBlocked}
          action={() => (isBlocked ? unblockHunter(hunter) : confirmBlock(hunter))}
        />
      </Card>
      <ReportSheet target={isReporting ? { hunter } : null} onClose={() => setIsReporting(false)} />
    </View>
  )
}
