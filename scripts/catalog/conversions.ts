import { LOCALE_IDS, MONSTER_VARIANTS } from '../../core/catalog/enums'
import type { LocaleId, MonsterVariant, Rank, Recipe, SkillLevel } from '../../core/catalog/types'
import { capitalize } from '../../core/common/strings'
import { parseEnum, type Source } from './source'

/** Source id to level or amount. */
export type SourceCounts = Record<string, number>

/** A recipe whose materials still carry source ids. */
export interface SourceRecipe {
  id: string
  zenny: number
  inputs: SourceCounts
}

const MAX_LOW_RANK_RARITY = 4

export function toRank(rarity: number): Rank {
  return rarity <= MAX_LOW_RANK_RARITY ? 'low' : 'high'
}

export function toSlug(name: string): string {
  return (name.toLowerCase().match(/[a-z0-9]+/g) ?? []).join('-')
}

export function toDisplayName(key: string): string {
  return capitalize(key === 'paralyze' ? 'paralysis' : key)
}

export function toStatusKey(key: string): string {
  return key === 'blastblight' ? 'blast' : key
}

export function toLocaleId(name: string): LocaleId {
  return parseEnum(LOCALE_IDS, toSlug(name))
}

/** The sources record the Savage Omega Planetes quest as tempered. */
export function toVariant(monsterName: string, variant: string): MonsterVariant {
  const isSavage = monsterName === 'Omega Planetes' && variant === 'tempered'
  return isSavage ? 'savage' : parseEnum(MONSTER_VARIANTS, variant)
}

export function toSockets(sizes: number[]): number[] {
  return sizes.filter((size) => size > 0).sort((a, b) => b - a)
}

export function toSkillLevels(source: Source, levels: SourceCounts): SkillLevel[] {
  return Object.entries(levels)
    .map(([key, level]) => ({ skillId: source.ids.resolve('skill', key), level }))
    .sort((a, b) => b.level - a.level)
}

export function toRecipe(
  source: Source,
  { id, zenny, inputs }: SourceRecipe,
): Recipe & { id: string } {
  const materials = Object.entries(inputs)
    .map(([key, amount]) => ({ materialId: source.ids.resolve('material', key), amount }))
    .sort((a, b) => b.amount - a.amount)
  return { id, zenny, materials }
}

export function compareNames(a: { name: string }, b: { name: string }): number {
  return a.name.localeCompare(b.name, 'en')
}
