export type SocialRoutes = {
  Friends: undefined
  Guild: undefined
  CreateGuild: undefined
  BlockedHunters: undefined
}
