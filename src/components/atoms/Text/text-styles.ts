import { StyleSheet, type TextStyle } from 'react-native'

import { FONT_FAMILIES, TEXT_VARIANTS, type TextVariant, type TextWeight } from './variants'

const stylesByKey = new Map<string, TextStyle>()

/** Text is the most common element, so each combination shares one registered style. */
export function getTextStyle(
  variant: TextVariant,
  weight: TextWeight | undefined,
  color: string,
  isTabular: boolean,
): TextStyle {
  const key = `${variant} ${weight} ${color} ${isTabular}`
  const cachedStyle = stylesByKey.get(key)
  if (cachedStyle) return cachedStyle

  const { fontSize, lineHeight, weight: defaultWeight } = TEXT_VARIANTS[variant]
  const { style } = StyleSheet.create({
    style: {
      color,
      fontFamily: FONT_FAMILIES[weight ?? defaultWeight],
      fontSize,
      fontVariant: isTabular ? ['tabular-nums'] : undefined,
      lineHeight,
    },
  })
  stylesByKey.set(key, style)
  return style
}
