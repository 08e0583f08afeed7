export type CardRoutes = {
  /** A public guild card, by 8-character hunter ID. */
  HunterCard: { hunterId: string }
  Settings: undefined
  CommunityRules: undefined
  Privacy: undefined
}
