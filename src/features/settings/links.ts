import { Linking } from 'react-native'

import { getServices } from '../../services'
import { showToastOnFailure } from '../feedback/toasts'

export function getCommunityUrl(): string | undefined {
  return getServices().communityUrl
}

export function openLink(url: string): void {
  showToastOnFailure(Linking.openURL(url), `No app on this phone can open ${url}`)
}
