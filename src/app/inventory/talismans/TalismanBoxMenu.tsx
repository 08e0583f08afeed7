import Copy from 'lucide-react-native/icons/copy'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Eraser from 'lucide-react-native/icons/eraser'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'

import type { Talisman } from '../../../../core/builds'
import { formatTalismanList } from '../../../../core/builds/talismans'
import { IconButton } from '../../../components/atoms'
import { ActionSheet } from '../../../components/organisms'
import { copyText } from '../../../features/feedback/clipboard'
import { requestConfirmation } from '../../../features/feedback/confirmation'
import { showToast } from '../../../features/feedback/toasts'
import { formatCount } from '../../../features/formatting/numbers'
import { deleteTalismans, useInventoryStore } from '../../../features/inventory/inventory-store'

async function confirmDeletion(talismans: readonly Talisman[]): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: `Delete ${formatCount(talismans.length, 'talisman')}?`,
    message: 'Saved builds keep the talisman they wear.',
    confirmLabel: 'Delete',
    isDestructive: true,
  })
  if (isConfirmed) deleteTalismans(talismans)
}

export function TalismanBoxMenu({
  isOutclassed,
}: {
  isOutclassed: (talisman: Talisman) => boolean
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  const talismans = useInventoryStore((inventory) => inventory.appraisedTalismans)

  function deleteOutclassed(): void {
    const outclassed = talismans.filter(isOutclassed)
    if (outclassed.length > 0) void confirmDeletion(outclassed)
    else showToast({ tone: 'info', message: 'No talisman is outclassed' })
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More"
        isDisabled={talismans.length === 0}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title="Appraised talismans"
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: 'Copy list',
            description: 'In the text that other tools read',
            icon: Copy,
            onPress: () => void copyText(formatTalismanList(talismans), 'Talisman list'),
          },
          {
            label: 'Delete outclassed',
            description: 'Those that another of yours beats in every way',
            icon: Eraser,
            onPress: deleteOutclassed,
          },
          {
            label: 'Delete all',
            icon: Trash,
            isDestructive: true,
            onPress: () => void confirmDeletion(talismans),
          },
        ]}
      />
    </>
  )
}
