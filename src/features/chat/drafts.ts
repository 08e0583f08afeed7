import { create } from 'zustand'

import { getStoredChatDrafts, type ChatDraft } from '../../storage/chat-drafts'

/** Each party has a new room, so drafts that were never sent would otherwise accumulate. */
export const MAX_DRAFT_COUNT = 100

interface ChatDraftState {
  userId: string | null
  /** Unsent composer text, the most recently edited first. */
  drafts: ChatDraft[]
}

export const useChatDraftStore = create<ChatDraftState>(() => ({ userId: null, drafts: [] }))

function findDraftText(drafts: readonly ChatDraft[], roomId: string): string {
  return drafts.find((draft) => draft.roomId === roomId)?.text ?? ''
}

function saveDrafts(userId: string, drafts: ChatDraft[]): void {
  useChatDraftStore.setState({ drafts })
  getStoredChatDrafts(userId)
    .write(drafts)
    .catch((error: unknown) => console.warn('Storing the chat drafts failed', error))
}

/** Switches to that hunter's stored drafts. Text typed during the read takes precedence. */
export async function loadChatDrafts(userId: string | null): Promise<void> {
  useChatDraftStore.setState({ userId, drafts: [] })
  const storedDrafts = userId && (await getStoredChatDrafts(userId).read())
  const { userId: currentUserId, drafts } = useChatDraftStore.getState()
  if (!storedDrafts || currentUserId !== userId) return
  saveDrafts(userId, [
    ...drafts,
    ...storedDrafts.filter(({ roomId }) => !findDraftText(drafts, roomId)),
  ])
}

export function useChatDraft(roomId: string): string {
  return useChatDraftStore(({ drafts }) => findDraftText(drafts, roomId))
}

export function setChatDraft(roomId: string, text: string): void {
  const { userId, drafts } = useChatDraftStore.getState()
  if (!userId) return
  const otherDrafts = drafts.filter((draft) => draft.roomId !== roomId)
  saveDrafts(
    userId,
    text ? [{ roomId, text }, ...otherDrafts].slice(0, MAX_DRAFT_COUNT) : otherDrafts,
  )
}

export function appendToChatDraft(roomId: string, text: string): void {
  const draft = findDraftText(useChatDraftStore.getState().drafts, roomId)
  setChatDraft(roomId, draft ? `${draft}\n${text}` : text)
}
