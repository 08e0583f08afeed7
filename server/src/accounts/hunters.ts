import { randomInt, randomUUID } from 'node:crypto'

import { ApiError } from '../../../core/contract/errors'
import { HUNTER_ID_ALPHABET, HUNTER_ID_LENGTH, type Account } from '../../../core/contract/hunter'
import type { Context, ServerContext } from '../kernel/context'
import type { HunterChanges } from './stores'

const MAX_HUNTER_ID_ATTEMPTS = 10

export type NewHunter = Pick<Account, 'email' | 'displayName' | 'region'> & HunterChanges

function generateHunterId(): string {
  const pickCharacter = (): string =>
    HUNTER_ID_ALPHABET.charAt(randomInt(HUNTER_ID_ALPHABET.length))
  return Array.from({ length: HUNTER_ID_LENGTH }, pickCharacter).join('')
}

export function buildAccount(fields: NewHunter, hunterId: string, now: number): Account {
  return {
    id: randomUUID(),
    hunterId,
    role: 'user',
    xp: 0,
    level: 1,
    currency: 0,
    streak: 0,
    lastCheckIn: null,
    discordName: null,
    equipped: { theme: null, effect: null, halo: null, banner: null },
    hunterRank: null,
    platform: null,
    crossplay: true,
    mainWeapon: null,
    favoriteBuildId: null,
    huntsCompleted: 0,
    mutedUntil: null,
    bannedAt: null,
    rulesAcceptedAt: now,
    createdAt: now,
    version: 1,
    ...fields,
  }
}

/** Creates a hunter with a unique hunter ID, or returns the one that already has `fields.email`. */
export async function findOrCreateHunter(
  { stores, clock }: Pick<Context, 'stores' | 'clock'>,
  fields: NewHunter,
  generateId = generateHunterId,
): Promise<Account> {
  for (let attempt = 0; attempt < MAX_HUNTER_ID_ATTEMPTS; attempt++) {
    const hunter = buildAccount(fields, generateId(), clock.now())
    if (await stores.hunters.tryInsert(hunter)) return hunter
    const existingHunter = await stores.hunters.findByEmail(fields.email)
    if (existingHunter) return existingHunter
  }
  throw new Error(`No unused hunter ID after ${MAX_HUNTER_ID_ATTEMPTS} attempts`)
}

export function assertNotBanned({ bannedAt }: Account): void {
  if (bannedAt !== null) throw new ApiError('banned')
}

/**
 * Locks an acting hunter's row until `tx` ends and returns its current values. Throws if they were
 * deleted or banned after their request was authorized.
 */
export async function lockHunter(tx: Context, userId: string): Promise<Account> {
  const [hunter] = await tx.stores.hunters.lock([userId])
  if (!hunter) throw new ApiError('not_found')
  assertNotBanned(hunter)
  return hunter
}

/** Updates the hunter and sends the new account to each of their devices. */
export async function updateHunter(
  { stores, events }: Context,
  userId: string,
  changes: HunterChanges,
): Promise<Account> {
  const hunter = await stores.hunters.update(userId, changes)
  if (!hunter) throw new ApiError('not_found')
  events.sendToHunters([userId], 'account.update', hunter)
  return hunter
}

/** Merges the sections from every module's `exportData` hook. */
export async function exportAccountData(
  context: ServerContext,
  hunter: Account,
): Promise<Record<string, unknown>> {
  const sections = await Promise.all(
    context.modules.map(async (module) => module.exportData?.(hunter)),
  )
  return Object.fromEntries(sections.flatMap((section) => Object.entries(section ?? {})))
}
