import type { ReactElement } from 'react'
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'

import { useTheme } from '../../../theme'
import { getTextStyle } from './text-styles'
import {
  MAX_FONT_SCALE,
  TONE_ROLES,
  type TextVariant,
  type TextWeight,
  type Tone,
} from './variants'

/** On a phone, text in a row overflows instead of wrapping unless it may shrink. */
const styles = StyleSheet.create({ shrinkable: { flexShrink: 1, minWidth: 0 } })

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  weight?: TextWeight
  tone?: Tone
  /** Equal-width digits, for numbers that change or line up. */
  isTabular?: boolean
  /** Ignores the system font scale, for text in a fixed-size box. */
  isFixedSize?: boolean
}

export function Text({
  variant = 'body',
  weight,
  tone = 'default',
  isTabular = false,
  isFixedSize = false,
  className,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme()
  const textStyle = getTextStyle(variant, weight, colors[TONE_ROLES[tone]], isTabular)
  // NativeWind wraps each element in a stateful component, which text without classes can skip.
  const styleProps = className
    ? { className: `min-w-0 shrink ${className}`, style: [textStyle, style] }
    : { cssInterop: false, style: [textStyle, styles.shrinkable, style] }
  return (
    <NativeText
      allowFontScaling={!isFixedSize}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...styleProps}
      {...textProps}
    />
  )
}
