import { File, Paths } from 'expo-file-system'
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy'
import { shareAsync } from 'expo-sharing'

import type { ImageExporter, PngImage } from '../ports'

function writeCacheFile(image: PngImage): string {
  const file = new File(Paths.cache, image.fileName)
  file.create({ overwrite: true })
  file.write(image.base64, { encoding: 'base64' })
  return file.uri
}

export const imageExporter: ImageExporter = {
  async shareImage(image) {
    await shareAsync(writeCacheFile(image), { mimeType: 'image/png', UTI: 'public.png' })
  },
  async saveImage(image) {
    const isWriteOnly = true
    const permission = await requestPermissionsAsync(isWriteOnly)
    if (!permission.granted) return 'permission-denied'
    await saveToLibraryAsync(writeCacheFile(image))
    return 'saved'
  },
}
