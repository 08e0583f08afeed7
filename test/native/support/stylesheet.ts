import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { Platform } from 'react-native'
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test'

/** Applies the app's classes as NativeWind does on a phone. Under Jest it is otherwise inactive. */
export function setUpStylesheet() {
  const compilation = promisify(execFile)('npx', ['tailwindcss', '--input', 'global.css'], {
    cwd: join(__dirname, '../../..'),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  })
  setupAllComponents()
  beforeEach(async () => registerCSS((await compilation).stdout, { inlineRem: 16 }))
}
