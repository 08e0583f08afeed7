import path from 'node:path'

import type { Sharp } from 'sharp'

import { ASSETS_DIRECTORY, rasterizeLayers, readSource } from './rasterize'

const FULL_VIEW_BOX = '0 0 128 128'

/** Android may mask everything outside the central 66 dp circle of a 108 dp adaptive icon. */
const ADAPTIVE_VIEW_BOX = '-36 -36 200 200'

function rasterizeBrand(layerIds: string[], sizePx: number, viewBox = FULL_VIEW_BOX): Sharp {
  const layers = layerIds.map((id) => readSource(`brand/${id}`))
  return rasterizeLayers(layers, { viewBox, widthPx: sizePx, heightPx: sizePx })
}

export async function writeBrandImages(): Promise<void> {
  const imagesByFileName = {
    // The App Store rejects an icon with an alpha channel.
    'icon.png': rasterizeBrand(['square', 'mark'], 1024).removeAlpha(),
    'adaptive-icon.png': rasterizeBrand(['mark'], 1024, ADAPTIVE_VIEW_BOX),
    'splash.png': rasterizeBrand(['disc', 'mark'], 1024),
    'favicon.png': rasterizeBrand(['disc', 'mark'], 64),
    'mark.webp': rasterizeBrand(['disc', 'mark'], 384).webp({ nearLossless: true }),
  }
  for (const [fileName, image] of Object.entries(imagesByFileName)) {
    await image.toFile(path.join(ASSETS_DIRECTORY, 'brand', fileName))
  }
}
