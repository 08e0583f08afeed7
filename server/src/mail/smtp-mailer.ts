import { createTransport } from 'nodemailer'

import type { Mailer } from '../kernel/ports'

// Shorter than the app's request timeout, so that the hunter hears of the failure.
const SEND_TIMEOUT_MS = 7_000

/** Keeps its connections open between mails, which saves each sign-in the SMTP handshake. */
export function createSmtpMailer(
  smtpUrl: string,
  from: string,
  timeoutMs = SEND_TIMEOUT_MS,
): Mailer & { close: () => void } {
  const url = new URL(smtpUrl)
  url.searchParams.set('pool', 'true')
  const transport = createTransport(url.href)
  return {
    async send({ to, subject, text }) {
      const signal = AbortSignal.timeout(timeoutMs)
      // An address object is never parsed as a list of recipients.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text, signal })
    },
    close: () => transport.close(),
  }
}
