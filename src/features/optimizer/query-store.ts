import { create } from 'zustand'

import { computeTotals, type Loadout } from '../../../core/builds'
import { findSkill, type Skill, type WeaponType } from '../../../core/catalog'
import {
  getTargetLevel,
  isBonus,
  listTargetSkillIds,
  MAX_SKILL_TARGETS,
  setTargetLevel,
  type Targets,
} from '../../../core/optimizer'
import { storedQuery, type SavedQuery } from '../../storage/optimizer-query'
import { showToast, showToastOnFailure } from '../feedback/toasts'

export type { SavedQuery }

const NO_TARGETS: Targets = { skills: [], bonuses: [], minFreeSlots: 0 }

export const useQueryStore = create<SavedQuery>(() => ({
  ...NO_TARGETS,
  weaponType: 'great-sword',
}))

export async function loadQuery(): Promise<void> {
  const query = (await storedQuery.read()) ?? useQueryStore.getInitialState()
  useQueryStore.setState({
    ...query,
    skills: query.skills.filter(({ skillId }) => findSkill(skillId)),
    bonuses: query.bonuses.filter(({ skillId }) => findSkill(skillId)),
  })
}

export function updateQuery(changes: Partial<SavedQuery>): void {
  useQueryStore.setState(changes)
  showToastOnFailure(
    storedQuery.write(useQueryStore.getState()),
    'Your targets couldn’t be stored, so they last only until the app closes.',
  )
}

/** A query without targets is a new one, so it starts from `weaponType`. */
export function applyDefaultWeaponType(weaponType: WeaponType): void {
  if (listTargetSkillIds(useQueryStore.getState()).length === 0) updateQuery({ weaponType })
}

/** Level 0 removes the target. */
export function updateTarget(skill: Skill, level: number): void {
  updateQuery(setTargetLevel(useQueryStore.getState(), skill, level))
}

/** Set bonuses and group skills do not count toward the limit. */
export function canAddTarget(targets: Targets, skill: Skill): boolean {
  return isBonus(skill) || targets.skills.length < MAX_SKILL_TARGETS
}

function replaceTargets(targets: Targets, message: string): void {
  const previous = useQueryStore.getState()
  const undoAction = { label: 'Undo', onPress: () => updateQuery(previous) }
  updateQuery(targets)
  showToast({
    tone: 'info',
    message,
    action: listTargetSkillIds(previous).length > 0 ? undoAction : undefined,
  })
}

/** Adds a skill at its cap, or a bonus at its first tier. With no room, it starts a new query. */
export function addTarget(skill: Skill): void {
  const query = useQueryStore.getState()
  if (getTargetLevel(query, skill) > 0) return
  const level = isBonus(skill) ? 1 : skill.maxLevel
  if (canAddTarget(query, skill)) updateTarget(skill, level)
  else replaceTargets(setTargetLevel(NO_TARGETS, skill, level), `New search for ${skill.name}`)
}

export function clearTargets(): void {
  replaceTargets(NO_TARGETS, 'Targets cleared')
}

export function seedTargets(loadout: Loadout): void {
  const { skills, bonuses } = computeTotals(loadout)
  replaceTargets(
    [...skills.slice(0, MAX_SKILL_TARGETS), ...bonuses].reduce(
      (targets, { skill, level }) => setTargetLevel(targets, skill, level),
      NO_TARGETS,
    ),
    skills.length > MAX_SKILL_TARGETS
      ? `Using this build’s ${MAX_SKILL_TARGETS} highest skills`
      : 'Using this build’s skills',
  )
}
