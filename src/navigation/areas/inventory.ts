import { DecorationCountsScreen } from '../../app/inventory/DecorationCountsScreen'
import { ExcludedArmorScreen } from '../../app/inventory/ExcludedArmorScreen'
import { TalismanBoxScreen } from '../../app/inventory/talismans/TalismanBoxScreen'
import { TalismanEditorScreen } from '../../app/inventory/talismans/TalismanEditorScreen'
import { TalismanImportScreen } from '../../app/inventory/talismans/TalismanImportScreen'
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
  finishStart: loadInventory,
}
