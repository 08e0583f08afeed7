import type { CatalogEntry, CatalogKind, RecordsByKind } from '../../../../core/catalog'
import type { PageModel } from '../model'
import { buildDecorationPage, buildTalismanPage } from './accessory-pages'
import { buildArmorPage, buildArmorSetPage } from './armor-pages'
import { buildMaterialPage } from './material-page'
import { buildMonsterPage, buildSmallMonsterPage } from './monster-pages'
import { buildQuestPage } from './quest-page'
import { buildSkillPage } from './skill-page'
import { buildWeaponPage } from './weapon-page'

const PAGE_BUILDERS: { [Kind in CatalogKind]: (record: RecordsByKind[Kind]) => PageModel } = {
  monster: buildMonsterPage,
  skill: buildSkillPage,
  'small-monster': buildSmallMonsterPage,
  'armor-set': buildArmorSetPage,
  weapon: buildWeaponPage,
  decoration: buildDecorationPage,
  talisman: buildTalismanPage,
  armor: buildArmorPage,
  material: buildMaterialPage,
  quest: buildQuestPage,
}

export function buildPage<Kind extends CatalogKind>({
  kind,
  record,
}: CatalogEntry<Kind>): PageModel {
  return PAGE_BUILDERS[kind](record)
}
