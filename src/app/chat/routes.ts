export type ChatRoutes = {
  ChatRoom: { roomId: string }
  ModerationQueue: undefined
}
