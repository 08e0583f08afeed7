import { useCallback, useEffect, useId } from 'react'
import { create } from 'zustand'

import type { Platform } from '../../../core/contract/hunter'
import { useSessionStore } from '../account/session-store'

interface HunterProfile {
  hunterRank: number
  platform: Platform
  crossplay: boolean
}

interface ProfilePromptState {
  /** Identifies the hook call that opened the dialog last. */
  callerId?: string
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

async function requireHunterProfile(callerId: string): Promise<HunterProfile | null> {
  closeProfilePrompt()
  return (
    findHunterProfile() ??
    new Promise((resolve) => useProfilePromptStore.setState({ callerId, resolve }))
  )
}

/**
 * Returns a function that resolves to the hunter's rank and platform, asking for them if they are
 * unknown. It resolves to null when the hunter cancels or the calling component unmounts.
 */
export function useRequireHunterProfile(): () => Promise<HunterProfile | null> {
  const callerId = useId()
  useEffect(() => {
    return () => {
      if (useProfilePromptStore.getState().callerId === callerId) closeProfilePrompt()
    }
  }, [callerId])
  return useCallback(() => requireHunterProfile(callerId), [callerId])
}
