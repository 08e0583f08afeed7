export type SocialRoutes = {
  Friends: undefined
  Guild: undefined
  BlockedHunters: undefined
}
