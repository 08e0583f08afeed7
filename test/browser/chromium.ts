import which from 'which'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** Returns the system's Chromium: `CHROMIUM_PATH`, or the first match on `PATH`. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH.`,
    )
  }
  return executablePath
}

const DISABLED_FEATURES = [
  // Each context would start a renderer for the address bar, which takes a second or more of CPU.
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // The flag replaces Playwright's own, which stops these from delaying input or using the network.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
]

export const CHROMIUM_ARGUMENTS = [`--disable-features=${DISABLED_FEATURES.join(',')}`]
