import { isLoadout } from '../guards'
import { extractLoadout } from '../loadout'
import { buildNameSchema } from '../schema'
import type { NamedLoadout } from '../types'
import { encodeFrame, findFramePayload } from './frame'
import { decodePayload, encodePayload } from './payload'

/** The length of a frame with the largest payload that its header can declare. */
export const MAX_BUILD_CODE_LENGTH = 350

/** The longest text that is searched for a code. */
const MAX_CODE_TEXT_LENGTH = 10_000

export function encodeBuildCode(build: NamedLoadout): string {
  return encodeFrame(encodePayload(build))
}

export function formatBuildLink(code: string): string {
  return `whetstone://build/${code}`
}

/**
 * Decodes the code in `text`, which may be wrapped over lines or sit inside a sentence or link.
 * Returns null if there is no intact code. Ids that the catalog lacks are kept.
 */
export function decodeBuildCode(text: string): NamedLoadout | null {
  const payload = text.length <= MAX_CODE_TEXT_LENGTH ? findFramePayload(text) : null
  if (!payload) return null
  try {
    const build = decodePayload(payload)
    return isLoadout(extractLoadout(build)) && buildNameSchema.isValidSync(build.name)
      ? build
      : null
  } catch (error) {
    if (error instanceof RangeError) return null
    throw error
  }
}
