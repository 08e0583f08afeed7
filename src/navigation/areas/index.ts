import type { AppArea, TabDefinition } from '../app-area'
import { accountArea } from './account'
import { buildsArea } from './builds'
import { cardArea } from './card'
import { chatArea } from './chat'
import { compendiumArea } from './compendium'
import { huntArea } from './hunt'
import { inventoryArea } from './inventory'
import { optimizerArea } from './optimizer'
import { sharingArea } from './sharing'
import { socialArea } from './social'

/** In start order, which is also the order of the tabs. */
export const APP_AREAS: readonly AppArea[] = [
  accountArea,
  buildsArea,
  inventoryArea,
  optimizerArea,
  sharingArea,
  compendiumArea,
  huntArea,
  chatArea,
  socialArea,
  cardArea,
]

export const TABS: readonly TabDefinition[] = APP_AREAS.flatMap((area) => area.tab ?? [])
