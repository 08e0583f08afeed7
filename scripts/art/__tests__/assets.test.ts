import { readFileSync } from 'node:fs'
import path from 'node:path'

import sharp from 'sharp'

import { listMonsters, listSmallMonsters, LOCALE_IDS } from '../../../core/catalog'
import { ASSETS_DIRECTORY, listSourceIds } from '../rasterize'

const monsterIds = [...listMonsters(), ...listSmallMonsters()].map(({ id }) => id)

function readAsset(relativePath) {
  return readFileSync(path.join(ASSETS_DIRECTORY, relativePath))
}

describe.each([
  ['emblems', [...monsterIds, 'unknown'].sort()],
  ['scenes', [...LOCALE_IDS].sort()],
])('%s', (directory, expectedIds) => {
  test('the sources match the catalog', () => {
    expect(listSourceIds(directory)).toEqual(expectedIds)
  })

  test('the generated index matches the catalog', () => {
    const imports = readAsset(`${directory}/index.ts`)
      .toString()
      .matchAll(/'\.\/(.+)\.webp'/g)
    expect([...imports].map(([, id]) => id)).toEqual(expectedIds)
  })

  test('each id has an image of its own', () => {
    const images = expectedIds.map((id) => readAsset(`${directory}/${id}.webp`).toString('base64'))
    expect(new Set(images).size).toBe(expectedIds.length)
  })
})

test('the app icon is 1024 px square and has no alpha channel', async () => {
  const metadata = await sharp(readAsset('brand/icon.png')).metadata()
  expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false })
})

test("the adaptive icon stays inside Android's safe zone", async () => {
  const { data: alphaValues, info } = await sharp(readAsset('brand/adaptive-icon.png'))
    .resize(216)
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true })
  const center = info.width / 2
  const maxRadius = alphaValues.reduce((maximum, alpha, index) => {
    const radius = Math.hypot(
      (index % info.width) - center,
      Math.floor(index / info.width) - center,
    )
    return alpha > 127 ? Math.max(maximum, radius) : maximum
  }, 0)
  expect(maxRadius).toBeGreaterThan(0)
  expect(maxRadius / center).toBeLessThanOrEqual(66 / 108)
})
