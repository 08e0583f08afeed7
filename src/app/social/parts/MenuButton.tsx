import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { IconButton, Spinner } from '../../../components/atoms'
import { ActionSheet, type SheetAction } from '../../../components/organisms'
import { useAction } from '../../../features/connection'

export interface MenuItem extends Omit<SheetAction, 'onPress'> {
  action: () => Promise<void> | void
}

interface MenuButtonProps {
  title: string
  items: readonly MenuItem[]
}

/** Opens a menu, and turns into a spinner while the chosen item's action runs. */
export function MenuButton({ title, items }: MenuButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  const { isPending, mutate } = useAction(async (item: MenuItem) => item.action())
  return (
    <View className="size-11 items-center justify-center">
      {isPending ? (
        <Spinner />
      ) : (
        <IconButton
          icon={Ellipsis}
          label={`Options for ${title}`}
          onPress={() => setIsOpen(true)}
        />
      )}
      <ActionSheet
        title={title}
        actions={items.map((item) => ({ ...item, onPress: () => mutate(item) }))}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </View>
  )
}
