import Ban from 'lucide-react-native/icons/ban'
import Pin from 'lucide-react-native/icons/pin'
import PinOff from 'lucide-react-native/icons/pin-off'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { computeTotals, resolveLoadout, type Loadout } from '../../../../core/builds'
import type { Armor } from '../../../../core/catalog'
import { Button, Deferred, IconButton, Text } from '../../../components/atoms'
import { RowGroup } from '../../../components/molecules'
import { Sheet } from '../../../components/organisms'
import { describePiece } from '../../../features/builds/format'
import { showToast } from '../../../features/feedback/toasts'
import { joinParts } from '../../../features/formatting/text'
import {
  setArmorExcluded,
  setArmorPinned,
  useInventoryStore,
} from '../../../features/inventory/inventory-store'
import type { SetSummary } from '../../../features/optimizer/set-summary'
import { BonusSection } from '../../builds/editor/BonusSection'
import { SkillCard } from '../../builds/editor/SkillCard'
import { PieceGlyph } from '../../builds/parts/PieceGlyph'
import { SocketMarks } from '../../builds/parts/SocketMarks'

interface SetSheetProps {
  set: SetSummary | null
  onApply: (loadout: Loadout) => void
  onClose: () => void
}

/** Either button changes the results, so it also closes the sheet to show them. */
function ArmorRuleButtons({ armor, onClose }: { armor: Armor; onClose: () => void }): ReactElement {
  const { id, name } = armor
  const isPinned = useInventoryStore(({ pinnedArmorIds }) => pinnedArmorIds.includes(id))

  function togglePin(): void {
    onClose()
    setArmorPinned(id, !isPinned)
  }

  function excludePiece(): void {
    onClose()
    setArmorExcluded([id], true)
    const undoExclusion = (): void =>
      isPinned ? setArmorPinned(id, true) : setArmorExcluded([id], false)
    showToast({
      tone: 'info',
      message: `${name} excluded`,
      action: { label: 'Undo', onPress: undoExclusion },
    })
  }

  return (
    <View className="-ml-2 -mr-3 flex-row">
      <IconButton
        icon={isPinned ? PinOff : Pin}
        size={18}
        label={`${isPinned ? 'Unpin' : 'Pin'} ${name}`}
        onPress={togglePin}
      />
      <IconButton
        icon={Ban}
        size={18}
        tone="danger"
        label={`Exclude ${name}`}
        onPress={excludePiece}
      />
    </View>
  )
}

function SetDetails({
  loadout,
  onApply,
  onClose,
}: Omit<SetSheetProps, 'set'> & { loadout: Loadout }): ReactElement {
  const { weapon, armor, pieces } = resolveLoadout(loadout)
  const { skills, bonuses } = computeTotals(loadout)
  return (
    <>
      <Text variant="caption" tone="muted">
        Pin a piece to keep it in every set, or exclude it.
      </Text>
      <RowGroup>
        {pieces
          .filter(({ name }) => name !== null)
          .map((piece) => {
            const armorPiece = armor.find(({ part }) => part === piece.kind)
            const decorationNames = piece.sockets.flatMap(
              ({ decoration }) => decoration?.name ?? [],
            )
            return (
              <View key={piece.kind} className="-ml-1 flex-row items-center gap-2.5 py-2">
                <PieceGlyph
                  kind={piece.kind}
                  rarity={piece.rarity}
                  weaponType={weapon?.type}
                  isAppraised={loadout.talisman?.craftedId === null}
                />
                <View className="flex-1">
                  <View className="flex-row flex-wrap items-center gap-x-1.5">
                    <Text variant="label">{piece.name}</Text>
                    <SocketMarks sockets={piece.sockets} />
                  </View>
                  <Text variant="caption" tone="muted">
                    {describePiece(loadout, piece)}
                  </Text>
                  {decorationNames.length > 0 && (
                    <Text variant="caption">{joinParts(...decorationNames)}</Text>
                  )}
                </View>
                {armorPiece && <ArmorRuleButtons armor={armorPiece} onClose={onClose} />}
              </View>
            )
          })}
      </RowGroup>
      <Button
        label="Apply this set"
        onPress={() => {
          onClose()
          onApply(loadout)
        }}
      />
      <Deferred>
        <SkillCard skills={skills} />
        <BonusSection bonuses={bonuses.filter(({ activeTier }) => activeTier)} />
      </Deferred>
    </>
  )
}

export function SetSheet({ set, ...handlers }: SetSheetProps): ReactElement {
  return (
    <Sheet title={`Set #${set?.rank ?? ''}`} isVisible={set !== null} onClose={handlers.onClose}>
      {set && <SetDetails loadout={set.loadout} {...handlers} />}
    </Sheet>
  )
}
