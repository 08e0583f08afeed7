import type { Account } from '../../core/contract/hunter'
import type { NewHunter } from '../../server/src/accounts/hunters'
import type { ServerContext } from '../../server/src/kernel/context'
import type { ApiCaller } from '../client/http-caller'
import type { NodeSocket } from '../client/node-socket'
import type { TestLoginName } from './test-logins'

export interface SeededHunter extends Account {
  token: string
  call: ApiCaller
  connect(): Promise<NodeSocket>
}

export type SeededHunterFields = Pick<NewHunter, 'displayName'> & Partial<NewHunter>

export interface SeedContext {
  serverUrl: string
  context: ServerContext
  logins: Record<TestLoginName, SeededHunter>
  /** Deletes the account that an earlier start seeded under this display name, then creates it. */
  createHunter: (fields: SeededHunterFields) => Promise<SeededHunter>
}
