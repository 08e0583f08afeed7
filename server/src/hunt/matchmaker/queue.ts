import { MINUTE_MS } from '../../../../core/common/time'
import { MAX_HUNTER_RANK } from '../../../../core/contract/hunter'
import {
  createBlockCheck,
  DISCONNECT_GRACE_MS,
  SEARCH_TIMEOUT_MS,
  type Queue,
  type SearchPeer,
  type Ticket,
} from '../../../../core/hunts'
import type { QueueSnapshot } from '../stores'

/** Longer than a ticket's grace, because members put their phones down to set up the lobby. */
const OPEN_PARTY_GRACE_MS = 2 * MINUTE_MS

export const UNFILTERED = { questIds: null, networks: null, rankMin: 1, rankMax: MAX_HUNTER_RANK }

export function hasTimedOut(ticket: Ticket, now: number): boolean {
  return now - ticket.createdAt >= SEARCH_TIMEOUT_MS
}

/** The part of `snapshot` that can be matched now, without hunters who are not there to be told. */
export function toActiveQueue(snapshot: QueueSnapshot, now: number): Queue<Ticket> {
  return {
    tickets: snapshot.tickets
      .filter(
        ({ ticket, lastSeenAt }) =>
          now - lastSeenAt <= DISCONNECT_GRACE_MS && !hasTimedOut(ticket, now),
      )
      .map(({ ticket }) => ticket),
    openParties: snapshot.openParties.filter(
      ({ lastSeenAt }) => now - lastSeenAt <= OPEN_PARTY_GRACE_MS,
    ),
    isBlocked: createBlockCheck(snapshot.blocks),
  }
}

export function toSearchPeer({ hunterRank, mainWeapon }: Ticket): SearchPeer {
  return { hunterRank, mainWeapon }
}
