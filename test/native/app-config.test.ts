import { execFileSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { dependencies } from '../../package.json'

const PROJECT_DIRECTORY = join(__dirname, '../..')

const { android, ios } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  }),
)._internal.modResults
const { manifest } = android.manifest

/** Gradle merges each library's manifest into the app's, which introspection does not. */
function listLibraryPermissions(packageName) {
  const androidDirectory = join(PROJECT_DIRECTORY, 'node_modules', packageName, 'android')
  const manifestPath = join(androidDirectory, 'src/main/AndroidManifest.xml')
  if (!existsSync(manifestPath)) return []
  const matches = readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*name="(.+?)"/g)
  return Array.from(matches, ([, name]) => name)
}

test('Android requests no location, tracking or photo-read permission', () => {
  const permissions = new Set(Object.keys(dependencies).flatMap(listLibraryPermissions))
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name'])
    else permissions.add(attributes['android:name'])
  }
  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ])
})

test('iOS requests no location, tracking or photo-read permission', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))
  // The local network text is the development launcher's, which strips it from release builds.
  expect(usageKeys.sort()).toEqual([
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ])
})

test('AsyncStorage may grow to 1 GB on Android', () => {
  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '1024' }),
  )
})

test('neither platform allows cleartext traffic to the internet', () => {
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false')
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false)
})

test('both platforms open whetstone:// links', () => {
  const intentFilters = manifest.application[0].activity[0]['intent-filter']
  expect(intentFilters.flatMap(({ data = [] }) => data)).toContainEqual({
    $: { 'android:scheme': 'whetstone' },
  })
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('whetstone')
})

test('Android does not mirror the layout', () => {
  expect(manifest.application[0].$['android:supportsRtl']).toBe('false')
})
