import sharp from 'sharp'

import { isPublicRoom } from '../../../core/chat/room-id'
import { DAY_MS, MINUTE_MS } from '../../../core/common/time'
import type { RouteInput } from '../../../core/contract'
import { MAX_UPLOAD_BYTES, type UploadedImage } from '../../../core/contract/chat'
import { ApiError } from '../../../core/contract/errors'
import type { Account } from '../../../core/contract/hunter'
import type { Context } from '../kernel/context'
import { enforceRateLimit } from '../kernel/rate-limit'
import { requireMessageAccess, requireRoomAccess } from './members'
import type { UploadRow } from './tables'

export const MAX_UPLOAD_PIXELS = 8_000_000
export const MAX_UPLOADS_PER_MINUTE = 10
export const UNUSED_UPLOAD_LIFETIME_MS = DAY_MS

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex')
/** Higher levels take much longer, and shrink a build card by only a few percent. */
const PNG_COMPRESSION_LEVEL = 3
const UPLOAD_LIMITS = [
  { limit: MAX_UPLOADS_PER_MINUTE, windowMs: MINUTE_MS },
  { limit: 60, windowMs: DAY_MS },
]

/** Keeps only the pixels, so that metadata and appended bytes never reach another phone. */
async function reencodePng(bytes: Buffer): Promise<Pick<UploadRow, 'png' | 'width' | 'height'>> {
  // Checked first so that none of sharp's other decoders ever parses an upload.
  if (!bytes.subarray(0, PNG_SIGNATURE.length).equals(PNG_SIGNATURE))
    throw new ApiError('invalid_image')
  const { data, info } = await sharp(bytes, { limitInputPixels: MAX_UPLOAD_PIXELS })
    .png({ compressionLevel: PNG_COMPRESSION_LEVEL })
    .toBuffer({ resolveWithObject: true })
    .catch(() => Promise.reject(new ApiError('invalid_image')))
  if (data.length > MAX_UPLOAD_BYTES) throw new ApiError('payload_too_large')
  return { png: data, width: info.width, height: info.height }
}

export async function uploadImage(
  context: Context,
  uploaderId: string,
  { id, roomId, pngBase64 }: RouteInput<'uploadImage'>,
): Promise<void> {
  if (isPublicRoom(roomId)) throw new ApiError('forbidden')
  await requireRoomAccess(context, roomId, uploaderId)
  await enforceRateLimit(context, `upload:${uploaderId}`, UPLOAD_LIMITS)
  const image = await reencodePng(Buffer.from(pngBase64, 'base64'))
  const expiresAt = context.clock.now() + UNUSED_UPLOAD_LIFETIME_MS
  await context.stores.uploads.insert({ ...image, id, uploaderId, roomId, expiresAt })
}

/** Serves a visible message's image to its room's members, and a reported one's to moderators. */
export async function getImage(
  context: Context,
  hunter: Account,
  uploadId: string,
): Promise<UploadedImage> {
  const { messages, reports, uploads } = context.stores
  const message = await messages.findByUploadId(uploadId)
  const isUnderReview =
    message && hunter.role === 'mod' && (await reports.listOpen(message.id)).length > 0
  if (!isUnderReview) {
    const { status } = await requireMessageAccess(context, message, hunter.id)
    if (status !== 'visible') throw new ApiError('not_found')
  }
  const upload = await uploads.findById(uploadId)
  if (!upload) throw new ApiError('not_found')
  return { pngBase64: upload.png.toString('base64'), width: upload.width, height: upload.height }
}
