import { object, string, type ObjectSchema } from 'yup'

export const NOTIFICATION_KINDS = ['partyInvite', 'directMessage', 'friendRequest'] as const
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number]
export const NOTIFICATION_KIND_NAMES: Record<NotificationKind, string> = {
  partyInvite: 'Party invites',
  directMessage: 'Direct messages',
  friendRequest: 'Friend requests',
}

export interface AppNotification {
  /** The id of the invite or message, so that the app never shows one twice. */
  id: string
  kind: NotificationKind
  title: string
  body: string
  /** What a tap opens: a party id, a room id, or null for the friend requests. */
  targetId: string | null
}

/** A notification as it reaches a phone, where another hunter may have signed in meanwhile. */
export interface AddressedNotification extends AppNotification {
  recipientId: string
}

/** The part of a notification that a tap needs. */
export type NotificationLink = Omit<AddressedNotification, 'title' | 'body'>

export const notificationLinkSchema: ObjectSchema<NotificationLink> = object({
  id: string().required(),
  kind: string().oneOf(NOTIFICATION_KINDS).required(),
  targetId: string().nullable().defined(),
  recipientId: string().required(),
})

/** A displayed notification is replaced by the next of its thread: its conversation or party. */
export function getThreadId({ id, targetId }: NotificationLink): string {
  return targetId ?? id
}
