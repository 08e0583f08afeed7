import { useSafeAreaInsets } from 'react-native-safe-area-context'

export const TAB_BAR_HEIGHT = 66
const MIN_BOTTOM_INSET = 12

/** The distance from the screen's bottom edge to the floating bar or a pinned footer. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_INSET)
}

/** The distance from the screen's bottom edge to just above the floating bar. */
export function useTabBarClearance(): number {
  return useBottomInset() + TAB_BAR_HEIGHT + 8
}
