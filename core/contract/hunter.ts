import { string } from 'yup'

import type { WeaponType } from '../catalog/enums'
import { integerSchema, textSchema } from './schemas'

export const REGIONS = ['NA', 'EU', 'ASIA', 'JP', 'OCE', 'SA'] as const
export type Region = (typeof REGIONS)[number]
export const REGION_NAMES: Record<Region, string> = {
  NA: 'North America',
  EU: 'Europe',
  ASIA: 'Asia',
  JP: 'Japan',
  OCE: 'Oceania',
  SA: 'South America',
}

export const PLATFORMS = ['pc', 'playstation', 'xbox'] as const
export type Platform = (typeof PLATFORMS)[number]
export const PLATFORM_NAMES: Record<Platform, string> = {
  pc: 'PC',
  playstation: 'PlayStation',
  xbox: 'Xbox',
}

/** Uppercase letters and digits without the look-alikes 0, O, 1 and I. */
export const HUNTER_ID_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789'
export const HUNTER_ID_LENGTH = 8
export const MAX_HUNTER_RANK = 999

export const displayNameSchema = textSchema({ min: 3, max: 20 })
export const regionSchema = string().oneOf(REGIONS).required('Choose a region.')
export const platformSchema = string().oneOf(PLATFORMS).required('Choose a platform.')
export const hunterRankSchema = integerSchema(1, MAX_HUNTER_RANK)

/** The id of the cosmetic item in each slot. */
export interface EquippedCosmetics {
  theme: string | null
  effect: string | null
  halo: string | null
  banner: string | null
}

/** What any signed-in hunter may see of another. */
export interface HunterSummary {
  /** The account's UUID, named `userId` wherever another object refers to it. */
  id: string
  /** The public 8-character ID. */
  hunterId: string
  displayName: string
  hunterRank: number | null
  mainWeapon: WeaponType | null
  level: number
  equipped: EquippedCosmetics
}

/** What only the account's owner may see. */
export interface Account extends HunterSummary {
  email: string
  region: Region
  role: 'user' | 'mod'
  xp: number
  currency: number
  streak: number
  /** A UTC date as YYYY-MM-DD. */
  lastCheckIn: string | null
  discordName: string | null
  platform: Platform | null
  crossplay: boolean
  favoriteBuildId: string | null
  huntsCompleted: number
  mutedUntil: number | null
  bannedAt: number | null
  rulesAcceptedAt: number
  createdAt: number
  /** Incremented by every update, so the app can discard an account that arrives out of order. */
  version: number
}

export function toHunterSummary(hunter: HunterSummary): HunterSummary {
  const { id, hunterId, displayName, hunterRank, mainWeapon, level, equipped } = hunter
  return { id, hunterId, displayName, hunterRank, mainWeapon, level, equipped }
}
