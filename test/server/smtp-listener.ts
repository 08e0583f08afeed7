import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'

import { waitUntil } from './wait-until'

export interface SmtpListener {
  url: string
  mails: { recipients: string[]; source: string; sessionId: string }[]
  /** Removes the oldest mail to `address`, waiting for one, and returns its sign-in code. */
  takeCode(address: string): Promise<string>
  close(): Promise<void>
}

/** A real SMTP server on a free loopback port. It refuses recipients named `refused`. */
export async function startSmtpListener(): Promise<SmtpListener> {
  const mails: SmtpListener['mails'] = []
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, callback) {
      callback(address.startsWith('refused@') ? new Error('Mailbox unavailable') : undefined)
    },
    async onData(stream, { envelope, id }, callback) {
      mails.push({
        recipients: envelope.rcptTo.map((to) => to.address),
        source: await text(stream),
        sessionId: id,
      })
      callback()
    },
  })
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve))

  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    mails,
    async takeCode(address) {
      const mail = await waitUntil(
        () => mails.find(({ recipients }) => recipients.includes(address)),
        `mail to ${address}`,
      )
      mails.splice(mails.indexOf(mail), 1)
      const code = /^\d+(?=\r?$)/m.exec(mail.source)?.[0]
      if (!code) throw new Error(`The mail to ${address} holds no code`)
      return code
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  }
}
