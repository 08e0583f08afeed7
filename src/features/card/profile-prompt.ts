import { useEffect } from 'react'
import { create } from 'zustand'

import type { Platform } from '../../../core/contract/hunter'
import { useSessionStore } from '../account/session-store'

export interface HunterProfile {
  hunterRank: number
  platform: Platform
  crossplay: boolean
}

interface ProfilePromptState {
  /** Set while the dialog is open. */
  resolve: ((profile: HunterProfile | null) => void) | null
}

export const useProfilePromptStore = create<ProfilePromptState>(() => ({ resolve: null }))

function findHunterProfile(): HunterProfile | null {
  const { account } = useSessionStore.getState()
  if (!account?.hunterRank || !account.platform) return null
  const { hunterRank, platform, crossplay } = account
  return { hunterRank, platform, crossplay }
}

export function closeProfilePrompt(): void {
  useProfilePromptStore.getState().resolve?.(findHunterProfile())
  useProfilePromptStore.setState({ resolve: null })
}

async function requireHunterProfile(): Promise<HunterProfile | null> {
  closeProfilePrompt()
  return (
    findHunterProfile() ?? new Promise((resolve) => useProfilePromptStore.setState({ resolve }))
  )
}

/**
 * Returns a function that resolves to the hunter's rank and platform, asking for them if they are
 * unknown. It resolves to null when the hunter cancels or the calling component unmounts.
 */
export function useRequireHunterProfile(): () => Promise<HunterProfile | null> {
  useEffect(() => closeProfilePrompt, [])
  return requireHunterProfile
}
