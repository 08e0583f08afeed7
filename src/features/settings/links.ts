import { Linking } from 'react-native'

import { getServices } from '../../services'
import { showToast } from '../feedback/toasts'

export function getCommunityUrl(): string | undefined {
  return getServices().communityUrl
}

export function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ tone: 'error', message: `No app on this phone can open ${url}` }),
  )
}
