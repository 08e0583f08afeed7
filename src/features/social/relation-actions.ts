import type { HunterSummary } from '../../../core/contract/hunter'
import { callApi, reloadApiQueries } from '../connection'
import { requestConfirmation } from '../feedback/confirmation'
import { showToast } from '../feedback/toasts'

export async function confirmRemoveFriend({ id, displayName }: HunterSummary): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: `Remove ${displayName}?`,
    message: 'You leave each other’s friends list. They get no notification.',
    confirmLabel: 'Remove',
    isDestructive: true,
  })
  if (!isConfirmed) return
  await callApi('removeFriend', { userId: id })
  await reloadApiQueries('listFriends')
}

export async function confirmBlock({ id, displayName }: HunterSummary): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: `Block ${displayName}?`,
    message:
      'You won’t see their messages, invites or requests, and any friendship ends. They aren’t told.',
    confirmLabel: 'Block',
    isDestructive: true,
  })
  if (!isConfirmed) return
  await callApi('blockHunter', { userId: id })
  await reloadApiQueries('listBlockedHunters', 'listFriends', 'listInvites')
  showToast({ tone: 'success', message: `Blocked ${displayName}` })
}

export async function unblockHunter({ id, displayName }: HunterSummary): Promise<void> {
  await callApi('unblockHunter', { userId: id })
  await reloadApiQueries('listBlockedHunters')
  showToast({ tone: 'success', message: `Unblocked ${displayName}` })
}
