import type { UseMutationResult } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'

import type { RouteInput, RouteName, RouteOutput } from '../../../../core/contract'
import type { Party, PartyMember } from '../../../../core/hunts'
import { callApi, showErrorToast, useApiMutation } from '../../connection'
import { requestConfirmation } from '../../feedback/confirmation'
import { getQuestView } from '../format'
import { applyParty, reloadHuntState, useHuntStore } from '../hunt-store'
import { describeLeaving } from './party-view'

/** The routes that answer with the hunter's party. */
type PartyRouteName = {
  [Name in RouteName]: RouteOutput<Name> extends Party ? Name : never
}[RouteName]

/** For a button that shows a spinner. */
export function usePartyMutation<Name extends PartyRouteName>(
  name: Name,
): UseMutationResult<RouteOutput<Name>, Error, RouteInput<Name>> {
  return useApiMutation(name, { onSuccess: applyParty })
}

/** For a menu item or a form. Resolves to false after reporting a failure. */
export async function updateParty<Name extends PartyRouteName>(
  name: Name,
  input: RouteInput<Name>,
): Promise<boolean> {
  try {
    applyParty(await callApi(name, input))
    return true
  } catch (error) {
    showErrorToast(error)
    return false
  }
}

export async function confirmKick(partyId: string, member: PartyMember): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: `Kick ${member.displayName}?`,
    message: 'They can come back only if you invite them.',
    confirmLabel: 'Kick',
    isDestructive: true,
  })
  if (isConfirmed) await updateParty('kickMember', { partyId, userId: member.id })
}

export async function confirmLeadershipTransfer(
  partyId: string,
  member: PartyMember,
): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: `Make ${member.displayName} the leader?`,
    message: 'You stay in the party as a member.',
    confirmLabel: 'Make leader',
  })
  if (isConfirmed) await updateParty('transferLeadership', { partyId, userId: member.id })
}

/** Asks only when the roll would replace a quest that someone chose. */
export async function confirmRoll(party: Party): Promise<void> {
  const isConfirmed =
    party.isQuestRolled ||
    (await requestConfirmation({
      title: 'Roll a random hunt?',
      message: `It replaces ${getQuestView(party.questId).title} for the whole party.`,
      confirmLabel: 'Roll',
    }))
  if (isConfirmed)
    await updateParty('rollPartyQuest', { partyId: party.id, requestId: randomUUID() })
}

export async function confirmAbandonHunt(partyId: string): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Call off the hunt?',
    message: 'It won’t count as completed. The party stays together.',
    confirmLabel: 'Call off',
    isDestructive: true,
  })
  if (isConfirmed) await updateParty('abandonHunt', { partyId })
}

/** Resolves to whether the hunter left. */
export async function confirmLeaveParty(party: Party, userId: string): Promise<boolean> {
  const isConfirmed = await requestConfirmation({
    title: 'Leave the party?',
    message: describeLeaving(party, userId),
    confirmLabel: 'Leave',
    isDestructive: true,
  })
  if (!isConfirmed) return false
  await callApi('leaveParty', { partyId: party.id })
  // The `party.left` event normally arrives first, but not while the socket is down.
  if (useHuntStore.getState().party) await reloadHuntState()
  return true
}
