import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import type { FallbackProps } from 'react-error-boundary'
import { View } from 'react-native'

import { EmptyView } from '../../components/molecules'
import { queryClient } from '../../features/connection'

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  function restartApp(): void {
    // A cached reply that caused the crash would cause it again before it could be refetched.
    queryClient.clear()
    resetErrorBoundary()
  }

  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyView
        icon={TriangleAlert}
        title="Whetstone hit a problem"
        hint="Your saved builds are still on this phone. Restart to carry on."
        action={{ label: 'Restart', onPress: restartApp }}
      />
    </View>
  )
}
