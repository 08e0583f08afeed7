import type { ReactElement } from 'react'

import { useSessionStore } from '../../features/account/session-store'
import { useLevelUpStore } from '../../features/card/progression-events'
import { LevelUpDialog } from './LevelUpDialog'
import { ProfilePrompt } from './profile/ProfilePrompt'

/** The dialogs that can open over any screen. */
export function CardOverlay(): ReactElement | null {
  const account = useSessionStore((state) => state.account)
  const levelUp = useLevelUpStore((state) => state.levelUp)
  if (!account) return null
  return (
    <>
      <ProfilePrompt account={account} />
      {levelUp && <LevelUpDialog account={account} {...levelUp} />}
    </>
  )
}
