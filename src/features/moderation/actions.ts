import { randomUUID } from 'expo-crypto'

import type { Message } from '../../../core/contract/chat'
import type { Decision, ModerationCase } from '../../../core/contract/moderation'
import { getDisplayName } from '../chat/format'
import { callApi, invalidateApiQueries, showErrorToast } from '../connection'
import { requestConfirmation } from '../feedback/confirmation'
import { showToast, type ToastRequest } from '../feedback/toasts'
import { describeAction } from './labels'

async function reportOutcome(
  request: Promise<void>,
  toast: Omit<ToastRequest, 'tone'>,
): Promise<void> {
  await request.then(() => showToast({ tone: 'success', ...toast }), showErrorToast)
  invalidateApiQueries('getModerationQueue', 'listModerationLog')
}

export function undoModerationAction(id: string): Promise<void> {
  return reportOutcome(callApi('undoModerationAction', { id }), { message: 'Action undone' })
}

function createUndoAction(id: string): ToastRequest['action'] {
  return { label: 'Undo', onPress: () => void undoModerationAction(id) }
}

export async function decideCase(
  { subjectId, target }: ModerationCase,
  decision: Decision,
  muteMinutes?: number,
): Promise<void> {
  const isConfirmed =
    decision !== 'ban' ||
    (await requestConfirmation({
      title: `Ban ${getDisplayName(target)}?`,
      message: 'They lose chat, parties and friends at once. You can undo this in the log.',
      confirmLabel: 'Ban hunter',
      isDestructive: true,
    }))
  if (!isConfirmed) return
  const id = randomUUID()
  await reportOutcome(callApi('decideCase', { id, subjectId, decision, muteMinutes }), {
    message: describeAction({ kind: decision, target, muteMinutes: muteMinutes ?? null }),
    action: createUndoAction(id),
  })
}

export function moderateGuildMessage(message: Message, muteMinutes?: number): Promise<void> {
  const id = randomUUID()
  const kind = muteMinutes ? 'guildMute' : 'guildRemove'
  return reportOutcome(
    callApi('moderateGuildMessage', { id, messageId: message.id, muteMinutes }),
    {
      message: describeAction({ kind, target: message.sender, muteMinutes: muteMinutes ?? null }),
      action: createUndoAction(id),
    },
  )
}
