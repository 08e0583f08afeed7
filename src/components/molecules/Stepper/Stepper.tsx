import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { IconButton, Text, type Tone } from '../../atoms'

interface StepperProps {
  /** Names the buttons: "Decrease {label}" and "Increase {label}". */
  label: string
  value: number
  min: number
  max: number
  onChange: (value: number) => void
  displayValue?: string
  tone?: Tone
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  displayValue,
  tone,
}: StepperProps): ReactElement {
  return (
    <View className="flex-row items-center rounded-full border border-border bg-surface">
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        tone="default"
        size={18}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        variant="subtitle"
        tone={tone}
        isTabular
        aria-live="polite"
        className="min-w-5 text-center"
      >
        {displayValue ?? value}
      </Text>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        tone="default"
        size={18}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  )
}
