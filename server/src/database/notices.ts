import type { BusMessage } from '../kernel/bus'

// A NOTIFY payload must be under 8,000 bytes; the rest is left for the header.
const CHUNK_LENGTH = 7_800

export interface Batch {
  senderId: string
  /** Consecutive for each sender, so a receiver can tell that it missed a batch. */
  sequence: number
  /** The sender's previous batch failed. A receiver that has timed the sender out cannot tell. */
  followsFailure: boolean
  isFinal: boolean
  messages: BusMessage[]
}

/** Splits a batch into NOTIFY payloads of the form `senderId:remainingChunkCount:base64`. */
export function encodeNotices(batch: Batch): string[] {
  const encoded = Buffer.from(JSON.stringify(batch)).toString('base64')
  const chunkCount = Math.ceil(encoded.length / CHUNK_LENGTH)
  return Array.from({ length: chunkCount }, (_, index) => {
    const chunk = encoded.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH)
    return `${batch.senderId}:${chunkCount - index - 1}:${chunk}`
  })
}

/**
 * Returns a function that takes one connection's notices and yields a batch on its last chunk.
 * PostgreSQL delivers the notices of one transaction together and in order.
 */
export function createNoticeDecoder(): (notice: string) => Batch | null {
  let encoded = ''
  return (notice) => {
    const [, remainingChunkCount, chunk] = notice.split(':')
    encoded += chunk
    if (remainingChunkCount !== '0') return null
    const json = Buffer.from(encoded, 'base64').toString()
    encoded = ''
    return JSON.parse(json) as Batch
  }
}
