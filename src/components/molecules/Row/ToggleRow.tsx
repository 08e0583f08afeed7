import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon, Touchable } from '../../atoms'
import { ROW_LAYOUT_CLASSES, RowLabel, type RowLabelProps } from './Row'

interface ToggleRowProps extends RowLabelProps {
  isChecked: boolean
  onChange: (isChecked: boolean) => void
  role?: 'switch' | 'checkbox' | 'radio'
  isDisabled?: boolean
}

function ToggleMark({ role, isChecked }: Pick<ToggleRowProps, 'role' | 'isChecked'>): ReactElement {
  const colorClass = isChecked ? 'border-brand bg-brand' : 'border-border-strong'
  if (role === 'switch') {
    return (
      <View className={`h-7 w-12 justify-center rounded-full border-2 px-0.5 ${colorClass}`}>
        <View
          className={`size-5 rounded-full ${isChecked ? 'self-end bg-on-brand' : 'bg-border-strong'}`}
        />
      </View>
    )
  }
  return (
    <View
      className={`size-6 items-center justify-center border-2 ${role === 'radio' ? 'rounded-full' : 'rounded-md'} ${colorClass}`}
    >
      {isChecked && <Icon source={Check} size={14} strokeWidth={3.5} tone="onBrand" />}
    </View>
  )
}

/** A row that is one switch, checkbox or radio button. */
export function ToggleRow({
  isChecked,
  onChange,
  role = 'switch',
  isDisabled = false,
  ...labelProps
}: ToggleRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      className={`${ROW_LAYOUT_CLASSES} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <RowLabel {...labelProps} />
      <ToggleMark role={role} isChecked={isChecked} />
    </Touchable>
  )
}
