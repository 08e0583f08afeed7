import { create } from 'zustand'

import { storedCompendiumHistory, type CompendiumHistory } from '../../storage/compendium-history'
import { showToastOnFailure } from '../feedback/toasts'

const MAX_RECENT_COUNT = 10

interface HistoryState extends CompendiumHistory {
  loadHistory(): Promise<void>
  toggleBookmark(id: string): void
  recordVisit(id: string): void
  clearRecents(): void
}

export const useHistoryStore = create<HistoryState>((set, get) => {
  function saveHistory(changes: Partial<CompendiumHistory>): void {
    set(changes)
    const { bookmarkIds, recentIds } = get()
    showToastOnFailure(
      storedCompendiumHistory.write({ bookmarkIds, recentIds }),
      'Your bookmarks and recent pages couldn’t be saved.',
    )
  }

  return {
    bookmarkIds: [],
    recentIds: [],
    loadHistory: async () => set((await storedCompendiumHistory.read()) ?? {}),
    toggleBookmark(id) {
      const { bookmarkIds } = get()
      saveHistory({
        bookmarkIds: bookmarkIds.includes(id)
          ? bookmarkIds.filter((other) => other !== id)
          : [id, ...bookmarkIds],
      })
    },
    recordVisit(id) {
      const otherIds = get().recentIds.filter((other) => other !== id)
      saveHistory({ recentIds: [id, ...otherIds].slice(0, MAX_RECENT_COUNT) })
    },
    clearRecents: () => saveHistory({ recentIds: [] }),
  }
})
