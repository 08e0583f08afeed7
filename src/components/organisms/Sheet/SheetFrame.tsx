import { usePortal } from '@gorhom/portal'
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactElement } from 'react'
import { create } from 'zustand'

import { useModalBehavior } from '../use-modal-behavior'
import { AnimatedSheet, SHEET_ANIMATION, type SheetContent } from './AnimatedSheet'

/** Lets the sheet that has just opened finish rendering first. */
const PRELOAD_DELAY_MS = 300

export interface SheetVisibility {
  isVisible: boolean
  onClose: () => void
}

const useOpenedSheetCount = create(() => 0)

function getPortalName(openedSheetCount: number): string {
  return `sheet-${openedSheetCount}`
}

/** A bottom sheet takes several frames to mount and measure, so the next one is mounted ahead. */
export function SheetPreloader(): null {
  const { addPortal } = usePortal()
  const name = useOpenedSheetCount(getPortalName)
  useEffect(() => {
    const timer = setTimeout(() => addPortal(name, <AnimatedSheet key={name} />), PRELOAD_DELAY_MS)
    return () => clearTimeout(timer)
  }, [addPortal, name])
  return null
}

/** Shows `content` in the preloaded sheet, or in a new one if that has yet to mount. */
function OpenSheet({ content }: { content: SheetContent }): null {
  const { updatePortal, removePortal } = usePortal()
  const nameRef = useRef('')
  useModalBehavior(true, content.onClose)

  const closeSheet = useEffectEvent((name: string) => {
    updatePortal(name, <AnimatedSheet key={name} content={content} isClosing />)
    setTimeout(() => removePortal(name), SHEET_ANIMATION.duration)
  })

  useLayoutEffect(() => {
    const name = getPortalName(useOpenedSheetCount.getState())
    useOpenedSheetCount.setState((count) => count + 1)
    nameRef.current = name
    return () => closeSheet(name)
  }, [])

  useLayoutEffect(() => {
    updatePortal(nameRef.current, <AnimatedSheet key={nameRef.current} content={content} />)
  }, [content, updatePortal])

  return null
}

/** A link or a notification can open another screen, which the sheet would cover. */
function FocusAwareSheet({ content }: { content: SheetContent }): ReactElement | null {
  return useIsFocused() ? <OpenSheet content={content} /> : null
}

export function SheetFrame({
  isVisible,
  ...content
}: SheetVisibility & SheetContent): ReactElement | null {
  return isVisible ? <FocusAwareSheet content={content} /> : null
}
