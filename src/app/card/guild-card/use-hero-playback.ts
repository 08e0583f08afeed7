import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import type { ScrollViewProps } from 'react-native'

import { CARD_HERO_HEIGHT } from './CardHero'

interface HeroPlayback {
  isPlaying: boolean
  onScroll: ScrollViewProps['onScroll']
}

/** Plays a card at the top of a page only while the page is in front and the card is in view. */
export function useHeroPlayback(): HeroPlayback {
  const isFocused = useIsFocused()
  const [isInView, setIsInView] = useState(true)
  return {
    isPlaying: isFocused && isInView,
    onScroll: ({ nativeEvent }) => setIsInView(nativeEvent.contentOffset.y < CARD_HERO_HEIGHT),
  }
}
