import { Platform } from 'react-native'

import { readPageSetting } from './page-settings'

/** Set by `npm run dev`. An exported build has none, and so no panel. */
export const DEV_SERVER_URL: string | undefined = process.env.EXPO_PUBLIC_DEV_SERVER_URL

function readServerUrl(): string {
  if (Platform.OS === 'web')
    return readPageSetting('server') ?? DEV_SERVER_URL ?? window.location.origin
  if (!DEV_SERVER_URL)
    throw new Error('EXPO_PUBLIC_DEV_SERVER_URL is unset; start with `npm run dev`')
  return DEV_SERVER_URL
}

export const SERVER_URL = readServerUrl()
