import { randomUUID } from 'expo-crypto'

import { callApi } from '../connection'
import { useOutboxStore } from './outbox'

export function postText(roomId: string, body: string): void {
  useOutboxStore.getState().enqueue({ clientId: randomUUID(), roomId, body })
}

/** Uploads the build's image, then queues its card. Rejects if the upload fails. */
export async function postBuild(
  roomId: string,
  buildCode: string,
  pngBase64: string,
): Promise<void> {
  const uploadId = randomUUID()
  await callApi('uploadImage', { id: uploadId, roomId, pngBase64 })
  useOutboxStore
    .getState()
    .enqueue({ clientId: randomUUID(), roomId, body: '', buildCode, uploadId })
}
