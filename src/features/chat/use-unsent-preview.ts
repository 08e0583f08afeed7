import { parseRoomId } from '../../../core/chat/room-id'
import type { RoomIdentity } from '../../../core/contract/chat'
import { useChatDraft } from './drafts'
import { formatExcerpt } from './format'
import { useOutboxStore } from './outbox'

/** One line for the room's last failed message, or else its draft. Null when it has neither. */
export function useUnsentPreview({ id: roomId, peer }: RoomIdentity): string | null {
  const draft = useChatDraft(roomId).trim()
  const failedEntry = useOutboxStore(({ entries }) =>
    entries.findLast(({ message, failure }) => failure && message.roomId === roomId),
  )
  if (failedEntry) return `Not sent: ${formatExcerpt(failedEntry.message.body) || 'a build'}`
  // A deleted hunter's room has no composer, so its draft could never be cleared.
  if (!peer && parseRoomId(roomId)?.kind === 'dm') return null
  return draft ? `Draft: ${formatExcerpt(draft)}` : null
}
