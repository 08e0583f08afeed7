import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

const PLATFORMS = ['ios', 'android']
const MAX_BUNDLE_BYTES = 8_000_000
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench)\/|^\/(src|core)\/.*__tests__/
/** A color variable whose full name occurs only in the stylesheet that NativeWind compiles. */
const STYLESHEET_MARKER = '--brandWash'

function listBundleFaults(bytecode: Buffer, sources: string[]): string[] {
  const faults = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `the bundle contains ${source}`)
  if (!sources.includes('/src/boot/create-app.tsx')) {
    faults.push('the source map does not list project files by root-relative path')
  }
  if (!bytecode.includes(STYLESHEET_MARKER)) {
    faults.push(`the bundle lacks the compiled stylesheet: ${STYLESHEET_MARKER} was not found`)
  }
  if (bytecode.length > MAX_BUNDLE_BYTES) {
    faults.push(`the bundle has ${bytecode.length} bytes; the limit is ${MAX_BUNDLE_BYTES}`)
  }
  return faults
}

function checkBundle(platform: string): void {
  const bundleDirectory = join(__dirname, '../dist/_expo/static/js', platform)
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'))
  if (!bundleName) throw new Error(`${bundleDirectory} contains no Hermes bundle`)

  const bundlePath = join(bundleDirectory, bundleName)
  const bytecode = readFileSync(bundlePath)
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] }
  console.log(`${platform}: ${(bytecode.length / 1e6).toFixed(2)} MB, ${sources.length} modules`)
  for (const fault of listBundleFaults(bytecode, sources)) {
    console.error(`${platform}: ${fault}`)
    process.exitCode = 1
  }
}

PLATFORMS.forEach(checkBundle)
