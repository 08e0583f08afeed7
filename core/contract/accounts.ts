import { defineRoute, emptySchema } from './define'
import type { Account } from './hunter'

export const accountsErrors = {} as const

export const accountsRoutes = {
  getAccount: defineRoute('GET', '/me', emptySchema).returns<Account>(),
}

export interface AccountsServerEvents {
  'account.update': Account
}
