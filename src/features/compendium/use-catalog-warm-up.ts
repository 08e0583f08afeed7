import { useFocusEffect } from '@react-navigation/native'

import { CATALOG_KINDS, listEntries, type CatalogKind } from '../../../core/catalog'
import { prepareSearch } from '../../../core/catalog/search'
import { scheduleSteps } from '../device/schedule-steps'
import { buildPage } from './pages'

/** Building any one page loads the data and indexes that all pages of its kind share. */
function preparePages(kind: CatalogKind): void {
  listEntries(kind).slice(0, 1).forEach(buildPage)
}

function scheduleCatalogWarmUp(): () => void {
  return scheduleSteps(
    [prepareSearch, preparePages].flatMap((prepare) =>
      CATALOG_KINDS.map((kind) => () => prepare(kind)),
    ),
  )
}

/** Indexes in small steps after the screen appears, so that no tap or keystroke waits for an index. */
export function useCatalogWarmUp(): void {
  useFocusEffect(scheduleCatalogWarmUp)
}
