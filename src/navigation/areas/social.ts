import { BlockedHuntersScreen } from '../../app/social/BlockedHuntersScreen'
import { CreateGuildScreen } from '../../app/social/CreateGuildScreen'
import { FriendsScreen } from '../../app/social/FriendsScreen'
import { GuildScreen } from '../../app/social/GuildScreen'
import { NotificationRouter } from '../../app/social/NotificationRouter'
import { startNotifications } from '../../features/notifications/start-notifications'
import { subscribeToSocialChanges } from '../../features/social/queries'
import type { AppArea } from '../app-area'

export const socialArea: AppArea = {
  screens: {
    Friends: () => FriendsScreen,
    Guild: () => GuildScreen,
    CreateGuild: () => CreateGuildScreen,
    BlockedHunters: () => BlockedHuntersScreen,
  },
  async finishStart() {
    subscribeToSocialChanges()
    await startNotifications()
  },
  Overlay: NotificationRouter,
}
