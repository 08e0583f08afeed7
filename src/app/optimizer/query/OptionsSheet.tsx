import { useNavigation } from '@react-navigation/native'
import Ban from 'lucide-react-native/icons/ban'
import Eraser from 'lucide-react-native/icons/eraser'
import Gem from 'lucide-react-native/icons/gem'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Package from 'lucide-react-native/icons/package'
import type { ReactElement } from 'react'

import {
  computeTotals,
  MAX_SOCKETS_PER_PIECE,
  PIECE_KINDS,
  type Loadout,
} from '../../../../core/builds'
import { listTargetSkillIds } from '../../../../core/optimizer'
import { Row, RowGroup, Stepper, ToggleRow } from '../../../components/molecules'
import { Sheet, type SheetVisibility } from '../../../components/organisms'
import { updateInventory, useInventoryStore } from '../../../features/inventory/inventory-store'
import {
  clearTargets,
  seedTargets,
  updateQuery,
  useQueryStore,
} from '../../../features/optimizer/query-store'
import type { RootNavigation } from '../../../navigation/routes'

const MAX_FREE_SLOTS = PIECE_KINDS.length * MAX_SOCKETS_PER_PIECE

interface OptionsSheetProps extends SheetVisibility {
  editorLoadout: Loadout
}

function Options({ editorLoadout, onClose }: Omit<OptionsSheetProps, 'isVisible'>): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const query = useQueryStore()
  const { isLowRankOnly, isTranscended, decorationCounts, excludedArmorIds } = useInventoryStore()
  const limitedCount = Object.keys(decorationCounts).length
  const canSeed = computeTotals(editorLoadout).skills.length > 0
  const canClear = listTargetSkillIds(query).length > 0

  function closeAndRun(action: () => void): void {
    onClose()
    action()
  }

  return (
    <>
      <RowGroup>
        <Row
          title="Free slots"
          subtitle="Leave at least this many empty"
          trailing={
            <Stepper
              label="free slots"
              value={query.minFreeSlots}
              min={0}
              max={MAX_FREE_SLOTS}
              onChange={(minFreeSlots) => updateQuery({ minFreeSlots })}
            />
          }
        />
        <ToggleRow
          title="Low rank only"
          subtitle="Weapons, armor, talismans and decorations"
          isChecked={isLowRankOnly}
          onChange={(isChecked) => updateInventory({ isLowRankOnly: isChecked })}
        />
        <ToggleRow
          title="Transcended armor"
          subtitle="From HR 100: extra slots and defense"
          isChecked={isTranscended}
          onChange={(isChecked) => updateInventory({ isTranscended: isChecked })}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon={Package}
          title="Talisman box"
          onPress={() => closeAndRun(() => navigation.navigate('TalismanBox'))}
        />
        <Row
          icon={Gem}
          title="Decorations"
          subtitle={limitedCount > 0 ? `${limitedCount} limited` : 'Unlimited'}
          onPress={() => closeAndRun(() => navigation.navigate('DecorationCounts'))}
        />
        <Row
          icon={Ban}
          title="Excluded armor"
          value={excludedArmorIds.length > 0 ? String(excludedArmorIds.length) : 'None'}
          onPress={() => closeAndRun(() => navigation.navigate('ExcludedArmor'))}
        />
      </RowGroup>
      {(canSeed || canClear) && (
        <RowGroup>
          {canSeed && (
            <Row
              icon={ListChecks}
              title="Use this build’s skills"
              trailing={null}
              onPress={() => closeAndRun(() => seedTargets(editorLoadout))}
            />
          )}
          {canClear && (
            <Row
              icon={Eraser}
              title="Clear targets"
              isDestructive
              trailing={null}
              onPress={() => closeAndRun(clearTargets)}
            />
          )}
        </RowGroup>
      )}
    </>
  )
}

export function OptionsSheet({ isVisible, ...optionsProps }: OptionsSheetProps): ReactElement {
  return (
    <Sheet title="Search options" isVisible={isVisible} onClose={optionsProps.onClose}>
      <Options {...optionsProps} />
    </Sheet>
  )
}
