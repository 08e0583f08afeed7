import type { HunterSummary } from '../../../core/contract/hunter'
import type { GuildIdentity } from '../../../core/contract/social'
import { callApi, reloadApiQueries } from '../connection'
import { showToast } from '../feedback/toasts'
import { logFailure } from '../notifications/log-failure'
import { requestPermissionOnce } from '../notifications/settings-store'

/** A hunter who has sent or accepted an invite now has replies to be notified of. */
function offerNotifications(): void {
  requestPermissionOnce().catch(logFailure)
}

export async function requestFriend({ id, displayName }: HunterSummary): Promise<void> {
  const { isFriend } = await callApi('requestFriend', { userId: id })
  await reloadApiQueries('listInvites', 'listFriends')
  showToast({
    tone: 'success',
    message: isFriend ? `You and ${displayName} are now friends` : `Request sent to ${displayName}`,
  })
  offerNotifications()
}

/** Resolves to the id of the party, which is a new one if the hunter was in none. */
export async function inviteToParty({ id, displayName }: HunterSummary): Promise<string> {
  const { partyId } = await callApi('inviteToParty', { userId: id })
  await reloadApiQueries('listInvites')
  showToast({ tone: 'success', message: `Invited ${displayName} to your party` })
  offerNotifications()
  return partyId
}

export async function inviteToGuild(guild: GuildIdentity, hunter: HunterSummary): Promise<void> {
  await callApi('inviteToGuild', { guildId: guild.id, userId: hunter.id })
  await reloadApiQueries('listInvites')
  showToast({ tone: 'success', message: `Invited ${hunter.displayName} to ${guild.name}` })
}

export async function acceptInvite(inviteId: string): Promise<void> {
  try {
    await callApi('acceptInvite', { inviteId })
    offerNotifications()
  } finally {
    // A refusal means that the listed invite was out of date.
    await reloadApiQueries('listInvites', 'listFriends', 'getOwnGuild')
  }
}

export async function declineInvite(inviteId: string): Promise<void> {
  await callApi('declineInvite', { inviteId })
  await reloadApiQueries('listInvites')
}

export async function cancelInvite(inviteId: string): Promise<void> {
  await callApi('cancelInvite', { inviteId })
  await reloadApiQueries('listInvites')
}
