import type { Build } from '../../../core/builds'
import { requestConfirmation } from '../feedback/confirmation'
import { showToast } from '../feedback/toasts'
import { useBuildsStore } from './builds-store'
import { useDamageSwitchesStore } from './damage-switches-store'
import { useDraftStore } from './draft-store'
import { getCopyName } from './format'

async function reportOutcome(
  write: Promise<unknown>,
  successMessage: string,
  errorMessage: string,
): Promise<boolean> {
  try {
    await write
    showToast({ tone: 'success', message: successMessage })
    return true
  } catch {
    showToast({ tone: 'error', message: errorMessage })
    return false
  }
}

export async function startPlanner(): Promise<void> {
  await Promise.all([
    useDraftStore.getState().loadDrafts(),
    useDamageSwitchesStore.getState().loadSwitches(),
  ])
}

/** Resolves to whether the draft was saved. */
export function saveOpenDraft(): Promise<boolean> {
  return reportOutcome(
    useDraftStore.getState().saveDraft(),
    'Build saved',
    'The build couldn’t be saved. Your draft is still here: free up some space and try again.',
  )
}

export async function duplicateBuild(build: Build): Promise<void> {
  await reportOutcome(
    useBuildsStore.getState().addBuild({ ...build, name: getCopyName(build.name) }),
    'Build duplicated',
    'The copy couldn’t be saved. Free up some space and try again.',
  )
}

export async function confirmAndDeleteBuild(build: Build): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Delete this build?',
    message: `“${build.name}” will be gone for good.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  })
  if (!isConfirmed) return
  const deletion = useBuildsStore.getState().deleteBuild(build.id)
  if (await reportOutcome(deletion, 'Build deleted', 'The build couldn’t be deleted. Try again.')) {
    useDraftStore.getState().discardDraft(build.id)
  }
}

export async function confirmAndDiscardDraft(buildId: string): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Discard this draft?',
    message: 'Everything you haven’t saved in it will be lost.',
    confirmLabel: 'Discard',
    isDestructive: true,
  })
  if (isConfirmed) useDraftStore.getState().discardDraft(buildId)
}
