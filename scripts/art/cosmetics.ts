import { writeImageSet } from './image-set'

export async function writeCosmeticImages(): Promise<void> {
  await writeImageSet({
    directory: 'halos',
    exportName: 'HALO_IMAGES',
    viewport: { viewBox: '0 0 144 144', widthPx: 336, heightPx: 336 },
  })
  await writeImageSet({
    directory: 'banners',
    exportName: 'BANNER_IMAGES',
    viewport: { viewBox: '0 0 192 48', widthPx: 528, heightPx: 132 },
  })
  await writeImageSet({
    directory: 'particles',
    exportName: 'PARTICLE_IMAGES',
    viewport: { viewBox: '0 0 32 32', widthPx: 256, heightPx: 256 },
  })
  await writeImageSet({
    directory: 'card-scenes',
    exportName: 'CARD_SCENE_IMAGES',
    viewport: { viewBox: '0 0 480 200', widthPx: 1200, heightPx: 500 },
  })
  // Backdrops are alpha masks, which the app tints with the theme's backdrop color.
  await writeImageSet({
    directory: 'backdrops',
    exportName: 'BACKDROP_IMAGES',
    viewport: { viewBox: '0 0 390 844', widthPx: 780, heightPx: 1688 },
  })
}
