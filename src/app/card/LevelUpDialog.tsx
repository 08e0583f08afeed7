import { useEffect, useState, type ReactElement } from 'react'
import { View } from 'react-native'

import {
  findNextMilestoneItem,
  listUnlockedItems,
  type CosmeticItem,
} from '../../../core/progression'
import { Button, Card, Text } from '../../components/atoms'
import { LevelMedal } from '../../components/cosmetics'
import { Dialog } from '../../components/organisms'
import { SLOT_LABELS } from '../../features/card/format'
import { dismissLevelUp, type LevelUp } from '../../features/card/progression-events'
import { useEquipCosmetic } from '../../features/card/use-cosmetics'
import { playSuccessHaptic } from '../../features/feedback/haptics'
import type { AccountProps } from '../account/AccountGate'
import { CosmeticThumbnail } from './shop/CosmeticThumbnail'
import { OwnedStatus } from './shop/ItemStatus'

/** Lets the check-in's count-up finish first. */
const OPEN_DELAY_MS = 1_200

function UnlockedItem({ account, item }: AccountProps & { item: CosmeticItem }): ReactElement {
  const { mutate, isPending } = useEquipCosmetic()
  const { id: itemId, slot, name } = item
  return (
    <Card padding="none" className="overflow-hidden">
      <CosmeticThumbnail slot={slot} itemId={itemId} hunter={account} />
      <View className="min-h-16 flex-row items-center gap-2 px-3 py-2">
        <View className="flex-1">
          <Text variant="label">{name}</Text>
          <Text variant="caption" tone="muted">
            {SLOT_LABELS[slot].singular} unlocked
          </Text>
        </View>
        {account.equipped[slot] === itemId ? (
          <OwnedStatus label="Equipped" />
        ) : (
          <Button
            label="Equip"
            accessibilityLabel={`Equip ${name}`}
            variant="outline"
            size="compact"
            isBusy={isPending}
            onPress={() => mutate({ slot, itemId })}
          />
        )}
      </View>
    </Card>
  )
}

export function LevelUpDialog({
  account,
  previousLevel,
  level,
}: AccountProps & LevelUp): ReactElement {
  const [isVisible, setIsVisible] = useState(false)
  const nextItem = findNextMilestoneItem('level', level)

  useEffect(() => {
    const timer = setTimeout(() => {
      setIsVisible(true)
      playSuccessHaptic()
    }, OPEN_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])

  return (
    <Dialog isVisible={isVisible} onClose={dismissLevelUp} title={`You reached level ${level}`}>
      <LevelMedal level={level} />
      {listUnlockedItems('level', previousLevel, level).map((item) => (
        <UnlockedItem key={item.id} account={account} item={item} />
      ))}
      {nextItem && (
        <Text variant="caption" tone="muted" className="text-center">
          Next: {nextItem.name} at level {nextItem.milestone.count}
        </Text>
      )}
      <Button label="Continue" size="compact" onPress={dismissLevelUp} />
    </Dialog>
  )
}
