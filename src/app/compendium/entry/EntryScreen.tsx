import Bookmark from 'lucide-react-native/icons/bookmark'
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check'
import Search from 'lucide-react-native/icons/search'
import { useEffect, useMemo, type ReactElement } from 'react'

import { findEntry } from '../../../../core/catalog'
import { IconButton } from '../../../components/atoms'
import { ErrorView } from '../../../components/molecules'
import { Page } from '../../../components/templates'
import { useHistoryStore } from '../../../features/compendium/history-store'
import { buildPage } from '../../../features/compendium/pages'
import type { ScreenProps } from '../../../navigation/routes'
import { EntryActionButton } from './EntryActionButton'
import { EntryContent } from './EntryContent'

function BookmarkButton({ id }: { id: string }): ReactElement {
  const isBookmarked = useHistoryStore((state) => state.bookmarkIds.includes(id))
  return (
    <IconButton
      icon={isBookmarked ? BookmarkCheck : Bookmark}
      label={isBookmarked ? 'Remove bookmark' : 'Bookmark'}
      tone={isBookmarked ? 'accent' : 'brand'}
      onPress={() => useHistoryStore.getState().toggleBookmark(id)}
    />
  )
}

export function EntryScreen({ route, navigation }: ScreenProps<'CompendiumEntry'>): ReactElement {
  const { id } = route.params
  const page = useMemo(() => {
    const entry = findEntry(id)
    return entry && buildPage(entry)
  }, [id])

  useEffect(() => {
    if (page) useHistoryStore.getState().recordVisit(id)
  }, [id, page])

  if (!page) {
    return (
      <Page title="Compendium">
        <ErrorView
          title="Not in this compendium"
          message="This entry may be newer than your copy of Whetstone. Update the app to see it."
        />
      </Page>
    )
  }
  return (
    <Page
      hasLightBody
      title={page.title}
      actions={
        <>
          <IconButton
            icon={Search}
            label="Search the compendium"
            onPress={() => navigation.popTo('Tabs', { screen: 'Compendium' })}
          />
          <BookmarkButton id={id} />
        </>
      }
      footer={page.action && <EntryActionButton action={page.action} />}
    >
      <EntryContent key={id} {...page} />
    </Page>
  )
}
