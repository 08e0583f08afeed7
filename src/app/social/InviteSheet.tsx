import Check from 'lucide-react-native/icons/check'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import type { HunterSummary } from '../../../core/contract/hunter'
import { Badge } from '../../components/atoms'
import { EmptyView, Notice, SearchField } from '../../components/molecules'
import { ListSheet, type SheetVisibility } from '../../components/organisms'
import { listSearchResults } from '../../features/social/hunter-list'
import { cancelInvite } from '../../features/social/invite-actions'
import { useIsPresenceKnown, useSocialQuery } from '../../features/social/queries'
import { findSentInvite } from '../../features/social/relations'
import { useHunterSearch } from '../../features/social/use-hunter-search'
import { QueryPlaceholder } from '../shell/QueryPlaceholder'
import { ActionButton } from './parts/ActionButton'
import { HunterRow } from './parts/HunterRow'
import { SEARCH_PLACEHOLDER, SearchFooter } from './parts/SearchFooter'

interface InviteSheetProps extends SheetVisibility {
  kind: 'party' | 'guild'
  group: { id: string; members: readonly { id: string }[] }
  capacity: number
  sendInvite: (hunter: HunterSummary) => Promise<unknown>
}

/** Offers friends and guildmates, and finds anyone else by hunter ID or Discord name. */
export function InviteSheet({
  kind,
  group,
  capacity,
  sendInvite,
  isVisible,
  onClose,
}: InviteSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('')
  const search = useHunterSearch(searchText)
  const friendsQuery = useSocialQuery('listFriends', { isPolling: isVisible })
  const guildQuery = useSocialQuery('getOwnGuild', { isPolling: isVisible })
  const isPresenceKnown = useIsPresenceKnown(friendsQuery, guildQuery)
  const guildmates = guildQuery.data?.guild?.members ?? []
  const invites = useSocialQuery('listInvites').data
  if (!isVisible && searchText) setSearchText('')

  const memberIds = new Set(group.members.map(({ id }) => id))
  const isFull = memberIds.size >= capacity
  const candidates = [...(friendsQuery.data ?? []), ...guildmates].filter(
    ({ id }) => !memberIds.has(id),
  )
  const results = isVisible ? listSearchResults(candidates, search.matches, searchText) : []

  function renderControl(hunter: HunterSummary): ReactElement {
    if (memberIds.has(hunter.id)) return <Badge label="Member" />
    const invite = findSentInvite(invites, hunter.id, group.id)
    return invite ? (
      <ActionButton
        label="Invited"
        accessibilityLabel={`Invited ${hunter.displayName}. Cancel invite`}
        icon={Check}
        variant="outline"
        action={() => cancelInvite(invite.id)}
      />
    ) : (
      <ActionButton
        label="Invite"
        accessibilityLabel={`Invite ${hunter.displayName}`}
        isDisabled={isFull}
        action={async () => void (await sendInvite(hunter))}
        className="min-w-20"
      />
    )
  }

  function renderFooter(): ReactElement | null {
    if (searchText) return <SearchFooter search={search} resultCount={results.length} />
    if (!friendsQuery.data) return <QueryPlaceholder subject="your friends" query={friendsQuery} />
    if (results.length > 0) return null
    return (
      <EmptyView
        icon={UserPlus}
        title="No friends to invite"
        hint="You can invite anyone by their hunter ID or Discord name."
      />
    )
  }

  return (
    <ListSheet
      title={`Invite to ${kind}`}
      isVisible={isVisible}
      onClose={onClose}
      toolbar={
        <>
          {isFull && <Notice tone="highlight" message={`Your ${kind} is full.`} />}
          <SearchField
            placeholder={SEARCH_PLACEHOLDER}
            onChangeText={(text) => setSearchText(text.trim())}
          />
        </>
      }
      data={results}
      scrollResetKey={searchText}
      keyExtractor={({ hunter }) => hunter.id}
      renderItem={({ item }) => (
        <View className="py-2.5">
          <HunterRow {...item} isPresenceKnown={isPresenceKnown} onOpen={onClose}>
            {renderControl(item.hunter)}
          </HunterRow>
        </View>
      )}
      ListFooterComponent={renderFooter()}
    />
  )
}
