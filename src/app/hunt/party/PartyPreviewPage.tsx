import { useIsFocused, useNavigation } from '@react-navigation/native'
import DoorClosed from 'lucide-react-native/icons/door-closed'
import type { ReactElement } from 'react'

import { hasErrorCode } from '../../../../core/contract/errors'
import { REGION_NAMES } from '../../../../core/contract/hunter'
import { getPartyCapacity, type PartyPreview } from '../../../../core/hunts'
import { Card, Text } from '../../../components/atoms'
import { EmptyView, Section } from '../../../components/molecules'
import { ScrollPage } from '../../../components/templates'
import { useApiQuery } from '../../../features/connection'
import { joinParts } from '../../../features/formatting/text'
import { formatRankRange } from '../../../features/hunt/format'
import { useHuntStore } from '../../../features/hunt/hunt-store'
import { useReceivedInvites } from '../../../features/social/queries'
import type { RootNavigation } from '../../../navigation/routes'
import { OfflineBanner } from '../../account/OfflineBanner'
import { QueryPlaceholder } from '../../shell/QueryPlaceholder'
import { PartyInviteFooter } from '../../social/party/PartyInviteFooter'
import { JoinButton } from '../board/JoinButton'
import { InPartyNotice } from '../parts/InPartyNotice'
import { RolledQuestCard } from '../parts/RolledQuestCard'
import { MemberList } from './MemberList'

const REFRESH_INTERVAL_MS = 5_000

function PreviewDetails({ party }: { party: PartyPreview }): ReactElement {
  const ownPartyId = useHuntStore((state) => state.party?.id)
  const { post, questId, members } = party
  const status = party.huntStartedAt === null ? 'Forming' : 'Hunting'
  return (
    <>
      {ownPartyId ? <InPartyNotice partyId={ownPartyId} /> : null}
      <RolledQuestCard questId={questId} caption={joinParts(status, REGION_NAMES[party.region])} />
      {post?.note ? (
        <Card>
          <Text>{post.note}</Text>
        </Card>
      ) : null}
      <Section
        title="Members"
        detail={joinParts(
          post && formatRankRange(post),
          `${members.length} of ${getPartyCapacity(questId)}`,
        )}
      >
        <MemberList party={party} />
      </Section>
    </>
  )
}

function PreviewPlaceholder({
  error,
  onRetry,
}: {
  error: Error | null
  onRetry: () => void
}): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  if (!hasErrorCode(error, 'party_closed')) {
    return <QueryPlaceholder subject="the party" query={{ error, refetch: onRetry }} />
  }
  return (
    <EmptyView
      icon={DoorClosed}
      title="This party is closed"
      hint="It has disbanded, or your seat or invite is gone."
      action={{
        label: 'Find another',
        onPress: () => navigation.popTo('Tabs', { screen: 'Hunt' }),
      }}
    />
  )
}

/** A party as a hunter outside it sees it, from the board or an invitation. */
export function PartyPreviewPage({ partyId }: { partyId: string }): ReactElement {
  const refetchInterval = useIsFocused() && REFRESH_INTERVAL_MS
  const { data, error, refetch } = useApiQuery(
    'getPartyPreview',
    { partyId },
    { gcTime: 0, refetchInterval: ({ state }) => state.data !== undefined && refetchInterval },
  )
  const party = hasErrorCode(error, 'party_closed') ? undefined : data
  const invite = useReceivedInvites('party').find((received) => received.party.id === partyId)
  return (
    <ScrollPage
      title="Party"
      toolbar={<OfflineBanner />}
      footer={
        party && invite ? (
          <PartyInviteFooter invite={invite} party={party} />
        ) : (
          party?.post && <JoinButton postId={party.post.id} size="regular" />
        )
      }
    >
      {party ? (
        <PreviewDetails party={party} />
      ) : (
        <PreviewPlaceholder error={error} onRetry={() => void refetch()} />
      )}
    </ScrollPage>
  )
}
