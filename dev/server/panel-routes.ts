import type { FastifyInstance } from 'fastify'
import { ApiError } from '../../core/contract/errors'
import { createSession } from '../../server/src/accounts/sessions'
import type { Mail } from '../../server/src/kernel/ports'
import type { MailedCode } from '../panel/panel-api'
import type { SeedContext } from '../seed/seed-context'
import type { TestLoginName } from '../seed/test-logins'

const SHOWN_MAIL_COUNT = 3

interface PanelBackend {
  mails: readonly Mail[]
  getSeed(): Promise<SeedContext>
  reseed(): Promise<void>
}

export function registerPanelRoutes(http: FastifyInstance, backend: PanelBackend): void {
  http.get('/dev/codes', (): MailedCode[] =>
    backend.mails
      .slice(-SHOWN_MAIL_COUNT)
      .reverse()
      .map(({ to, text }) => ({ email: to, code: /^\d+$/m.exec(text)?.[0] ?? '' })),
  )

  http.post<{ Body: { name: TestLoginName } }>('/dev/login', async ({ body }) => {
    const { context, logins } = await backend.getSeed()
    const account = await context.stores.hunters.findById(logins[body.name].id)
    if (!account) throw new ApiError('not_found')
    const { token } = await createSession(context, account.id)
    return { token, account }
  })

  http.post('/dev/reseed', async () => {
    await backend.reseed()
    return {}
  })
}
