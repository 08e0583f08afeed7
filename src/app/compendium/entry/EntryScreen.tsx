import Bookmark from 'lucide-react-native/icons/bookmark'
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check'
import Search from 'lucide-react-native/icons/search'
import { useEffect, useMemo, useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { findEntry } from '../../../../core/catalog'
import { Chip, IconButton, Text } from '../../../components/atoms'
import { ChipRow, ErrorView, PillTabs } from '../../../components/molecules'
import { ListPage, Page } from '../../../components/templates'
import { useHistoryStore } from '../../../features/compendium/history-store'
import type { PageModel } from '../../../features/compendium/model'
import { buildPage } from '../../../features/compendium/pages'
import type { ScreenProps } from '../../../navigation/routes'
import { BlockView } from '../blocks/BlockView'
import { useOpenLink } from '../use-open-link'
import { EntryActionButton } from './EntryActionButton'
import { EntryHero } from './EntryHero'
import { EntryTiles } from './EntryTiles'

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

function EntryPage({ page, onSearch }: { page: PageModel; onSearch: () => void }): ReactElement {
  const { title, hero, summary, tiles, tabs, action } = page
  const { id } = hero.entry.record
  const openLink = useOpenLink()
  const [tabLabel, setTabLabel] = useState('')
  const [viewLabel, setViewLabel] = useState('')
  const tab = tabs.find(({ label }) => label === tabLabel) ?? tabs[0]
  const view = tab?.views.find(({ label }) => label === viewLabel) ?? tab?.views[0]
  const blocks = useMemo(() => view?.buildBlocks() ?? [], [view])

  useEffect(() => useHistoryStore.getState().recordVisit(id), [id])

  return (
    <ListPage
      title={title}
      actions={
        <>
          <IconButton icon={Search} label="Search the compendium" onPress={onSearch} />
          <BookmarkButton id={id} />
        </>
      }
      footer={action && <EntryActionButton action={action} />}
      ListHeaderComponent={
        <View className="gap-2 pb-1">
          <EntryHero {...hero} />
          {summary ? (
            <Text variant="subtitle" weight="regular" className="pt-2">
              {summary}
            </Text>
          ) : null}
          {tiles.length > 0 && <EntryTiles tiles={tiles} />}
          {tab && (
            <View>
              {tabs.length > 1 && (
                <PillTabs
                  tabs={tabs.map(({ label }) => ({ label, value: label }))}
                  value={tab.label}
                  onChange={setTabLabel}
                />
              )}
              {tab.views.length > 1 && (
                <ChipRow>
                  {tab.views.map(({ label }) => (
                    <Chip
                      key={label}
                      role="radio"
                      label={label}
                      isSelected={label === view?.label}
                      onPress={() => setViewLabel(label)}
                    />
                  ))}
                </ChipRow>
              )}
            </View>
          )}
        </View>
      }
      data={blocks}
      getItemType={({ type }) => type}
      ItemSeparatorComponent={null}
      renderItem={({ item }) => <BlockView block={item} onOpen={openLink} />}
    />
  )
}

export function EntryScreen({ route, navigation }: ScreenProps<'CompendiumEntry'>): ReactElement {
  const { id } = route.params
  const page = useMemo(() => {
    const entry = findEntry(id)
    return entry && buildPage(entry)
  }, [id])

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
    <EntryPage
      key={id}
      page={page}
      onSearch={() => navigation.popTo('Tabs', { screen: 'Compendium' })}
    />
  )
}
