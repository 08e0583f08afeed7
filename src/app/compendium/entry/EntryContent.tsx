import { useMemo, useState, type ReactElement } from 'react'
import { FlatList, View } from 'react-native'

import { Chip, Text } from '../../../components/atoms'
import { ChipRow, PillTabs } from '../../../components/molecules'
import { useContentPadding } from '../../../components/templates'
import type { PageModel } from '../../../features/compendium/model'
import { BlockView } from '../blocks/BlockView'
import { useOpenLink } from '../use-open-link'
import { EntryHero } from './EntryHero'
import { EntryTiles } from './EntryTiles'

/**
 * FlashList measures a full screen of blocks before its first frame. FlatList shows the hero at
 * once and adds the blocks while the page slides in.
 */
export function EntryContent({ hero, summary, tiles, tabs, action }: PageModel): ReactElement {
  const contentPadding = useContentPadding(action !== undefined)
  const openLink = useOpenLink()
  const [tabLabel, setTabLabel] = useState('')
  const [viewLabel, setViewLabel] = useState('')
  const tab = tabs.find(({ label }) => label === tabLabel) ?? tabs[0]
  const view = tab?.views.find(({ label }) => label === viewLabel) ?? tab?.views[0]
  const blocks = useMemo(() => view?.buildBlocks() ?? [], [view])

  return (
    <FlatList
      contentContainerStyle={contentPadding}
      initialNumToRender={1}
      maxToRenderPerBatch={8}
      updateCellsBatchingPeriod={0}
      windowSize={5}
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
      keyExtractor={(_block, index) => `${view?.label}/${index}`}
      renderItem={({ item }) => <BlockView block={item} onOpen={openLink} />}
    />
  )
}
