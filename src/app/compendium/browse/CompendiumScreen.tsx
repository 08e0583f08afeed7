import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState, type ReactElement } from 'react'
import { BackHandler, Platform, View } from 'react-native'

import { findEntry } from '../../../../core/catalog'
import { Chip } from '../../../components/atoms'
import { ChipRow } from '../../../components/molecules'
import {
  CATEGORIES,
  CATEGORY_IDS,
  type CategoryId,
} from '../../../features/compendium/browse/categories'
import type { Listing } from '../../../features/compendium/browse/listing'
import { useHistoryStore } from '../../../features/compendium/history-store'
import { useCatalogWarmUp } from '../../../features/compendium/use-catalog-warm-up'
import { HomeFooter, HomeHeader } from './CompendiumHome'
import { ResultsPage } from './ResultsPage'

export function CompendiumScreen(): ReactElement {
  const [listing, setListing] = useState<Listing | null>(null)
  const category = listing?.category
  const knownBookmarkIds = useHistoryStore((state) => state.bookmarkIds).filter((id) =>
    findEntry(id),
  )
  useCatalogWarmUp()

  useFocusEffect(
    useCallback(() => {
      if (!category || Platform.OS !== 'android') return undefined
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setListing(null)
        return true
      })
      return () => subscription.remove()
    }, [category]),
  )

  function toggleCategory(id: CategoryId): void {
    setListing(id === category ? null : { category: id, filters: {} })
  }

  return (
    <ResultsPage
      title="Compendium"
      listing={listing}
      onChangeListing={setListing}
      home={{
        header: <HomeHeader hasBookmarks={knownBookmarkIds.length > 0} />,
        ids: knownBookmarkIds,
        footer: <HomeFooter />,
      }}
      categoryChips={
        <View className="-mb-1 pt-1">
          <ChipRow>
            <Chip
              role="radio"
              label="All"
              isSelected={!category}
              onPress={() => setListing(null)}
            />
            {CATEGORY_IDS.map((id) => (
              <Chip
                key={id}
                role="radio"
                label={CATEGORIES[id].label}
                isSelected={id === category}
                onPress={() => toggleCategory(id)}
              />
            ))}
          </ChipRow>
        </View>
      }
    />
  )
}
