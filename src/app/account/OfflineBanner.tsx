import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Notice } from '../../components/molecules'
import { useIsOffline } from '../../features/connection'

/** Renders nothing while the app is connected. */
export function OfflineBanner(): ReactElement | null {
  if (!useIsOffline()) return null
  return (
    <View aria-live="polite" className="pb-1">
      <Notice tone="highlight" icon={WifiOff} message="Offline — reconnecting" />
    </View>
  )
}
