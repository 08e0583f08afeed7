import { hash } from 'node:crypto'

import { DAY_MS } from '../../core/common/time'
import { HUNTER_ID_ALPHABET, HUNTER_ID_LENGTH } from '../../core/contract/hunter'
import { getUtcDate } from '../../core/progression/utc-day'
import { deleteAccount, finishErasures } from '../../server/src/accounts/deletion'
import { buildAccount } from '../../server/src/accounts/hunters'
import { createSession } from '../../server/src/accounts/sessions'
import type { ServerContext } from '../../server/src/kernel/context'
import { createApiCaller } from '../client/http-caller'
import { connectNodeSocket } from '../client/node-socket'
import { seedCard } from './card'
import { seedChat } from './chat'
import { seedHunt } from './hunt'
import { seedModeration } from './moderation'
import type { SeedContext, SeededHunter, SeededHunterFields } from './seed-context'
import { seedSocial } from './social'
import { TEST_LOGINS, type TestLoginName } from './test-logins'

/** The same at each start, so that a phone still holds a test login's builds after a restart. */
function deriveIdentity(displayName: string): Record<'id' | 'hunterId' | 'email', string> {
  const digest = hash('md5', displayName, 'buffer')
  const characters = Array.from(
    digest,
    (byte) => HUNTER_ID_ALPHABET[byte % HUNTER_ID_ALPHABET.length],
  )
  return {
    id: digest.toString('hex').replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
    hunterId: characters.slice(0, HUNTER_ID_LENGTH).join(''),
    email: `${encodeURIComponent(displayName.replaceAll(' ', '.')).toLowerCase()}@example.test`,
  }
}

/** Recreates the test logins, and the starting state of each acceptance check. */
export async function seedServer(context: ServerContext, serverUrl: string): Promise<SeedContext> {
  async function createHunter(fields: SeededHunterFields): Promise<SeededHunter> {
    const { id, hunterId, email } = deriveIdentity(fields.displayName)
    const profile = {
      email,
      region: 'EU',
      hunterRank: 60,
      platform: 'pc',
      mainWeapon: 'bow',
      ...fields,
    } as const
    const account = { ...buildAccount(profile, hunterId, context.clock.now()), id }
    await deleteAccount(context, id, { eraseMessages: true })
    // The id is used again, so a later sweep would erase the new account's content.
    await finishErasures(context)
    if (!(await context.stores.hunters.tryInsert(account))) {
      throw new Error(`Cannot seed ${fields.displayName}: ${account.email} already has an account`)
    }
    const { token } = await createSession(context, id)
    return {
      ...account,
      token,
      call: createApiCaller(serverUrl, token),
      connect: () => connectNodeSocket(serverUrl, token),
    }
  }

  const createLogin = (name: TestLoginName, fields: Partial<SeededHunterFields>) =>
    createHunter({ ...fields, displayName: TEST_LOGINS[name].displayName, discordName: name })
  const yesterday = getUtcDate(context.clock.now() - DAY_MS)
  const logins = {
    kestrel: await createLogin('kestrel', {
      hunterRank: 74,
      mainWeapon: 'great-sword',
      streak: 3,
      lastCheckIn: yesterday,
    }),
    wren: await createLogin('wren', { hunterRank: 52, mainWeapon: 'dual-blades', currency: 30 }),
    osprey: await createLogin('osprey', { hunterRank: 88, mainWeapon: 'hammer' }),
    heron: await createLogin('heron', { hunterRank: 66, mainWeapon: 'lance' }),
    warden: await createLogin('warden', {
      hunterRank: 140,
      mainWeapon: 'hunting-horn',
      role: 'mod',
    }),
  }

  const seed = { context, serverUrl, logins, createHunter }
  for (const seedArea of [seedCard, seedSocial, seedHunt, seedChat, seedModeration])
    await seedArea(seed)
  return seed
}
