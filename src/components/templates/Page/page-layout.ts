import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'

import { useBottomInset, useTabBarClearance } from '../tab-bar-geometry'

const GUTTER = 16

export function useIsTabPage(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined
}

/** Padding that keeps scrolled content clear of the floating bar and the home indicator. */
export function useContentPadding(hasFooter: boolean): {
  paddingHorizontal: number
  paddingTop: number
  paddingBottom: number
} {
  const tabBarClearance = useTabBarClearance()
  const bottomInset = useBottomInset()
  const obscuredHeight = useIsTabPage() ? tabBarClearance : bottomInset
  return {
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: GUTTER + (hasFooter ? 0 : obscuredHeight),
  }
}
