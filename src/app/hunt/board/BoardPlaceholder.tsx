import { useNavigation } from '@react-navigation/native'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import SearchX from 'lucide-react-native/icons/search-x'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'

import type { PostFilter } from '../../../../core/hunts'
import { Button } from '../../../components/atoms'
import { EmptyView, ErrorView, LoadingView } from '../../../components/molecules'
import { describeError, useIsOffline } from '../../../features/connection'
import type { Board } from '../../../features/hunt/board/use-board'
import type { RootNavigation } from '../../../navigation/routes'

interface BoardPlaceholderProps {
  board: Board
  filter: PostFilter
  onClearFilter: () => void
}

/** Stands in for the posts while there are none to show. */
export function BoardPlaceholder({
  board,
  filter,
  onClearFilter,
}: BoardPlaceholderProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  if (useIsOffline()) {
    return (
      <EmptyView
        icon={WifiOff}
        title="The board needs a connection"
        hint="Until it’s back, roll a hunt of your own."
        action={{
          label: 'Roll a hunt',
          variant: 'outline',
          onPress: () => navigation.navigate('SoloRoll'),
        }}
      />
    )
  }
  if (board.error)
    return (
      <ErrorView
        title="Couldn’t load the board"
        message={describeError(board.error)}
        onRetry={board.reload}
      />
    )
  if (!board.posts) return <LoadingView message="Loading the board" />

  const postAction = {
    label: 'Create a post',
    onPress: () => navigation.navigate('CreatePost', { questId: filter.questId }),
  }
  if (Object.values(filter).every((value) => value === undefined)) {
    return (
      <EmptyView
        icon={ClipboardList}
        title="No open hunts"
        hint="Post one, and hunters can join it for the next hour."
        action={postAction}
      />
    )
  }
  return (
    <EmptyView
      icon={SearchX}
      title="No hunts match"
      hint="Loosen the filters, or post this hunt yourself."
      action={postAction}
    >
      <Button label="Clear filters" variant="plain" size="compact" onPress={onClearFilter} />
    </EmptyView>
  )
}
