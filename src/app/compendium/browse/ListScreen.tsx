import { useState, type ReactElement } from 'react'

import { CATEGORIES } from '../../../features/compendium/browse/categories'
import type { Listing } from '../../../features/compendium/browse/listing'
import type { ScreenProps } from '../../../navigation/routes'
import { ResultsPage } from './ResultsPage'

export function ListScreen({ route }: ScreenProps<'CompendiumList'>): ReactElement {
  const [listing, setListing] = useState<Listing | null>(route.params)
  return (
    <ResultsPage
      title={CATEGORIES[route.params.category].label}
      listing={listing}
      onChangeListing={setListing}
    />
  )
}
