import { createTransport } from 'nodemailer'
import type { Mailer } from '../kernel/ports'

// Shorter than the app's request timeout, so that the hunter hears of the failure.
const SMTP_TIMEOUT_MS = 7_000

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl)
  // With a URL, nodemailer reads its options from the query string only.
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout', 'dnsTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS))
  }
  const transport = createTransport(url.href)
  return {
    async send({ to, subject, text }) {
      // An address object is never parsed as a list of recipients.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text })
    },
  }
}
