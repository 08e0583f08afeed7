import { startTransition, useEffect, useMemo, useState } from 'react'

import type { Build, DamageSwitches } from '../../../core/builds'
import { runInSlices, type Steps } from '../../../core/optimizer'
import { idleScheduler } from '../device/idle-scheduler'
import { selectBuilds, type BuildListOptions } from './build-list'

const BUILDS_PER_STEP = 20

/** Fills the per-build caches that `selectBuilds` reads for `options`. */
function* prepareSelection(
  builds: readonly Build[],
  options: BuildListOptions,
  switches: DamageSwitches,
): Steps {
  for (let start = 0; start < builds.length; start += BUILDS_PER_STEP) {
    selectBuilds(builds.slice(start, start + BUILDS_PER_STEP), options, switches)
    yield
  }
}

/**
 * A first search or sort resolves every build, so new `options` are prepared in slices while the
 * list keeps the applied ones. `options` must be memoized.
 */
export function useListedBuilds(
  builds: readonly Build[],
  options: BuildListOptions,
  switches: DamageSwitches,
): { listedBuilds: Build[]; appliedOptions: BuildListOptions } {
  const [appliedOptions, setAppliedOptions] = useState(options)

  useEffect(() => {
    if (options === appliedOptions) return
    const run = new AbortController()
    void runInSlices(
      { steps: prepareSelection(builds, options, switches) },
      { scheduler: idleScheduler, signal: run.signal },
    ).then(() => {
      if (!run.signal.aborted) startTransition(() => setAppliedOptions(options))
    })
    return () => run.abort()
  }, [builds, options, appliedOptions, switches])

  const listedBuilds = useMemo(
    () => selectBuilds(builds, appliedOptions, switches),
    [builds, appliedOptions, switches],
  )
  return { listedBuilds, appliedOptions }
}
