import { parseRoomId } from '../../../core/chat/room-id'
import type { Message, MessageStatus, RoomIdentity } from '../../../core/contract/chat'
import { REGION_NAMES, type HunterSummary } from '../../../core/contract/hunter'

export const STATUS_PLACEHOLDERS: Record<Exclude<MessageStatus, 'visible'>, string> = {
  hidden: 'Hidden until a moderator reviews it',
  removed: 'Removed by a moderator',
  erased: 'Message deleted',
}

const EXCERPT_LENGTH = 80

export function getDisplayName(hunter: HunterSummary | null): string {
  return hunter?.displayName ?? 'Deleted hunter'
}

/** Without `identity`, names the kind of room. */
export function getRoomTitle(roomId: string, identity?: RoomIdentity | null): string {
  const address = parseRoomId(roomId)
  switch (address?.kind) {
    case 'world':
      return 'World'
    case 'region':
      return REGION_NAMES[address.region]
    case 'guild':
      return identity?.groupName ?? 'Guild chat'
    case 'party':
      return 'Party chat'
    case 'dm':
      return identity ? getDisplayName(identity.peer) : 'Direct message'
    case undefined:
      return 'Chat'
  }
}

export function formatNotice({ sender, body }: Message): string {
  return sender ? `${sender.displayName} ${body}` : body
}

/** The start of `text` on one line, cut between code points. */
export function formatExcerpt(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '))
  const excerpt = characters.slice(0, EXCERPT_LENGTH).join('')
  return characters.length > EXCERPT_LENGTH ? `${excerpt}…` : excerpt
}

/** One line for a list of rooms. */
export function formatPreview(message: Message, userId: string | undefined): string {
  if (message.status !== 'visible') return STATUS_PLACEHOLDERS[message.status]
  if (message.kind === 'notice') return formatNotice(message)
  const text = formatExcerpt(message.body) || 'Shared a build'
  if (message.sender?.id === userId) return `You: ${text}`
  return parseRoomId(message.roomId)?.kind === 'dm'
    ? text
    : `${getDisplayName(message.sender)}: ${text}`
}
