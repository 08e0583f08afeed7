import { create } from 'zustand'

/** Unsent composer text by room id, kept while the hunter moves between screens. */
export const useChatDraftStore = create<Partial<Record<string, string>>>(() => ({}))

export function setChatDraft(roomId: string, text: string): void {
  useChatDraftStore.setState({ [roomId]: text })
}

export function appendToChatDraft(roomId: string, text: string): void {
  const draft = useChatDraftStore.getState()[roomId]
  setChatDraft(roomId, draft ? `${draft}\n${text}` : text)
}
