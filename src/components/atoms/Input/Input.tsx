import type { ReactElement, Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'

import { useTheme } from '../../../theme'
import { MAX_FONT_SCALE } from '../Text/variants'

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>
}

/** A themed text input without a frame. */
export function Input({ className = '', ...inputProps }: InputProps): ReactElement {
  const { colors, mode } = useTheme()
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.brand}
      keyboardAppearance={mode}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // No line height: iOS shifts the text of a single-line input that has one.
      className={`min-h-11 min-w-0 font-regular text-[16px] text-text outline-none ${className}`}
      {...inputProps}
    />
  )
}
