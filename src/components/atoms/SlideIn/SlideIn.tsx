import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'

const HasSlideStartedContext = createContext(true)

/** Wraps a screen or a sheet that slides in. The slide starts once its first render is on screen. */
export function SlideInScope({ children }: { children: ReactNode }): ReactElement {
  const [hasSlideStarted, setHasSlideStarted] = useState(false)
  useEffect(() => {
    const frame = requestAnimationFrame(() => setHasSlideStarted(true))
    return () => cancelAnimationFrame(frame)
  }, [])
  return <HasSlideStartedContext value={hasSlideStarted}>{children}</HasSlideStartedContext>
}

/**
 * Renders `children` during the slide instead of before it. Unlike `Deferred`, the render cannot be
 * interrupted, which suits content that the hunter is waiting for.
 */
export function AfterSlideStart({ children }: { children: ReactNode }): ReactNode {
  return useContext(HasSlideStartedContext) ? children : null
}
