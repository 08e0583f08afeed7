import type { Database } from '../database/tables'
import { createHuntRecordStore } from './postgres/hunt-record-store'
import { createMatchQueueStore } from './postgres/match-queue-store'
import { createPartyStore } from './postgres/party-store'
import { createPostStore } from './postgres/post-store'
import { createTicketStore } from './postgres/ticket-store'
import type { HuntStores } from './stores'

export function createHuntStores(database: Database): HuntStores {
  return {
    parties: createPartyStore(database),
    posts: createPostStore(database),
    tickets: createTicketStore(database),
    matchQueue: createMatchQueueStore(database),
    huntRecords: createHuntRecordStore(database),
  }
}
