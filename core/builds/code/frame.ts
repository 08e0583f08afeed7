import { buf as computeCrc32 } from 'crc-32'
import { fromUint8Array, toUint8Array } from 'js-base64'

/** Twelve bits that encode as "WS", then the four-bit format version. */
const SIGNATURE = [0x59, 0x20 | 1]
const HEADER_BYTE_COUNT = 3
const CHECKSUM_SHIFTS = [24, 16, 8, 0]

/** Whitespace and the invisible characters that chat apps insert to wrap a long word. */
const SEPARATOR = '[\\s\\u00ad\\u200b-\\u200f\\u2060]'
const SEPARATOR_PATTERN = new RegExp(SEPARATOR, 'g')
const HEADER_PATTERN = new RegExp(`W(?=(${SEPARATOR}*S(?:${SEPARATOR}*[\\w-]){2}))`, 'g')

/** Adds the header and checksum to `payload` and encodes the result as base64url. */
export function encodeFrame(payload: readonly number[]): string {
  const bytes = [...SIGNATURE, payload.length, ...payload]
  const checksum = computeCrc32(bytes)
  const checksumBytes = CHECKSUM_SHIFTS.map((shift) => (checksum >>> shift) & 0xff)
  return fromUint8Array(Uint8Array.from([...bytes, ...checksumBytes]), true)
}

function decodeFrame(text: string, header: string): Uint8Array | null {
  const payloadByteCount = toUint8Array(header)[HEADER_BYTE_COUNT - 1] ?? 0
  const byteCount = HEADER_BYTE_COUNT + payloadByteCount + CHECKSUM_SHIFTS.length
  const characterCount = Math.ceil((byteCount * 4) / 3)
  const match = new RegExp(`^(?:${SEPARATOR}*[\\w-]){${characterCount}}(?![A-Za-z0-9])`).exec(text)
  if (!match) return null

  const code = match[0].replace(SEPARATOR_PATTERN, '')
  const payload = toUint8Array(code).subarray(
    HEADER_BYTE_COUNT,
    HEADER_BYTE_COUNT + payloadByteCount,
  )
  // Re-encoding verifies the version, the checksum and the unused bits of the last character.
  return encodeFrame([...payload]) === code ? payload : null
}

/** Returns the payload of the first intact frame anywhere in `text`, or null. */
export function findFramePayload(text: string): Uint8Array | null {
  for (const match of text.matchAll(HEADER_PATTERN)) {
    const header = `W${match[1]}`.replace(SEPARATOR_PATTERN, '')
    const payload = decodeFrame(text.slice(match.index), header)
    if (payload) return payload
  }
  return null
}
