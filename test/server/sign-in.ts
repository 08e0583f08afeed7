import { ok } from 'node:assert'
import { randomUUID } from 'node:crypto'

import type { RouteInput, RouteOutput } from '../../core/contract'
import type { Account } from '../../core/contract/hunter'
import type { ApiCaller } from '../../dev/client/http-caller'
import type { TestBackend } from './backend'

export const EMAIL = 'alma@example.test'
export const PROFILE = { displayName: 'Alma', region: 'EU', acceptsRules: true } as const

interface Attempt {
  attemptId: string
  code: string
}

interface SignInSteps {
  requestCode: (email?: string, call?: ApiCaller) => Promise<Attempt>
  verifyCode: (attempt: Attempt) => Promise<RouteOutput<'verifyCode'>>
  /** Resolves with the refusal's code. */
  verifyWrongCode: (attempt: Attempt) => Promise<unknown>
  signUp: (
    profile?: Partial<RouteInput<'createAccount'>>,
  ) => Promise<{ token: string; account: Account }>
}

export function createSignInSteps(backend: TestBackend): SignInSteps {
  async function requestCode(email = EMAIL, call = backend.call): Promise<Attempt> {
    const attemptId = randomUUID()
    await call('signIn', { email, attemptId })
    const code = backend.mails.at(-1)?.text.match(/^\d{8}$/m)?.[0]
    ok(code, 'No code was mailed')
    return { attemptId, code }
  }
  const verifyCode: SignInSteps['verifyCode'] = (attempt) =>
    backend.call('verifyCode', { requestId: randomUUID(), ...attempt })

  return {
    requestCode,
    verifyCode,
    verifyWrongCode: (attempt) =>
      verifyCode({
        ...attempt,
        code: attempt.code.replace(/\d/, (digit) => String((Number(digit) + 1) % 10)),
      }).catch((error: { code: string }) => error.code),
    async signUp(profile = {}) {
      const { token } = await verifyCode(await requestCode())
      return {
        token,
        account: await backend.call('createAccount', { ...PROFILE, ...profile, token }),
      }
    },
  }
}
