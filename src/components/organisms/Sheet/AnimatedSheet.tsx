import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet'
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { Easing } from 'react-native-reanimated'

import { useTheme } from '../../../theme'
import { AfterSlideStart, SlideInScope } from '../../atoms'
import { Scrim } from '../Scrim'
import { MIN_SHEET_HEADER_HEIGHT, SheetHeader } from './SheetHeader'

export const SHEET_ANIMATION = { duration: 200, easing: Easing.out(Easing.cubic) }
const MAX_HEIGHT_FRACTION = 0.88
const HANDLE_HEIGHT = 18
/** The sheet starts to rise at the tap, and takes its real height once its body has rendered. */
const UNMEASURED_BODY_HEIGHT = 160

export interface SheetContent {
  title: string
  /** A full-height sheet is dragged by its handle only, leaving gestures to the list inside. */
  isFullHeight?: boolean
  renderBody: (onHeightChange: (bodyHeight: number) => void) => ReactNode
  onClose: () => void
}

interface AnimatedSheetProps {
  /** Absent while the sheet waits, mounted and invisible, for the next tap that opens one. */
  content?: SheetContent
  isClosing?: boolean
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View
      style={[
        style,
        { backgroundColor: colors.page, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
      ]}
    />
  )
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center pt-2.5" style={{ height: HANDLE_HEIGHT }}>
      <View className="h-1 w-9 rounded-full bg-border-strong" />
    </View>
  )
}

/** Opens once and closes once. */
export function AnimatedSheet({ content, isClosing = false }: AnimatedSheetProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null)
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION
  const [headerHeight, setHeaderHeight] = useState(MIN_SHEET_HEADER_HEIGHT)
  const [bodyHeight, setBodyHeight] = useState(UNMEASURED_BODY_HEIGHT)
  const height = content?.isFullHeight
    ? maxHeight
    : Math.min(maxHeight, HANDLE_HEIGHT + headerHeight + bodyHeight)
  const isOpen = content !== undefined && !isClosing
  const onClose = isOpen ? content.onClose : undefined

  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose()
  }, [isClosing])

  return (
    <View
      aria-hidden={!isOpen}
      accessibilityViewIsModal={isOpen}
      onAccessibilityEscape={onClose}
      testID="sheet-overlay"
      style={[
        StyleSheet.absoluteFill,
        { opacity: content ? 1 : 0, pointerEvents: isOpen ? 'auto' : 'none' },
      ]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {
            opacity: isOpen ? 1 : 0,
            transitionProperty: 'opacity',
            transitionDuration: SHEET_ANIMATION.duration,
          },
        ]}
      >
        {content && <Scrim onPress={content.onClose} />}
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SHEET_ANIMATION}
        snapPoints={[height]}
        // Dynamic sizing holds back the opening animation for as long as there is no content.
        enableDynamicSizing={!content}
        enableContentPanningGesture={!content?.isFullHeight}
        enablePanDownToClose
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        {content && (
          <View role="dialog" aria-label={content.title} style={{ height: height - HANDLE_HEIGHT }}>
            <SheetHeader
              title={content.title}
              onClose={content.onClose}
              onHeightChange={setHeaderHeight}
            />
            <SlideInScope>
              <AfterSlideStart>{content.renderBody(setBodyHeight)}</AfterSlideStart>
            </SlideInScope>
          </View>
        )}
      </BottomSheet>
    </View>
  )
}
