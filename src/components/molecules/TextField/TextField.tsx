import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { Input, Text, type InputProps } from '../../atoms'
import { FieldMessage } from './FieldMessage'

export interface TextFieldProps extends InputProps {
  label: string
  hint?: string
  error?: string
}

export function TextField({
  label,
  hint,
  error,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false)
  const validBorderClass = isFocused ? 'border-brand' : 'border-border-strong'
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label">{label}</Text>
      <Input
        aria-label={label}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={`rounded-input border bg-surface p-3 ${error ? 'border-danger' : validBorderClass} ${inputProps.multiline ? 'h-28' : ''}`}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        {...inputProps}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  )
}
