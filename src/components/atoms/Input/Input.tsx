import type { ReactElement, Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'

import { useTheme } from '../../../theme'
import { FONT_FAMILIES, MAX_FONT_SCALE } from '../Text/variants'

/** No line height: iOS shifts the text of a single-line input that has one. */
const FONT_STYLE = { fontFamily: FONT_FAMILIES.regular, fontSize: 16 }

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>
}

/** A themed text input without a frame. */
export function Input({ className = '', style, ...inputProps }: InputProps): ReactElement {
  const { colors, mode } = useTheme()
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.brand}
      keyboardAppearance={mode}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[FONT_STYLE, style]}
      className={`min-h-11 min-w-0 text-text outline-none ${className}`}
      {...inputProps}
    />
  )
}
