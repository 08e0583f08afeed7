import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { isCosmeticId } from '../../../core/progression'
import { BACKDROP_IMAGES } from '../../assets/backdrops'
import { CARD_SCENE_IMAGES } from '../../assets/card-scenes'
import { SCENE_IMAGES } from '../../assets/scenes'
import { useTheme, type ThemeId } from '../../theme'

const THEME_SCENES: Record<ThemeId, number> = {
  ...SCENE_IMAGES,
  ...CARD_SCENE_IMAGES,
  whetstone: CARD_SCENE_IMAGES['base-camp'],
}

/** The enclosing theme's landscape, filling its parent. */
export function ThemeScene(): ReactElement {
  const { id } = useTheme()
  return (
    <Image
      source={THEME_SCENES[id]}
      accessibilityLabel=""
      contentPosition="right"
      style={StyleSheet.absoluteFill}
    />
  )
}

/** The enclosing theme's wallpaper. It is one color role, so the contrast test covers text on it. */
export function ThemeWallpaper(): ReactElement | null {
  const { id, colors } = useTheme()
  if (!isCosmeticId('theme', id)) return null
  return (
    <Image
      source={BACKDROP_IMAGES[id]}
      tintColor={colors.backdrop}
      cachePolicy="memory"
      accessibilityLabel=""
      contentPosition="top"
      style={StyleSheet.absoluteFill}
    />
  )
}
