import SearchX from 'lucide-react-native/icons/search-x'
import {
  memo,
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { View } from 'react-native'

import { getEntry } from '../../../../core/catalog'
import { Text } from '../../../components/atoms'
import { DRAW_DISTANCE_DP, EmptyView, SearchField } from '../../../components/molecules'
import { ListPage } from '../../../components/templates'
import { CATEGORIES } from '../../../features/compendium/browse/categories'
import { listResultIds, type Listing } from '../../../features/compendium/browse/listing'
import { buildEntryRow } from '../../../features/compendium/rows'
import { formatInteger } from '../../../features/formatting/numbers'
import { EntryRow } from '../blocks/EntryRow'
import { useOpenLink, type OpenLink } from '../use-open-link'
import { FilterBar } from './FilterBar'

/** Keeps a fling from outrunning the rows. During a search, each keystroke would redraw them all. */
const BROWSING_DRAW_DISTANCE_DP = 2 * DRAW_DISTANCE_DP

interface ResultRowProps {
  id: string
  isFirst: boolean
  isLast: boolean
  onOpen: OpenLink
}

const ResultRow = memo(function ResultRow({ id, ...rowProps }: ResultRowProps): ReactElement {
  return <EntryRow row={buildEntryRow(getEntry(id))} {...rowProps} />
})

interface ResultsPageProps {
  title: string
  /** Null searches every category. */
  listing: Listing | null
  onChangeListing: (listing: Listing | null) => void
  categoryChips?: ReactNode
  /** Shown while there is neither a listing nor a query. */
  home?: { header: ReactElement; ids: string[]; footer: ReactElement }
}

export function ResultsPage({
  title,
  listing,
  onChangeListing,
  categoryChips,
  home,
}: ResultsPageProps): ReactElement {
  const openLink = useOpenLink()
  const [typedQuery, setTypedQuery] = useState('')
  const query = useDeferredValue(typedQuery).trim()
  const appliedListing = useDeferredValue(listing)
  const resultIds = useMemo(() => listResultIds(appliedListing, query), [appliedListing, query])
  const isHome = home !== undefined && !appliedListing && query === ''
  const ids = isHome ? home.ids : resultIds
  const lastIndex = ids.length - 1

  const renderItem = useCallback(
    ({ item, index }: { item: string; index: number }) => (
      <ResultRow id={item} isFirst={index === 0} isLast={index === lastIndex} onOpen={openLink} />
    ),
    [lastIndex, openLink],
  )

  function getEmptyAction(): { label: string; onPress: () => void } | undefined {
    if (!listing) return undefined
    if (Object.values(listing.filters).some(Boolean)) {
      return { label: 'Clear filters', onPress: () => onChangeListing({ ...listing, filters: {} }) }
    }
    return home && { label: 'Search everything', onPress: () => onChangeListing(null) }
  }

  const resultCount =
    ids.length === 0 ? null : (
      <Text variant="caption" tone="muted" aria-live="polite" className="pb-2">
        {ids.length === 1 ? '1 result' : `${formatInteger(ids.length)} results`}
      </Text>
    )
  return (
    <ListPage
      testID="compendium-results"
      title={title}
      toolbar={
        <View>
          <SearchField
            placeholder={
              listing
                ? `Search ${CATEGORIES[listing.category].label.toLowerCase()}`
                : 'Search everything'
            }
            onChangeText={setTypedQuery}
          />
          {categoryChips}
          {listing && (
            <FilterBar key={listing.category} listing={listing} onChange={onChangeListing} />
          )}
        </View>
      }
      data={ids}
      drawDistance={query === '' ? BROWSING_DRAW_DISTANCE_DP : DRAW_DISTANCE_DP}
      renderItem={renderItem}
      scrollResetKey={JSON.stringify([appliedListing, query])}
      ItemSeparatorComponent={null}
      ListHeaderComponent={isHome ? home.header : resultCount}
      // Hidden instead of unmounted, so that clearing a search does not render it again.
      ListFooterComponent={home && <View className={isHome ? '' : 'hidden'}>{home.footer}</View>}
      ListEmptyComponent={
        isHome ? null : (
          <EmptyView
            icon={SearchX}
            title="Nothing matches"
            hint="Try fewer words, or a monster, skill or weapon name."
            action={getEmptyAction()}
          />
        )
      }
    />
  )
}
