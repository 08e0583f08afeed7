import { useIsFocused } from '@react-navigation/native'
import Users from 'lucide-react-native/icons/users'
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { EmptyView, SearchField, Section } from '../../components/molecules'
import { ListPage } from '../../components/templates'
import { buildFriendList, buildSearchList } from '../../features/social/hunter-list'
import { useHunterSearch } from '../../features/social/use-hunter-search'
import { useSocialGraph } from '../../features/social/use-social-graph'
import { AccountGate, type AccountProps } from '../account/AccountGate'
import { OfflineBanner } from '../account/OfflineBanner'
import { QueryPlaceholder } from '../shell/QueryPlaceholder'
import { FriendCard } from './friends/FriendCard'
import { OwnIdCard } from './friends/OwnIdCard'
import { SEARCH_PLACEHOLDER, SearchFooter } from './parts/SearchFooter'
import { useContactActions } from './use-contact-actions'

const TITLE = 'Friends'

function FriendsPage({ account }: AccountProps): ReactElement {
  const [typedText, setTypedText] = useState('')
  const searchText = useDeferredValue(typedText.trim())
  const search = useHunterSearch(searchText)
  const graphQuery = useSocialGraph({ isPolling: useIsFocused() })
  const getContactActions = useContactActions()
  const { data: graph, isPresenceKnown } = graphQuery

  const items = useMemo(() => {
    if (!graph) return []
    return searchText ? buildSearchList(graph, search.matches, searchText) : buildFriendList(graph)
  }, [graph, search.matches, searchText])

  function renderFooter(): ReactElement | null {
    if (!graph) return <QueryPlaceholder subject="your friends" query={graphQuery} />
    if (searchText) return <SearchFooter search={search} resultCount={items.length} />
    if (items.length > 0) return null
    return (
      <EmptyView
        icon={Users}
        title="No friends yet"
        hint="Search for a hunter ID or a Discord name above, or tap any name in chat."
      />
    )
  }

  return (
    <ListPage
      title={TITLE}
      toolbar={
        <>
          <OfflineBanner />
          <SearchField placeholder={SEARCH_PLACEHOLDER} onChangeText={setTypedText} />
        </>
      }
      data={items}
      scrollResetKey={searchText}
      keyExtractor={(item) => (item.type === 'heading' ? item.title : item.hunter.id)}
      getItemType={(item) => (item.type === 'heading' ? item.type : item.relation.kind)}
      renderItem={({ item }) =>
        item.type === 'heading' ? (
          <View className="pt-1.5">
            <Section title={item.title} detail={isPresenceKnown ? item.presence : undefined} />
          </View>
        ) : (
          <FriendCard
            {...item}
            isPresenceKnown={isPresenceKnown}
            getContactActions={getContactActions}
          />
        )
      }
      ListHeaderComponent={
        searchText ? null : (
          <View className="pb-2.5">
            <OwnIdCard account={account} />
          </View>
        )
      }
      ListFooterComponent={renderFooter()}
    />
  )
}

export function FriendsScreen(): ReactElement {
  return <AccountGate title={TITLE}>{(account) => <FriendsPage account={account} />}</AccountGate>
}
