import { defineConfig } from '@playwright/test'
import { availableParallelism } from 'node:os'

import { CHROMIUM_ARGUMENTS, findChromium } from './test/browser/chromium'

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(3, availableParallelism()),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: process.env.APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'e2e', testDir: './e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: './e2e/screenshots', timeout: 300_000 },
  ],
})
