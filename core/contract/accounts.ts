import { boolean, object, string } from 'yup'

import { ALLOWS_BANNED, defineRoute, emptySchema } from './define'
import { displayNameSchema, regionSchema, type Account } from './hunter'
import { uuidSchema } from './schemas'

export const CODE_LENGTH = 8
export const CODE_LIFETIME_MINUTES = 10
const MAX_EMAIL_LENGTH = 254
const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.'

export const accountsErrors = {
  code_incorrect: 422,
  /** Also for a code that was used, or tried too often. */
  code_expired: 410,
  mail_failed: 502,
} as const

/** Converts full-width characters to ASCII and drops the invisible ones that pasting brings. */
function normalizePastedText(value: unknown): unknown {
  return typeof value === 'string' ? value.normalize('NFKC').replace(/\p{Cf}/gu, '') : value
}

export const emailFormSchema = object({
  email: string()
    .transform(normalizePastedText)
    .trim()
    .lowercase()
    .required(INVALID_EMAIL_MESSAGE)
    .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
    .email(INVALID_EMAIL_MESSAGE)
    .matches(/\.[^@]+$/, INVALID_EMAIL_MESSAGE),
})

export const codeFormSchema = object({
  code: string()
    .transform(normalizePastedText)
    .transform((value: unknown) =>
      typeof value === 'string' ? value.replace(/[\s-]/g, '') : value,
    )
    .defined()
    .matches(
      new RegExp(`^\\d{${CODE_LENGTH}}$`),
      `Enter the ${CODE_LENGTH} digits from the email.`,
    ),
})

export const newAccountFormSchema = object({
  displayName: displayNameSchema,
  region: regionSchema,
  acceptsRules: boolean()
    .defined()
    .test('accepted', 'Accept the community rules to continue.', Boolean),
})

/** `attemptId` is a random UUID that the phone keeps secret. The code works only together with it. */
const codeRequestSchema = emailFormSchema.shape({ attemptId: uuidSchema })
const PUBLIC = { access: 'public' } as const

export const accountsRoutes = {
  signUp: defineRoute('POST', '/auth/signup', codeRequestSchema, PUBLIC).returns(),
  signIn: defineRoute('POST', '/auth/signin', codeRequestSchema, PUBLIC).returns(),
  /** When `account` is null, the token becomes a session once `createAccount` has taken it. */
  verifyCode: defineRoute(
    'POST',
    '/auth/verify',
    codeFormSchema.shape({ attemptId: uuidSchema, requestId: uuidSchema }),
    PUBLIC,
  ).returns<{ token: string; account: Account | null }>(),
  createAccount: defineRoute(
    'POST',
    '/auth/account',
    newAccountFormSchema.shape({ token: string().required() }),
    PUBLIC,
  ).returns<Account>(),
  signOut: defineRoute('POST', '/auth/signout', emptySchema, ALLOWS_BANNED).returns(),
  getAccount: defineRoute('GET', '/me', emptySchema, ALLOWS_BANNED).returns<Account>(),
}

export interface AccountsServerEvents {
  'account.update': Account
}
