import { isPublicRoom } from '../../../core/chat/room-id'
import { DAY_MS } from '../../../core/common/time'
import type { chatClientEvents, chatRoutes } from '../../../core/contract/chat'
import type { ServerContext } from '../kernel/context'
import type { ServerModule } from '../kernel/module'
import { anonymizeMessageBatch, exportMessages, leaveConversations } from './account-data'
import { getRoomSnapshot, listMessages } from './history'
import { createPublicFeed, getRoomChannel } from './public-feed'
import { markRead } from './read-receipts'
import { listRooms } from './room-list'
import { sendMessage } from './send'
import { getImage, uploadImage } from './uploads'

/** A closed room's messages are kept this long, so that reports about them can be reviewed. */
export const CLOSED_ROOM_RETENTION_MS = 30 * DAY_MS

export function createChatModule(
  context: ServerContext,
): ServerModule<typeof chatRoutes, typeof chatClientEvents> {
  const { hub, stores, clock } = context
  const publicFeed = createPublicFeed(context)
  return {
    routes: {
      listRooms: ({ hunter, input }) => listRooms(context, hunter.id, input.conversationLimit),
      listMessages: ({ hunter, input }) => listMessages(context, hunter.id, input),
      exportMessages: ({ hunter, input }) => exportMessages(context, hunter.id, input),
      uploadImage: ({ hunter, input }) => uploadImage(context, hunter.id, input),
      getImage: ({ hunter, input }) => getImage(context, hunter, input.id),
    },
    clientEvents: {
      async join({ input, connection }) {
        // Subscribing before reading leaves no moment in which a message could be missed.
        if (isPublicRoom(input.roomId)) await publicFeed.subscribe(connection, input.roomId)
        return getRoomSnapshot(context, connection.userId, input)
      },
      leave: ({ input, connection }) => hub.leave(connection, getRoomChannel(input.roomId)),
      send: ({ input, connection }) => sendMessage(context, connection.userId, input),
      read: ({ input, connection }) => markRead(context, connection.userId, input),
    },
    onBusGap: publicFeed.reset,
    async purge() {
      await stores.uploads.deleteExpired(clock.now())
      await stores.rooms.deleteClosedBefore(clock.now() - CLOSED_ROOM_RETENTION_MS)
    },
    deleteAccount: (tx, hunter) => leaveConversations(tx, hunter.id),
    eraseBatch: anonymizeMessageBatch,
  }
}
