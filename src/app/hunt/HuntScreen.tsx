import { useIsFocused, useNavigation } from '@react-navigation/native'
import Dices from 'lucide-react-native/icons/dices'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import type { PostFilter } from '../../../core/hunts'
import { IconButton, Text } from '../../components/atoms'
import { LoadingView, Notice } from '../../components/molecules'
import { ListPage } from '../../components/templates'
import { useIsOffline } from '../../features/connection'
import { useServerTime } from '../../features/connection/use-server-time'
import { useBoard } from '../../features/hunt/board/use-board'
import type { RootNavigation } from '../../navigation/routes'
import type { AccountProps } from '../account/AccountGate'
import { OfflineBanner } from '../account/OfflineBanner'
import { PartyInviteCards } from '../social/party/PartyInviteCards'
import { BoardFilters } from './board/BoardFilters'
import { BoardPlaceholder } from './board/BoardPlaceholder'
import { PostCard } from './board/PostCard'
import { HuntGate } from './HuntGate'
import { MatchPanel } from './search/MatchPanel'

const AGE_REFRESH_MS = 15_000
/** Past this offset a new post must not push the one under the hunter's thumb. */
const SCROLL_ANCHOR_OFFSET_DP = 400

function SoloRollButton(): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  return (
    <IconButton
      icon={Dices}
      label="Roll a solo hunt"
      onPress={() => navigation.navigate('SoloRoll')}
    />
  )
}

function HuntPage({ account }: AccountProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const [filter, setFilter] = useState<PostFilter>({})
  const [isScrolledDown, setIsScrolledDown] = useState(false)
  const board = useBoard(filter, useIsFocused())
  const now = useServerTime(AGE_REFRESH_MS)
  const isStale = !useIsOffline() && board.error !== null && Boolean(board.posts?.length)

  return (
    <ListPage
      title="Hunt"
      actions={
        <>
          <SoloRollButton />
          <IconButton
            icon={Plus}
            label="Post a hunt"
            onPress={() => navigation.navigate('CreatePost')}
          />
        </>
      }
      toolbar={
        isStale ? (
          <Notice
            tone="danger"
            message="The board couldn’t be updated."
            action={{ label: 'Retry', onPress: board.reload }}
          />
        ) : (
          <OfflineBanner />
        )
      }
      ListHeaderComponent={
        <View className="pb-1">
          <PartyInviteCards />
          <MatchPanel account={account} />
          <Text role="heading" variant="label" className="mt-4">
            Open hunts
          </Text>
          <BoardFilters filter={filter} hunterRank={account.hunterRank} onChange={setFilter} />
        </View>
      }
      data={board.posts ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PostCard post={item} account={account} now={now} />}
      onEndReached={board.loadMore}
      onScroll={({ nativeEvent }) =>
        setIsScrolledDown(nativeEvent.contentOffset.y > SCROLL_ANCHOR_OFFSET_DP)
      }
      maintainVisibleContentPosition={{ disabled: !isScrolledDown }}
      ListEmptyComponent={
        <BoardPlaceholder board={board} filter={filter} onClearFilter={() => setFilter({})} />
      }
      ListFooterComponent={
        board.isLoadingMore ? <LoadingView message="Loading older posts" /> : null
      }
    />
  )
}

export function HuntScreen(): ReactElement {
  return (
    <HuntGate title="Hunt" guestActions={<SoloRollButton />}>
      {(account) => <HuntPage account={account} />}
    </HuntGate>
  )
}
