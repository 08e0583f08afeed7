import type { RouteOutput } from '../../../core/contract'
import { loadHunters } from '../chat/messages'
import type { Context } from '../kernel/context'

const PAGE_SIZE = 50

export async function listModerationLog(
  context: Context,
  beforeSerial = Number.MAX_SAFE_INTEGER,
): Promise<RouteOutput<'listModerationLog'>> {
  const rows = await context.stores.moderationActions.listBefore(beforeSerial, PAGE_SIZE + 1)
  const actions = rows.slice(0, PAGE_SIZE)
  const messages = await context.stores.messages.listByIds(
    actions.flatMap((action) => action.messageId ?? []),
  )
  const findHunter = await loadHunters(
    context,
    actions.flatMap((action) => [action.actorId, action.targetId, action.undoneById]),
  )
  return {
    hasOlder: rows.length > PAGE_SIZE,
    entries: actions.map((action) => ({
      id: action.id,
      serial: action.serial,
      kind: action.kind,
      actor: findHunter(action.actorId),
      target: findHunter(action.targetId),
      messageBody: messages.find((message) => message.id === action.messageId)?.body || null,
      muteMinutes: action.muteMinutes,
      createdAt: action.createdAt,
      undoneAt: action.undoneAt,
      undoneBy: findHunter(action.undoneById),
    })),
  }
}
