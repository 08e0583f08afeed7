import { dequal } from 'dequal'
import { randomUUID } from 'expo-crypto'
import pLimit from 'p-limit'
import { create } from 'zustand'

import { EMPTY_LOADOUT, extractLoadout, type Build, type Loadout } from '../../../core/builds'
import { storedDrafts, type Draft } from '../../storage/builds-drafts'
import { showToastOnFailure } from '../feedback/toasts'
import { useInventoryStore } from '../inventory/inventory-store'
import { useBuildsStore } from './builds-store'

const MAX_UNDO_STEPS = 100

interface DraftState {
  /** The draft in the editor. */
  draft: Draft | null
  /** Earlier loadouts of `draft`, oldest first. */
  undoStack: Loadout[]
  /** Every owner's drafts that differ from their saved builds, most recently edited first. */
  unsavedDrafts: Draft[]
  loadDrafts: () => Promise<void>
  /** Opens the unsaved draft of `buildId` if there is one, and otherwise the saved build. */
  openBuild: (buildId: string) => void
  openNewBuild: () => void
  /** One undo step. Starts a new build if none is open. */
  applyLoadout: (loadout: Loadout) => void
  renameDraft: (name: string) => void
  undoEdit: () => void
  /** Rejects, and keeps the draft, if storage fails. */
  saveDraft: () => Promise<Build>
  discardDraft: (buildId: string) => void
  /** Removes a deleted account's drafts from this phone. */
  eraseDrafts: (ownerId: string) => void
}

function createUneditedDraft(buildId: string): Draft {
  const { ownerId, records } = useBuildsStore.getState()
  const build = records.get(buildId)?.build
  const { isTranscended } = useInventoryStore.getState()
  return {
    buildId,
    ownerId,
    name: build?.name ?? '',
    loadout: extractLoadout(build ?? { ...EMPTY_LOADOUT, isTranscended }),
  }
}

export const useDraftStore = create<DraftState>((set, get) => {
  // The first save assigns the build's id, which a second one must wait for.
  const enqueueSave = pLimit(1)

  function setUnsavedDrafts(unsavedDrafts: Draft[]): void {
    set({ unsavedDrafts })
    showToastOnFailure(
      storedDrafts.write(unsavedDrafts),
      'Your draft couldn’t be stored, so it lasts only until the app closes.',
    )
  }

  function findUnsavedDraft(buildId: string): Draft | undefined {
    return get().unsavedDrafts.find((draft) => draft.buildId === buildId)
  }

  function listOtherDrafts(buildId: string): Draft[] {
    return get().unsavedDrafts.filter((draft) => draft.buildId !== buildId)
  }

  function storeDraft(draft: Draft, previousBuildId: string): void {
    const others = listOtherDrafts(previousBuildId)
    setUnsavedDrafts(
      dequal(draft, createUneditedDraft(draft.buildId)) ? others : [draft, ...others],
    )
  }

  function setDraft(draft: Draft, previousBuildId = draft.buildId): void {
    set({ draft })
    storeDraft(draft, previousBuildId)
  }

  function getOrCreateDraft(): Draft {
    return get().draft ?? createUneditedDraft(randomUUID())
  }

  /** An account takes over the guest's drafts, as it does the guest's builds. */
  function switchOwner(ownerId: string | null): void {
    const { unsavedDrafts } = get()
    if (ownerId !== null && unsavedDrafts.some((draft) => draft.ownerId === null)) {
      setUnsavedDrafts(
        unsavedDrafts.map((draft) => ({ ...draft, ownerId: draft.ownerId ?? ownerId })),
      )
    }
    set({
      draft: get().unsavedDrafts.find((draft) => draft.ownerId === ownerId) ?? null,
      undoStack: [],
    })
  }

  /** An open build without edits follows its saved version, which sync can change. */
  function refreshUneditedDraft(): void {
    const { draft } = get()
    if (!draft || findUnsavedDraft(draft.buildId)) return
    const refreshed = createUneditedDraft(draft.buildId)
    if (!dequal(draft, refreshed)) set({ draft: refreshed })
  }

  useBuildsStore.subscribe((state, previous) => {
    if (state.ownerId !== previous.ownerId) switchOwner(state.ownerId)
    else if (state.status === 'ready') refreshUneditedDraft()
  })

  return {
    draft: null,
    undoStack: [],
    unsavedDrafts: [],

    async loadDrafts() {
      set({ unsavedDrafts: (await storedDrafts.read()) ?? [] })
      switchOwner(useBuildsStore.getState().ownerId)
    },

    openBuild(buildId) {
      if (get().draft?.buildId === buildId) return
      set({ draft: findUnsavedDraft(buildId) ?? createUneditedDraft(buildId), undoStack: [] })
    },

    openNewBuild: () => get().openBuild(randomUUID()),

    applyLoadout(source) {
      const draft = getOrCreateDraft()
      const loadout = extractLoadout(source)
      if (dequal(loadout, draft.loadout)) return
      set({ undoStack: [...get().undoStack, draft.loadout].slice(-MAX_UNDO_STEPS) })
      setDraft({ ...draft, loadout })
    },

    renameDraft: (name) => setDraft({ ...getOrCreateDraft(), name }),

    undoEdit() {
      const { draft, undoStack } = get()
      const loadout = undoStack.at(-1)
      if (!draft || !loadout) return
      set({ undoStack: undoStack.slice(0, -1) })
      setDraft({ ...draft, loadout })
    },

    saveDraft: () =>
      enqueueSave(async () => {
        const { buildId, name, loadout } = getOrCreateDraft()
        const build = await useBuildsStore.getState().saveBuild(buildId, { ...loadout, name })
        // The hunter may have edited the draft, or opened another, during the write.
        const { draft } = get()
        const unsavedDraft = findUnsavedDraft(buildId)
        if (draft?.buildId === buildId) setDraft({ ...draft, buildId: build.id }, buildId)
        else if (unsavedDraft) storeDraft({ ...unsavedDraft, buildId: build.id }, buildId)
        return build
      }),

    eraseDrafts: (ownerId) =>
      setUnsavedDrafts(get().unsavedDrafts.filter((draft) => draft.ownerId !== ownerId)),

    discardDraft(buildId) {
      setUnsavedDrafts(listOtherDrafts(buildId))
      if (get().draft?.buildId === buildId)
        set({ draft: createUneditedDraft(buildId), undoStack: [] })
    },
  }
})

export function useDraftLoadout(): Loadout {
  return useDraftStore((state) => state.draft?.loadout ?? EMPTY_LOADOUT)
}

export function getDraftLoadout(): Loadout {
  return useDraftStore.getState().draft?.loadout ?? EMPTY_LOADOUT
}

/** Applies `edit` to the open draft as one undo step. */
export function editDraft(edit: (loadout: Loadout) => Loadout): void {
  useDraftStore.getState().applyLoadout(edit(getDraftLoadout()))
}
