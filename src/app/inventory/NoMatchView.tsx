import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'

import { EmptyView } from '../../components/molecules'

export function NoMatchView(): ReactElement {
  return (
    <EmptyView
      icon={SearchX}
      title="Nothing matches"
      hint="Try another name or skill, or fewer letters."
    />
  )
}
