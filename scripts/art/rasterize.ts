import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import sharp, { type Sharp } from 'sharp'

export const ASSETS_DIRECTORY = path.join(__dirname, '../../src/assets')
const SOURCES_DIRECTORY = path.join(ASSETS_DIRECTORY, 'sources')

/** SVG filters work on whole pixels, so their edges alias unless rendered large and scaled down. */
const SUPERSAMPLING_FACTOR = 2

export interface Viewport {
  viewBox: string
  widthPx: number
  heightPx: number
}

/** Reads `sources/<name>.svg`. */
export function readSource(name: string): string {
  return readFileSync(path.join(SOURCES_DIRECTORY, `${name}.svg`), 'utf8')
}

export function listSourceIds(directory: string): string[] {
  return readdirSync(path.join(SOURCES_DIRECTORY, directory))
    .filter((fileName) => fileName.endsWith('.svg'))
    .map((fileName) => path.basename(fileName, '.svg'))
    .sort()
}

/** Stacks the SVG documents in `layers`, first at the bottom. They share ids and style sheets. */
export function rasterizeLayers(layers: string[], { viewBox, widthPx, heightPx }: Viewport): Sharp {
  const size = `width="${widthPx * SUPERSAMPLING_FACTOR}" height="${heightPx * SUPERSAMPLING_FACTOR}"`
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" ${size}>${layers.join('')}</svg>`
  return sharp(Buffer.from(svg)).resize(widthPx, heightPx)
}
