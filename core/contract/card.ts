import { boolean, object, string } from 'yup'

import type { NamedLoadout } from '../builds/types'
import { WEAPON_TYPES } from '../catalog/enums'
import { COSMETIC_SLOTS } from '../progression/cosmetics'
import type { HuntRewardOutcome, Reward } from '../progression/rewards'
import { ALLOWS_BANNED, defineRoute, emptySchema } from './define'
import {
  displayNameSchema,
  hunterRankSchema,
  platformSchema,
  regionSchema,
  toHunterSummary,
  type Account,
  type HunterSummary,
} from './hunter'
import { textSchema, uuidSchema } from './schemas'

const MAX_ID_LENGTH = 64

export const cardErrors = {
  already_checked_in: 409,
  insufficient_currency: 409,
  item_already_owned: 409,
  item_not_for_sale: 409,
  item_not_owned: 403,
} as const

/** The part of an account that its guild card shows. */
export type PublicProfile = HunterSummary &
  Pick<Account, 'region' | 'xp' | 'huntsCompleted' | 'platform' | 'crossplay'>

export interface HunterCard extends PublicProfile {
  guild: { name: string; tag: string } | null
  favoriteBuild: NamedLoadout | null
}

export function toPublicProfile(account: Account): PublicProfile {
  const { region, xp, huntsCompleted, platform, crossplay } = account
  return { ...toHunterSummary(account), region, xp, huntsCompleted, platform, crossplay }
}

/** The stored form of a Discord username, whatever its case, character width or leading @. */
export function normalizeDiscordName(text: string): string {
  return text.normalize('NFKC').trim().replace(/^@\s*/, '').toLowerCase()
}

/** Blank text clears the name. */
export const discordNameSchema = textSchema({ min: 2, max: 37 })
  .transform((value: unknown) =>
    typeof value === 'string' ? normalizeDiscordName(value) || null : value,
  )
  .nullable()

export const profileSchema = object({
  displayName: displayNameSchema,
  region: regionSchema,
  hunterRank: hunterRankSchema,
  platform: platformSchema,
  crossplay: boolean().required(),
  mainWeapon: string().oneOf(WEAPON_TYPES).nullable().defined(),
  discordName: discordNameSchema,
  favoriteBuildId: uuidSchema.nullable(),
})

const itemIdSchema = string().max(MAX_ID_LENGTH).required()

export const cardRoutes = {
  checkIn: defineRoute('POST', '/checkin', object({ requestId: uuidSchema })).returns<{
    account: Account
    reward: Reward
  }>(),
  getHunterCard: defineRoute(
    'GET',
    '/cards/:hunterId',
    object({ hunterId: string().trim().uppercase().max(MAX_ID_LENGTH).required() }),
  ).returns<HunterCard>(),
  /** Changes only the fields that are present. */
  updateProfile: defineRoute('PATCH', '/me', profileSchema.partial()).returns<Account>(),
  /** The ids of the items bought. Milestone items follow from the account. */
  listPurchases: defineRoute('GET', '/shop/purchases', emptySchema).returns<string[]>(),
  buyCosmetic: defineRoute(
    'POST',
    '/shop/buy',
    object({ itemId: itemIdSchema, requestId: uuidSchema }),
  ).returns<Account>(),
  /** A null `itemId` empties the slot. */
  equipCosmetic: defineRoute(
    'PUT',
    '/me/equipped/:slot',
    object({ slot: string().oneOf(COSMETIC_SLOTS).required(), itemId: itemIdSchema.nullable() }),
  ).returns<Account>(),
  getPaidHuntCount: defineRoute('GET', '/me/paid-hunts', emptySchema).returns<{ count: number }>(),
  /** Everything but the builds and messages, which have no bound and are read in pages. */
  exportAccount: defineRoute('GET', '/me/export', emptySchema, ALLOWS_BANNED).returns<
    Record<string, unknown>
  >(),
  deleteAccount: defineRoute(
    'DELETE',
    '/me',
    object({ eraseMessages: boolean().required() }),
    ALLOWS_BANNED,
  ).returns(),
}

export interface CardServerEvents {
  'shop.purchase': { itemId: string }
  'hunt.reward': { outcome: HuntRewardOutcome }
}
