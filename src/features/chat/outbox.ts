import { create, type StoreApi, type UseBoundStore } from 'zustand'

import { MESSAGE_INTERVAL_MS } from '../../../core/contract/chat'
import { hasErrorCode } from '../../../core/contract/errors'
import { getStoredOutbox, type OutboxEntry, type SendFailure } from '../../storage/chat-outbox'
import { getServerTime, sendClientEvent } from '../connection'
import { copyText } from '../feedback/clipboard'
import { showToast, type ToastRequest } from '../feedback/toasts'
import { TIMEOUT_FAILURE, toSendFailure } from './send-failure'
import { applyMessage } from './timeline'
import { isRoomOpen, refreshTimeline, updateTimeline } from './timeline-query'

export type { OutboxEntry, SendFailure }

export const SEND_TIMEOUT_MS = 60_000

const RETRY_DELAY_MS = 500
/** A timer this late means that the app was suspended. */
const SUSPENSION_THRESHOLD_MS = 5_000

interface OutboxState {
  userId: string | null
  /** Unacknowledged messages of every room, oldest first. */
  entries: OutboxEntry[]
  /** When the server's rate limit lapses, on the server's clock. Null when it does not apply. */
  cooldownEndsAt: number | null
  /** Switches to that hunter's stored outbox, and resumes sending it. */
  load: (userId: string | null) => Promise<void>
  /** Also retries a failed message, which moves it to the end. */
  enqueue: (message: OutboxEntry['message']) => void
  remove: (clientId: string) => void
}

/** The hunter may be unable to open the room again, so the toast itself offers the text. */
function createCopyAction(messages: OutboxEntry['message'][]): ToastRequest['action'] {
  const text = messages
    .map(({ body }) => body)
    .filter(Boolean)
    .join('\n')
  return text ? { label: 'Copy', onPress: () => void copyText(text, 'Message') } : undefined
}

/** Sends one message at a time, in order, a rate-limit interval after the last acknowledgment. */
export function createOutboxStore(): UseBoundStore<StoreApi<OutboxState>> {
  return create<OutboxState>((set, get) => {
    let isDraining = false

    function updateEntries(update: (entries: OutboxEntry[]) => OutboxEntry[]): void {
      const { userId } = get()
      if (!userId) return
      const entries = update(get().entries)
      set({ entries })
      const stored = getStoredOutbox(userId)
      const write = entries.length > 0 ? stored.write(entries) : stored.remove()
      write.catch((error: unknown) => console.warn('Storing the chat outbox failed', error))
    }

    function failEntries(isFailed: (entry: OutboxEntry) => boolean, failure: SendFailure): void {
      const failedEntries = get().entries.filter(isFailed)
      if (failedEntries.length === 0) return
      updateEntries((entries) =>
        entries.map((entry) => (isFailed(entry) ? { ...entry, failure } : entry)),
      )
      if (failedEntries.every(({ message }) => isRoomOpen(message.roomId))) return
      // This toast replaces an earlier one with the same reason, so it covers those messages too.
      const messages = get()
        .entries.filter((entry) => entry.failure?.reason === failure.reason)
        .map((entry) => entry.message)
      showToast({
        tone: 'error',
        message: `A message wasn’t sent. ${failure.reason}`,
        action:
          failure.cause === 'transient'
            ? { label: 'Retry', onPress: () => retryEntries(messages) }
            : createCopyAction(messages),
      })
    }

    /** Skips any that were deleted, or that belong to a hunter who has since signed out. */
    function retryEntries(messages: OutboxEntry['message'][]): void {
      const { entries, enqueue } = get()
      for (const { message } of entries) if (messages.includes(message)) enqueue(message)
    }

    function failOverdueEntries(): void {
      failEntries(
        (entry) => !entry.failure && Date.now() - entry.queuedAt >= SEND_TIMEOUT_MS,
        TIMEOUT_FAILURE,
      )
    }

    /** Resolves with the delay before the next attempt. Only an outage counts toward the timeout. */
    async function attemptSend({ message }: OutboxEntry): Promise<number> {
      try {
        const sent = await sendClientEvent('send', message)
        updateTimeline(sent.roomId, (timeline) => applyMessage(timeline, sent))
        get().remove(message.clientId)
        return MESSAGE_INTERVAL_MS
      } catch (error) {
        if (hasErrorCode(error, 'unavailable')) {
          failOverdueEntries()
          return RETRY_DELAY_MS
        }
        if (hasErrorCode(error, 'rate_limited')) {
          const delayMs = error.details.retryAfterMs ?? MESSAGE_INTERVAL_MS
          set({ cooldownEndsAt: getServerTime() + delayMs })
          return delayMs
        }
        const failure = toSendFailure(error)
        failEntries((entry) => entry.message.clientId === message.clientId, failure)
        // The composer was shown, so the room's details are stale.
        if (failure.cause === 'room') refreshTimeline(message.roomId)
        return 0
      }
    }

    async function drainQueue(): Promise<void> {
      const entry = get().entries.find(({ failure }) => !failure)
      if (isDraining || !entry) return
      isDraining = true
      const delayMs = await attemptSend(entry)
      const dueAt = Date.now() + delayMs
      setTimeout(() => {
        isDraining = false
        if (get().cooldownEndsAt !== null) set({ cooldownEndsAt: null })
        if (Date.now() - dueAt > SUSPENSION_THRESHOLD_MS) failOverdueEntries()
        void drainQueue()
      }, delayMs)
    }

    const omitEntry = (entries: OutboxEntry[], clientId: string): OutboxEntry[] =>
      entries.filter((entry) => entry.message.clientId !== clientId)

    return {
      userId: null,
      entries: [],
      cooldownEndsAt: null,
      async load(userId) {
        set({ userId, entries: [], cooldownEndsAt: null })
        const storedEntries = userId && (await getStoredOutbox(userId).read())
        if (!storedEntries || get().userId !== userId) return
        updateEntries((entries) => [...storedEntries, ...entries])
        failOverdueEntries()
        void drainQueue()
      },
      enqueue(message) {
        updateEntries((entries) => [
          ...omitEntry(entries, message.clientId),
          { message, queuedAt: Date.now(), failure: null },
        ])
        void drainQueue()
      },
      remove(clientId) {
        if (get().entries.some((entry) => entry.message.clientId === clientId)) {
          updateEntries((entries) => omitEntry(entries, clientId))
        }
      },
    }
  })
}

export const useOutboxStore = createOutboxStore()
