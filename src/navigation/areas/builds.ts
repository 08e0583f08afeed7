import Hammer from 'lucide-react-native/icons/hammer'

import { ArtianRollsScreen } from '../../app/builds/artian/ArtianRollsScreen'
import { CompareBuildsScreen } from '../../app/builds/compare/CompareBuildsScreen'
import { BuildDamageScreen } from '../../app/builds/damage/BuildDamageScreen'
import { BuildEditorScreen } from '../../app/builds/editor/BuildEditorScreen'
import { BuildsScreen } from '../../app/builds/list/BuildsScreen'
import { BuildMaterialsScreen } from '../../app/builds/materials/BuildMaterialsScreen'
import { DecorationPickerScreen } from '../../app/builds/pickers/DecorationPickerScreen'
import { EquipmentPickerScreen } from '../../app/builds/pickers/EquipmentPickerScreen'
import { startPlanner } from '../../features/builds/build-actions'
import type { AppArea } from '../app-area'

export const buildsArea: AppArea = {
  tab: { name: 'Builds', icon: Hammer, getScreen: () => BuildsScreen },
  screens: {
    ArtianRolls: () => ArtianRollsScreen,
    BuildDamage: () => BuildDamageScreen,
    BuildEditor: () => BuildEditorScreen,
    BuildMaterials: () => BuildMaterialsScreen,
    CompareBuilds: () => CompareBuildsScreen,
    DecorationPicker: () => DecorationPickerScreen,
    EquipmentPicker: () => EquipmentPickerScreen,
  },
  start: startPlanner,
}
