import { Image, type ImageProps } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import type { LocaleId } from '../../../core/catalog'
import { SCENE_IMAGES } from '../../assets/scenes'

interface LocaleSceneProps {
  localeId: LocaleId
  /** Defaults to filling the parent. */
  style?: ImageProps['style']
}

/** A decorative landscape. Its landmarks are on the right, so a narrow frame crops the left. */
export function LocaleScene({
  localeId,
  style = StyleSheet.absoluteFill,
}: LocaleSceneProps): ReactElement {
  return (
    <Image
      source={SCENE_IMAGES[localeId]}
      accessibilityLabel=""
      contentPosition="right"
      style={style}
    />
  )
}
