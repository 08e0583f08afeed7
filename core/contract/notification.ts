export interface AppNotification {
  /** The id of the invite or message, so that the app never shows one twice. */
  id: string
  kind: 'partyInvite' | 'directMessage' | 'friendRequest'
  title: string
  body: string
  /** What a tap opens: a party id, a room id, or null for the friend requests. */
  targetId: string | null
}
