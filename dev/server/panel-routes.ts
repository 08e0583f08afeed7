import type { FastifyInstance } from 'fastify'

import { ApiError } from '../../core/contract/errors'
import { createSession } from '../../server/src/accounts/sessions'
import type { Mail } from '../../server/src/kernel/ports'
import type { DeliveryKind, MailedCode } from '../panel/panel-api'
import type { SeedContext } from '../seed/seed-context'
import type { TestLoginName } from '../seed/test-logins'
import type { LocalPushSender } from './local-push-sender'
import { sendFromNewHunter } from './test-sender'

const SHOWN_MAIL_COUNT = 3

interface PanelBackend {
  mails: readonly Mail[]
  pushSender: LocalPushSender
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

  http.post<{ Body: { kind: DeliveryKind; userId: string } }>(
    '/dev/deliveries',
    async ({ body }) => {
      await sendFromNewHunter(await backend.getSeed(), body.kind, body.userId)
      return {}
    },
  )

  http.post<{ Body: { pushToken: string } }>('/dev/pushes', ({ body }) =>
    backend.pushSender.takeQueued(body.pushToken),
  )

  http.post('/dev/reseed', async () => {
    await backend.reseed()
    return {}
  })
}
