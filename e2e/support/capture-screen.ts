import AxeBuilder from '@axe-core/playwright'
import { expect } from '@playwright/test'
import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import sharp from 'sharp'

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots')
const LAYOUT_DELAY_MS = 400
const VARIANTS = [
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'light', width: 320, height: 640 },
]

async function applyVariant(page, { colorScheme, width, height }) {
  await page.emulateMedia({ colorScheme })
  await page.setViewportSize({ width, height })
  await page.waitForTimeout(LAYOUT_DELAY_MS)
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // Inactive tabs stay in the document in a browser; a phone detaches them.
    .exclude('[aria-hidden="true"]')
    .options({ resultTypes: ['violations'] })
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    )
}

/**
 * Writes `screenshots/<name>.png`, which shows the current screen light and dark at both widths,
 * and fails the test on a serious accessibility violation.
 */
export async function captureScreen(page, name) {
  const images = []
  for (const variant of VARIANTS) {
    await applyVariant(page, variant)
    images.push(await page.screenshot())
  }
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
  await sharp(images, { join: { across: VARIANTS.length, shim: 8, background: '#777777' } }).toFile(
    join(OUTPUT_DIRECTORY, `${name}.png`),
  )
  await applyVariant(page, VARIANTS[0])
  expect.soft(await findSeriousViolations(page), `Accessibility violations on ${name}`).toEqual([])
}
