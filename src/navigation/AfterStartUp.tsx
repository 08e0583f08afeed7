import { createContext, useContext, type ReactNode } from 'react'

/** Whether every area's `finishStart` has run. */
export const IsStartUpCompleteContext = createContext(false)

/** Holds back whatever reads a store that loads after the landing screen has been drawn. */
export function AfterStartUp({ children }: { children: ReactNode }): ReactNode {
  return useContext(IsStartUpCompleteContext) ? children : null
}
