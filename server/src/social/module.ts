import type { socialRoutes } from '../../../core/contract/social'
import type { ServerContext } from '../kernel/context'
import type { ServerModule } from '../kernel/module'
import { exportSocialData, prepareAccountDeletion } from './account-data'
import { blockHunter, listBlockedHunters, unblockHunter } from './blocks'
import { listFriends, removeFriend, requestFriend } from './friends'
import {
  disbandGuild,
  inviteToGuild,
  removeGuildMember,
  setGuildRole,
} from './guilds/guild-management'
import { createGuild, leaveGuild } from './guilds/guild-membership'
import { findOwnGuild } from './guilds/guild-reads'
import { findHunters } from './hunters'
import { acceptInvite, declineInvite } from './invites/invite-answers'
import { listInvites } from './invites/invite-list'
import { closeInvites, expireInvites, purgeInvites } from './invites/invites'
import { inviteToParty } from './invites/party-invites'
import { deliverNotification } from './notifications'

export function createSocialModule(context: ServerContext): ServerModule<typeof socialRoutes> {
  return {
    routes: {
      findHunters: ({ hunter, input }) => findHunters(context, hunter.id, input.query),
      listFriends: ({ hunter }) => listFriends(context, hunter.id),
      requestFriend: ({ hunter, input }) => requestFriend(context, hunter.id, input.userId),
      removeFriend: ({ hunter, input }) => removeFriend(context, hunter.id, input.userId),

      listInvites: ({ hunter }) => listInvites(context, hunter.id),
      inviteToParty: ({ hunter, input }) => inviteToParty(context, hunter.id, input.userId),
      acceptInvite: ({ hunter, input }) => acceptInvite(context, input.inviteId, hunter.id),
      declineInvite: ({ hunter, input }) => declineInvite(context, input.inviteId, hunter.id),
      async cancelInvite({ hunter, input }) {
        await closeInvites(context, { id: input.inviteId, fromId: hunter.id }, 'canceled')
      },

      getOwnGuild: async ({ hunter }) => ({ guild: await findOwnGuild(context, hunter.id) }),
      createGuild: ({ hunter, input }) => createGuild(context, hunter.id, input),
      inviteToGuild: ({ hunter, input }) => inviteToGuild(context, hunter.id, input),
      setGuildRole: ({ hunter, input }) => setGuildRole(context, hunter.id, input),
      removeGuildMember: ({ hunter, input }) => removeGuildMember(context, hunter.id, input),
      leaveGuild: ({ hunter, input }) => leaveGuild(context, input.guildId, hunter.id),
      disbandGuild: ({ hunter, input }) => disbandGuild(context, input.guildId, hunter.id),

      listBlockedHunters: ({ hunter }) => listBlockedHunters(context, hunter.id),
      blockHunter: ({ hunter, input }) => blockHunter(context, hunter.id, input.userId),
      unblockHunter: ({ hunter, input }) => unblockHunter(context, hunter.id, input.userId),

      setPushToken: ({ sessionId, input }) =>
        context.transaction((tx) => tx.stores.sessions.setPushToken(sessionId, input.pushToken)),
    },
    sweep: () => expireInvites(context),
    purge: () => purgeInvites(context),
    notify: (userId, notification) => deliverNotification(context, userId, notification),
    deleteAccount: (tx, hunter) => prepareAccountDeletion(tx, hunter.id),
    exportData: (hunter) => exportSocialData(context, hunter.id),
  }
}
