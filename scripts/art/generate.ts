// Rasterizes src/assets/sources, whose SVG filters native decoders support only in part.
import { writeBrandImages } from './brand'
import { writeCosmeticImages } from './cosmetics'
import { writeImageSet } from './image-set'
import { readSource } from './rasterize'

async function generateArt(): Promise<void> {
  await writeBrandImages()
  await writeCosmeticImages()
  await writeImageSet({
    directory: 'emblems',
    exportName: 'EMBLEM_IMAGES',
    // The margin around the 128 grid holds the outline. 408 px is 136 dp at a pixel ratio of 3.
    viewport: { viewBox: '-2 -2 132 132', widthPx: 408, heightPx: 408 },
    sharedLayers: [readSource('emblem-effects')],
  })
  await writeImageSet({
    directory: 'scenes',
    exportName: 'SCENE_IMAGES',
    viewport: { viewBox: '0 0 480 200', widthPx: 1200, heightPx: 500 },
  })
}

void generateArt()
