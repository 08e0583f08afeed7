import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

const PLATFORMS = ['ios', 'android']
const MAX_BUNDLE_BYTES = 8_000_000
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench)\/|^\/(src|core)\/.*__tests__/

function checkBundle(platform: string): void {
  const bundleDirectory = join(__dirname, '../dist/_expo/static/js', platform)
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'))
  if (!bundleName) throw new Error(`${bundleDirectory} contains no Hermes bundle`)

  const bundlePath = join(bundleDirectory, bundleName)
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] }
  if (!sources.includes('/src/boot/create-app.tsx')) {
    throw new Error(`The ${platform} source map does not list project files by root-relative path`)
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`)
  }
  const byteCount = readFileSync(bundlePath).length
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
    )
  }
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/ or test/`,
  )
}

PLATFORMS.forEach(checkBundle)
