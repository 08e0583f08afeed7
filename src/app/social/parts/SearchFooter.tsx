import UserSearch from 'lucide-react-native/icons/user-search'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { EmptyView, Notice } from '../../../components/molecules'
import type { HunterSearch } from '../../../features/social/use-hunter-search'
import { QueryPlaceholder } from '../../shell/QueryPlaceholder'

export const SEARCH_PLACEHOLDER = 'Hunter ID or Discord name'

interface SearchFooterProps {
  search: HunterSearch
  resultCount: number
}

/** The footer of a list of search results. */
export function SearchFooter({ search, resultCount }: SearchFooterProps): ReactElement | null {
  if (search.isSearching || search.error)
    return <QueryPlaceholder subject="matches" query={search} />
  if (resultCount === 0) {
    return (
      <EmptyView
        icon={UserSearch}
        title="No hunter found"
        hint="Enter all 8 characters of the ID on their Whetstone card (not the in-game one), or their whole Discord name."
      />
    )
  }
  if (search.matches.every(({ matchedDiscordName }) => matchedDiscordName === null)) return null
  return (
    <View className="pt-3">
      <Notice message="Anyone can enter any Discord name. Check the hunter ID with your friend." />
    </View>
  )
}
