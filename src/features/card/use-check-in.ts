import { randomUUID } from 'expo-crypto'
import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

import type { Reward } from '../../../core/progression'
import { applyAccount } from '../account/session-store'
import { useApiMutation } from '../connection'
import { playSuccessHaptic } from '../feedback/haptics'
import { formatReward } from './format'

const PAID_REWARD_DISPLAY_MS = 3_500

interface CheckIn {
  startCheckIn: () => void
  isPending: boolean
  /** Set for a few seconds after a check-in from this phone. */
  paidReward: Reward | undefined
}

export function useCheckIn(): CheckIn {
  const { mutate, reset, data, isPending } = useApiMutation('checkIn', {
    onSuccess({ account, reward }) {
      applyAccount(account)
      playSuccessHaptic()
      AccessibilityInfo.announceForAccessibility(formatReward(reward))
    },
  })

  useEffect(() => {
    if (!data) return
    const timer = setTimeout(reset, PAID_REWARD_DISPLAY_MS)
    return () => clearTimeout(timer)
  }, [data, reset])

  return {
    startCheckIn: () => mutate({ requestId: randomUUID() }),
    isPending,
    paidReward: data?.reward,
  }
}
