import type { chatErrors } from '../../../core/contract/chat'

export const CHAT_ERROR_MESSAGES: Record<keyof typeof chatErrors, string> = {
  muted: 'You are muted in this room.',
  not_room_member: 'This room is only for its members.',
  recipient_blocked: 'You blocked this hunter. Unblock them to send a message.',
  recipient_deleted: 'This hunter deleted their account.',
  invalid_image: 'That image couldn’t be posted.',
  too_many_conversations: 'You have started a lot of new conversations.',
}
