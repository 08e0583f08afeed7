import { useMemo, type ReactElement, type ReactNode } from 'react'

import { summarizeBuild, type Build } from '../../../../core/builds'
import { useDamageSwitches } from '../../../features/builds/damage-switches-store'
import { BuildSummaryCard } from '../BuildSummaryCard'

interface SavedBuildCardProps {
  build: Build
  onPress: () => void
  action?: ReactNode
}

/** Summarizes its build on render, so a list computes figures only for its visible rows. */
export function SavedBuildCard({ build, ...cardProps }: SavedBuildCardProps): ReactElement {
  const switches = useDamageSwitches()
  const summary = useMemo(() => summarizeBuild(build, switches), [build, switches])
  return <BuildSummaryCard summary={summary} {...cardProps} />
}
