import { getSkill, type SkillLevel } from '../../../core/catalog'
import {
  createRelaxationSearch,
  createSetSearch,
  createStillFitsSearch,
  getGearIndex,
  listTargetSkillIds,
  setTargetLevel,
} from '../../../core/optimizer'
import type { SearchRequest } from './search-request'
import { createTaskStore } from './task-store'

export const useSetsStore = createTaskStore((request: SearchRequest) =>
  createSetSearch(getGearIndex(), request),
)

export const useStillFitsStore = createTaskStore((request: SearchRequest) =>
  createStillFitsSearch(getGearIndex(), request),
)

export const useRelaxationsStore = createTaskStore((request: SearchRequest) =>
  createRelaxationSearch(getGearIndex(), request),
)

const STORES = [useSetsStore, useStillFitsStore, useRelaxationsStore]

export function cancelSearches(): void {
  STORES.forEach((store) => store.getState().cancelTask())
}

export function resetSearches(): void {
  STORES.forEach((store) => store.getState().resetTask())
}

export function addExtraSkill(
  request: SearchRequest,
  extraSkill: SkillLevel | null,
): SearchRequest {
  if (!extraSkill) return request
  return setTargetLevel(request, getSkill(extraSkill.skillId), extraSkill.level)
}

/**
 * Finds the sets, then what still fits or, if there are none, what to relax. `extraSkill` narrows
 * only the sets, so the hunter can try one addition after another against the same targets.
 */
export async function runSearches(
  request: SearchRequest,
  extraSkill: SkillLevel | null,
): Promise<void> {
  if (listTargetSkillIds(request).length === 0) return resetSearches()

  const stillFits = useStillFitsStore.getState()
  const isStillFitsCurrent = stillFits.input === request && stillFits.status === 'complete'
  if (!isStillFitsCurrent) stillFits.resetTask()
  useRelaxationsStore.getState().resetTask()

  const isComplete = await useSetsStore.getState().startTask(addExtraSkill(request, extraSkill))
  if (!isComplete) return
  if (useSetsStore.getState().items.length === 0)
    await useRelaxationsStore.getState().startTask(request)
  else if (!isStillFitsCurrent) await stillFits.startTask(request)
}
