import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import { useTheme } from '../../../theme'
import {
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  TONE_ROLES,
  WEIGHT_CLASSES,
  type TextVariant,
  type TextWeight,
  type Tone,
} from './variants'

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
  className = '',
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme()
  const { sizeClass, weight: defaultWeight } = TEXT_VARIANTS[variant]
  return (
    <NativeText
      allowFontScaling={!isFixedSize}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // On a phone, text in a row overflows instead of wrapping unless it may shrink.
      className={`min-w-0 shrink ${sizeClass} ${WEIGHT_CLASSES[weight ?? defaultWeight]} ${className}`}
      style={[
        { color: colors[TONE_ROLES[tone]] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  )
}
