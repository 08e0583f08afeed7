import { Platform } from 'react-native'

import { readPageSetting } from './page-settings'

/** `?server=` in a browser, or else the server that `npm run dev` started. */
export const SERVER_URL: string =
  (Platform.OS === 'web' ? readPageSetting('server') : null) ??
  process.env.EXPO_PUBLIC_DEV_SERVER_URL ??
  'http://127.0.0.1:3000'
