import type {
  Message,
  MessagePage,
  ReadReceipt,
  RoomDetails,
  RoomSnapshot,
} from '../../../core/contract/chat'

/** The loaded part of a room's history. It always extends to the newest message. */
export interface Timeline extends MessagePage {
  /** Null until the first snapshot. Live messages can arrive before it. */
  room: RoomDetails | null
  /** Nothing up to this sequence is missing. Undefined when the next join must start afresh. */
  cursor: number | undefined
  /** How often the oldest messages have been dropped. */
  trimCount: number
}

export const EMPTY_TIMELINE: Timeline = {
  room: null,
  messages: [],
  hasOlder: false,
  cursor: undefined,
  trimCount: 0,
}

export const MAX_TIMELINE_LENGTH = 400
const TRIMMED_TIMELINE_LENGTH = 200

/** Lets a room show its unsent messages before the server has described it. */
export function createUnloadedRoom(id: string): RoomDetails {
  return {
    id,
    peer: null,
    groupName: null,
    readSequence: null,
    peerReadSequence: 0,
    isPeerBlocked: false,
    mutedUntil: null,
    protectedUserIds: null,
  }
}

/** One copy of each message, the highest version, in sequence. */
function mergeMessages(current: readonly Message[], incoming: readonly Message[]): Message[] {
  const [message] = incoming
  if (incoming.length === 1 && message && message.sequence > (current.at(-1)?.sequence ?? 0)) {
    return [...current, message]
  }
  const messagesById = new Map(current.map((known) => [known.id, known]))
  for (const candidate of incoming) {
    if (candidate.version >= (messagesById.get(candidate.id)?.version ?? 0))
      messagesById.set(candidate.id, candidate)
  }
  return [...messagesById.values()].sort((a, b) => a.sequence - b.sequence)
}

/** Drops changes to messages that are not loaded, which would otherwise leave a hole after them. */
function mergeWithinPage(
  { messages, hasOlder }: MessagePage,
  incoming: readonly Message[],
): Message[] {
  const firstSequence = hasOlder ? (messages[0]?.sequence ?? 0) : 0
  return mergeMessages(
    messages,
    incoming.filter((message) => message.sequence >= firstSequence),
  )
}

/** Takes a live message, a change to one, or the acknowledgment of a send. */
export function applyMessage(timeline: Timeline, message: Message): Timeline {
  return {
    ...timeline,
    messages: mergeWithinPage(timeline, [message]),
    cursor: timeline.cursor === message.sequence - 1 ? message.sequence : timeline.cursor,
  }
}

export function applySnapshot(timeline: Timeline, snapshot: RoomSnapshot): Timeline {
  const cursor = snapshot.lastSequence
  const peerReadSequence = Math.max(
    snapshot.room.peerReadSequence,
    timeline.room?.peerReadSequence ?? 0,
  )
  const room = { ...snapshot.room, peerReadSequence }
  if (snapshot.isCatchUp) {
    return { ...timeline, room, cursor, messages: mergeWithinPage(timeline, snapshot.messages) }
  }
  // Events can overtake the snapshot on its way here.
  const versionsById = new Map(snapshot.messages.map(({ id, version }) => [id, version]))
  const newerMessages = timeline.messages.filter(
    ({ id, sequence, version }) =>
      sequence > cursor || version > (versionsById.get(id) ?? Infinity),
  )
  return {
    ...timeline,
    room,
    cursor,
    hasOlder: snapshot.hasOlder,
    messages: mergeMessages(snapshot.messages, newerMessages),
  }
}

/** Ignores the page if the timeline no longer starts at `beforeSequence`. */
export function applyOlderPage(
  timeline: Timeline,
  beforeSequence: number,
  page: MessagePage,
): Timeline {
  if (timeline.messages[0]?.sequence !== beforeSequence) return timeline
  return {
    ...timeline,
    hasOlder: page.hasOlder,
    messages: [...page.messages, ...timeline.messages],
  }
}

export function applyReadReceipt(timeline: Timeline, { userId, sequence }: ReadReceipt): Timeline {
  const { room } = timeline
  if (!room) return timeline
  const field = userId === room.peer?.id ? 'peerReadSequence' : 'readSequence'
  return { ...timeline, room: { ...room, [field]: Math.max(room[field] ?? 0, sequence) } }
}

/** Bounds the memory and the work for each message in a busy room that stays open. */
export function trimTimeline(timeline: Timeline): Timeline {
  if (timeline.messages.length <= TRIMMED_TIMELINE_LENGTH) return timeline
  return {
    ...timeline,
    hasOlder: true,
    trimCount: timeline.trimCount + 1,
    messages: timeline.messages.slice(-TRIMMED_TIMELINE_LENGTH),
  }
}
