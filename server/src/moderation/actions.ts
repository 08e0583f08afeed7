import { randomUUID } from 'node:crypto'

import { MINUTE_MS } from '../../../core/common/time'
import type { RouteInput } from '../../../core/contract'
import { ApiError } from '../../../core/contract/errors'
import type { Account } from '../../../core/contract/hunter'
import { listProtectedUserIds, requireRoomAccess } from '../chat/members'
import type { MessageRow } from '../chat/tables'
import type { Context } from '../kernel/context'
import { applyState, lockSubject, type Subject } from './subject'
import type { ActionRow, ModeratedState } from './tables'

type ActionFields = Pick<ActionRow, 'id' | 'kind' | 'actorId'> & { muteMinutes?: number }

async function performAction(
  tx: Context,
  subject: Subject,
  state: ModeratedState,
  fields: ActionFields,
): Promise<void> {
  await tx.stores.moderationActions.insert({
    ...fields,
    muteMinutes: fields.muteMinutes ?? null,
    targetId: subject.target?.id ?? null,
    targetEmailHash: null,
    messageId: subject.message?.id ?? null,
    previousState: await applyState(tx, subject, state),
    createdAt: tx.clock.now(),
    undoneAt: null,
    undoneById: null,
  })
}

function getDecidedState(
  { decision, muteMinutes = 0 }: RouteInput<'decideCase'>,
  { target }: Subject,
  now: number,
): ModeratedState {
  switch (decision) {
    case 'restore':
      return { messageStatus: 'visible' }
    case 'remove':
      return { messageStatus: 'removed' }
    case 'mute':
      return {
        messageStatus: 'removed',
        mutedUntil: Math.max(target?.mutedUntil ?? 0, now + muteMinutes * MINUTE_MS),
      }
    case 'ban':
      return { messageStatus: 'removed', bannedAt: now }
  }
}

export function decideCase(
  context: Context,
  actorId: string,
  input: RouteInput<'decideCase'>,
): Promise<void> {
  const { id, subjectId, decision, muteMinutes } = input
  return context.transaction(async (tx) => {
    const { reports, moderationActions } = tx.stores
    const [report] = await reports.listOpen(subjectId)
    const subject = report && (await lockSubject(tx, report))
    if (await moderationActions.findById(id)) return
    if (!subject || (await reports.listOpen(subjectId)).length === 0)
      throw new ApiError('case_closed')

    const isSanction = decision === 'mute' || decision === 'ban'
    if (isSanction ? !subject.target : decision === 'remove' && !subject.message) {
      throw new ApiError('not_found')
    }
    if (subject.target?.id === actorId || (isSanction && subject.target?.role === 'mod')) {
      throw new ApiError('target_protected')
    }
    const state = getDecidedState(input, subject, tx.clock.now())
    await performAction(tx, subject, state, { id, kind: decision, actorId, muteMinutes })
    await reports.close(subjectId, id)
  })
}

async function assertOutranksSender(
  tx: Context,
  actorId: string,
  message: MessageRow | undefined,
): Promise<void> {
  if (!message) throw new ApiError('not_found')
  const protectedIds = listProtectedUserIds(
    await requireRoomAccess(tx, message.roomId, actorId),
    actorId,
  )
  if (!protectedIds) throw new ApiError('forbidden')
  if (message.senderId && protectedIds.includes(message.senderId))
    throw new ApiError('target_protected')
}

async function getRoomMuteEnd(
  { stores, clock }: Context,
  { message, target }: Subject,
  muteMinutes: number,
): Promise<number> {
  const [participant] =
    message && target ? await stores.roomParticipants.list(message.roomId, [target.id]) : []
  return Math.max(participant?.mutedUntil ?? 0, clock.now() + muteMinutes * MINUTE_MS)
}

export function moderateGuildMessage(
  context: Context,
  actorId: string,
  { id, messageId, muteMinutes }: RouteInput<'moderateGuildMessage'>,
): Promise<void> {
  return context.transaction(async (tx) => {
    const message = await tx.stores.messages.findById(messageId)
    await assertOutranksSender(tx, actorId, message)
    const subject = await lockSubject(tx, { targetId: message?.senderId ?? null, messageId })
    if (await tx.stores.moderationActions.findById(id)) return

    const roomMutedUntil = muteMinutes && (await getRoomMuteEnd(tx, subject, muteMinutes))
    const kind = muteMinutes ? 'guildMute' : 'guildRemove'
    await performAction(
      tx,
      subject,
      { messageStatus: 'removed', roomMutedUntil },
      { id, kind, actorId, muteMinutes },
    )
  })
}

/** Grants or revokes the moderator role on the operator's behalf. */
export function setRole(context: Context, targetId: string, role: Account['role']): Promise<void> {
  return context.transaction(async (tx) => {
    const subject = await lockSubject(tx, { targetId, messageId: null })
    if (subject.target?.role === role) return
    const kind = role === 'mod' ? 'grantRole' : 'revokeRole'
    await performAction(tx, subject, { role }, { id: randomUUID(), kind, actorId: null })
  })
}

/** True when undoing `action` would overwrite a value that `laterAction` has set since. */
function isSupersededBy(action: ActionRow, laterAction: ActionRow): boolean {
  return Object.keys(action.previousState).some(
    (key) =>
      key in laterAction.previousState &&
      (key !== 'messageStatus' || action.messageId === laterAction.messageId),
  )
}

/** Moderators undo any action but the operator's. A guild officer undoes only their own. */
export function undoAction(context: Context, actor: Account, actionId: string): Promise<void> {
  return context.transaction(async (tx) => {
    const { moderationActions, reports } = tx.stores
    const action = await moderationActions.findById(actionId)
    if (!action) throw new ApiError('not_found')
    const isOwnGuildAction =
      action.actorId === actor.id && (action.kind === 'guildRemove' || action.kind === 'guildMute')
    if (action.previousState.role || !(actor.role === 'mod' || isOwnGuildAction))
      throw new ApiError('forbidden')

    if (action.targetId === actor.id) throw new ApiError('target_protected')

    const subject = await lockSubject(tx, action)
    if (actor.role !== 'mod') await assertOutranksSender(tx, actor.id, subject.message)
    const undoneAction = await moderationActions.markUndone(actionId, actor.id, tx.clock.now())
    if (!undoneAction) return
    const laterActions = await moderationActions.listActiveAfter(undoneAction)
    if (laterActions.some((laterAction) => isSupersededBy(action, laterAction)))
      throw new ApiError('action_superseded')

    // A sign-up may have moved the action to a new account since it was read.
    const hasMoved = undoneAction.targetId !== action.targetId
    const currentSubject = hasMoved ? await lockSubject(tx, undoneAction) : subject
    await applyState(tx, currentSubject, action.previousState)
    await reports.reopen(actionId)
  })
}
