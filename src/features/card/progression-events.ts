import { create } from 'zustand'

import type { Account } from '../../../core/contract/hunter'
import {
  HUNT_REWARD,
  listUnlockedItems,
  MAX_PAID_HUNTS_PER_DAY,
  MIN_PAID_HUNT_MINUTES,
  type HuntRewardOutcome,
} from '../../../core/progression'
import { applyAccount, useSessionStore } from '../account/session-store'
import { callApi, invalidateApiQueries, onServerEvent, showErrorToast } from '../connection'
import { showToast } from '../feedback/toasts'
import { formatReward, SLOT_LABELS } from './format'

const HUNT_REWARD_MESSAGES: Record<HuntRewardOutcome, string> = {
  paid: `Hunt reward: ${formatReward(HUNT_REWARD)}`,
  tooShort: `Added to your card. Hunts under ${MIN_PAID_HUNT_MINUTES} minutes pay no reward.`,
  dailyCapReached: `Added to your card. You have had all ${MAX_PAID_HUNTS_PER_DAY} hunt rewards for today.`,
}

export interface LevelUp {
  previousLevel: number
  level: number
}

export const useLevelUpStore = create<{ levelUp: LevelUp | null }>(() => ({ levelUp: null }))

export function dismissLevelUp(): void {
  useLevelUpStore.setState({ levelUp: null })
}

function announceProgress(previous: Account, current: Account): void {
  if (current.level > previous.level) {
    useLevelUpStore.setState(({ levelUp }) => ({
      levelUp: { previousLevel: levelUp?.previousLevel ?? previous.level, level: current.level },
    }))
  }
  // A toast, because a dialog would cover the party room while the party plans its next hunt.
  for (const item of listUnlockedItems('hunts', previous.huntsCompleted, current.huntsCompleted)) {
    const equipItem = (): void =>
      void callApi('equipCosmetic', { slot: item.slot, itemId: item.id }).then(
        applyAccount,
        showErrorToast,
      )
    showToast({
      tone: 'success',
      message: `${SLOT_LABELS[item.slot].singular} earned: ${item.name}`,
      action: { label: 'Equip', onPress: equipItem },
    })
  }
}

export function subscribeToProgression(): void {
  useSessionStore.subscribe(({ account }, { account: previous }) => {
    if (account && account.id === previous?.id) announceProgress(previous, account)
    else dismissLevelUp()
  })
  onServerEvent('shop.purchase', () => invalidateApiQueries('listPurchases'))
  onServerEvent('hunt.reward', ({ outcome }) => {
    invalidateApiQueries('getPaidHuntCount')
    showToast({
      tone: outcome === 'paid' ? 'success' : 'info',
      message: HUNT_REWARD_MESSAGES[outcome],
    })
  })
}
