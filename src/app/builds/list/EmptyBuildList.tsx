import Hammer from 'lucide-react-native/icons/hammer'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'

import { EmptyView, ErrorView, LoadingView } from '../../../components/molecules'
import { useBuildsStore } from '../../../features/builds/builds-store'
import { PlannerShortcuts } from './PlannerShortcuts'
import { useOpenEditor } from './use-open-editor'

export function EmptyBuildList(): ReactElement {
  const { status, ownerId, builds, loadBuilds } = useBuildsStore()
  const openEditor = useOpenEditor()

  if (status === 'loading') return <LoadingView message="Loading your builds" />
  if (status === 'error') {
    return (
      <ErrorView
        title="Couldn’t load your builds"
        message="This phone’s storage didn’t answer. Nothing was removed."
        onRetry={() => void loadBuilds(ownerId)}
      />
    )
  }
  if (builds.length > 0) {
    return (
      <EmptyView icon={SearchX} title="No matching builds" hint="Try another word or weapon." />
    )
  }
  // The shortcuts follow Create, which they would otherwise push under the bar of a small phone.
  return (
    <>
      <EmptyView
        icon={Hammer}
        title="No builds yet"
        hint="Choose your gear, or pick skills and let the optimizer find a set."
        action={{ label: 'Create', onPress: () => openEditor() }}
      />
      <PlannerShortcuts />
    </>
  )
}
