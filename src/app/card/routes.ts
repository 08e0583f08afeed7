import type { CosmeticSlot } from '../../../core/progression'

export type CardRoutes = {
  /** A public guild card, by 8-character hunter ID. */
  HunterCard: { hunterId: string }
  EditProfile: undefined
  Shop: { slot?: CosmeticSlot } | undefined
  CosmeticPreview: { itemId: string }
  Cosmetics: undefined
  Rewards: undefined
  Settings: undefined
  Appearance: undefined
  CommunityRules: undefined
  Privacy: undefined
  Credits: undefined
  DeleteAccount: undefined
}
