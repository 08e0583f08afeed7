import { DecorationCountsScreen } from '../../app/inventory/DecorationCountsScreen'
import { ExcludedArmorScreen } from '../../app/inventory/ExcludedArmorScreen'
import { TalismanBoxScreen } from '../../app/inventory/TalismanBoxScreen'
import { TalismanEditorScreen } from '../../app/inventory/TalismanEditorScreen'
import { TalismanImportScreen } from '../../app/inventory/TalismanImportScreen'
import { loadInventory } from '../../features/inventory/inventory-store'
import type { AppArea } from '../app-area'

export const inventoryArea: AppArea = {
  screens: {
    TalismanBox: () => TalismanBoxScreen,
    TalismanEditor: () => TalismanEditorScreen,
    TalismanImport: () => TalismanImportScreen,
    DecorationCounts: () => DecorationCountsScreen,
    ExcludedArmor: () => ExcludedArmorScreen,
  },
  start: loadInventory,
}
