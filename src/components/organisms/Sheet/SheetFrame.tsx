import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet'
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'

import { useTheme } from '../../../theme'
import { Retained } from '../../atoms'
import { ModalPortal } from '../ModalPortal'
import { Scrim } from '../Scrim'
import { useModalBehavior } from '../use-modal-behavior'

const ANIMATION = { duration: 200 }
const MAX_HEIGHT_FRACTION = 0.88
const FULL_HEIGHT_SNAP_POINTS = [`${MAX_HEIGHT_FRACTION * 100}%`]

export interface SheetVisibility {
  isVisible: boolean
  onClose: () => void
}

interface SheetFrameProps extends SheetVisibility {
  /** A full-height sheet is dragged by its handle only, leaving gestures to the list inside. */
  isFullHeight?: boolean
  children: ReactNode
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
    <View className="items-center pb-1 pt-2.5">
      <View className="h-1 w-9 rounded-full bg-border-strong" />
    </View>
  )
}

function AnimatedSheet({
  isVisible,
  onClose,
  isFullHeight = false,
  children,
}: SheetFrameProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null)
  const { height } = useWindowDimensions()
  const animatedIndex = useSharedValue(-1)
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }))

  useEffect(() => {
    if (!isVisible) sheetRef.current?.close()
  }, [isVisible])

  return (
    <View
      aria-hidden={!isVisible}
      accessibilityViewIsModal={isVisible}
      onAccessibilityEscape={onClose}
      className={`absolute inset-0 ${isVisible ? '' : 'pointer-events-none'}`}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Scrim onPress={onClose} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        enableDynamicSizing={!isFullHeight}
        enableContentPanningGesture={!isFullHeight}
        enablePanDownToClose
        maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={isVisible ? onClose : undefined}
      >
        <Retained isActive={isVisible}>{children}</Retained>
      </BottomSheet>
    </View>
  )
}

export function SheetFrame(props: SheetFrameProps): ReactElement | null {
  // A link or a notification can open another screen, which the sheet would cover.
  const isVisible = useIsFocused() && props.isVisible
  const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed')
  const [openCount, setOpenCount] = useState(0)
  useModalBehavior(isVisible, props.onClose)

  if (isVisible && phase !== 'open') {
    setPhase('open')
    setOpenCount(openCount + 1)
  }
  if (!isVisible && phase === 'open') setPhase('closing')

  useEffect(() => {
    if (phase !== 'closing') return
    const timer = setTimeout(() => setPhase('closed'), ANIMATION.duration)
    return () => clearTimeout(timer)
  }, [phase])

  if (phase === 'closed') return null
  return (
    <ModalPortal isActive={isVisible}>
      <AnimatedSheet key={openCount} {...props} isVisible={isVisible} />
    </ModalPortal>
  )
}
