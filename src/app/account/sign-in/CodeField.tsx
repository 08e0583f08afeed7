import type { ReactElement } from 'react'
import { View } from 'react-native'

import { CODE_LENGTH } from '../../../../core/contract/accounts'
import { Input, Text } from '../../../components/atoms'
import { FieldMessage } from '../../../components/molecules'
import { extractCodeDigits } from '../../../features/account/code-input'

const DIGIT_STYLE = {
  fontFamily: 'Inter-Bold',
  fontSize: 28,
  letterSpacing: 6,
  textAlign: 'center',
} as const

interface CodeFieldProps {
  value: string
  error?: string
  onChange: (digits: string) => void
}

export function CodeField({ value, error, onChange }: CodeFieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="label">Code</Text>
      {/* No `maxLength`: it would cut a pasted code short at its spaces. */}
      <Input
        aria-label="Code"
        value={value}
        onChangeText={(text) => onChange(extractCodeDigits(text))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        className={`h-16 rounded-input border bg-surface ${error ? 'border-danger' : 'border-brand'}`}
        style={DIGIT_STYLE}
      />
      <FieldMessage error={error} hint={`Type or paste the ${CODE_LENGTH} digits.`} />
    </View>
  )
}
