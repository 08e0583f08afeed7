import { useLayoutEffect, useRef, type ReactElement } from 'react'
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native'

/** Drops a layout event that arrives after its row has gone, on which FlashList would throw. */
export function ListCell({
  index,
  onLayout,
  ...viewProps
}: ViewProps & { index: number }): ReactElement {
  const currentIndexRef = useRef<number | null>(null)
  useLayoutEffect(() => {
    currentIndexRef.current = index
    return () => {
      currentIndexRef.current = null
    }
  }, [index])

  function handleLayout(event: LayoutChangeEvent): void {
    if (currentIndexRef.current === index) onLayout?.(event)
  }

  return <View cssInterop={false} {...viewProps} onLayout={handleLayout} />
}
