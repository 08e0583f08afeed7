import type { ImageExporter, PngImage } from '../../src/native/ports'
import { readPageSetting } from './page-settings'

function downloadImage(image: PngImage): void {
  const link = document.createElement('a')
  link.href = `data:image/png;base64,${image.base64}`
  link.download = image.fileName
  link.click()
}

/** Downloads the image. Opening the page with `?photos=denied` simulates a denied permission. */
export const browserImageExporter: ImageExporter = {
  shareImage: (image) => Promise.resolve(downloadImage(image)),
  saveImage(image) {
    if (readPageSetting('photos') === 'denied') return Promise.resolve('permission-denied')
    downloadImage(image)
    return Promise.resolve('saved')
  },
}
