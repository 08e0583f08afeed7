import type { FileExporter, PngImage } from '../../src/native/ports'
import { readPageSetting } from './page-settings'

function downloadFile(fileName: string, url: string): void {
  const link = document.createElement('a')
  link.href = url
  link.download = fileName
  link.click()
}

function downloadImage({ fileName, base64 }: PngImage): void {
  downloadFile(fileName, `data:image/png;base64,${base64}`)
}

/** Downloads the file. Opening the page with `?photos=denied` simulates a denied permission. */
export const browserFileExporter: FileExporter = {
  shareImage: async (image) => downloadImage(image),
  async saveImage(image) {
    if (readPageSetting('photos') === 'denied') return 'permission-denied'
    downloadImage(image)
    return 'saved'
  },
  shareJson: async ({ fileName, text }) =>
    downloadFile(fileName, URL.createObjectURL(new Blob([text], { type: 'application/json' }))),
}
