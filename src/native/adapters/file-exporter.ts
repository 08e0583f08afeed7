import { File, Paths } from 'expo-file-system'
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy'
import { shareAsync } from 'expo-sharing'

import type { FileExporter } from '../ports'

function writeCacheFile(fileName: string, content: string, encoding: 'base64' | 'utf8'): string {
  const file = new File(Paths.cache, fileName)
  file.create({ overwrite: true })
  file.write(content, { encoding })
  return file.uri
}

export const fileExporter: FileExporter = {
  async shareImage({ fileName, base64 }) {
    await shareAsync(writeCacheFile(fileName, base64, 'base64'), {
      mimeType: 'image/png',
      UTI: 'public.png',
    })
  },
  async saveImage({ fileName, base64 }) {
    const isWriteOnly = true
    const permission = await requestPermissionsAsync(isWriteOnly)
    if (!permission.granted) return 'permission-denied'
    await saveToLibraryAsync(writeCacheFile(fileName, base64, 'base64'))
    return 'saved'
  },
  async shareJson({ fileName, text }) {
    await shareAsync(writeCacheFile(fileName, text, 'utf8'), {
      mimeType: 'application/json',
      UTI: 'public.json',
    })
  },
}
