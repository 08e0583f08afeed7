import type { AddressedNotification } from '../../../core/contract/notification'

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number
}

export interface Mail {
  to: string
  subject: string
  text: string
}

export interface Mailer {
  /** Rejects when the mail server does not accept the mail. */
  send(mail: Mail): Promise<void>
}

export interface PushSender {
  send(pushToken: string, notification: AddressedNotification): Promise<void>
}
