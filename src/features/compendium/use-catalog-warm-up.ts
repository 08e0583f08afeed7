import { useEffect } from 'react'

import { CATALOG_KINDS } from '../../../core/catalog'
import { prepareSearch } from '../../../core/catalog/search'

const STEP_DELAY_MS = 50

/** Indexes one kind at a time after the screen appears, so that neither the tab nor the first keystroke waits for it. */
export function useCatalogWarmUp(): void {
  useEffect(() => {
    const timers = CATALOG_KINDS.map((kind, index) =>
      setTimeout(() => prepareSearch(kind), (index + 1) * STEP_DELAY_MS),
    )
    return () => timers.forEach((timer) => clearTimeout(timer))
  }, [])
}
