import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

import { useDraftStore } from '../../../features/builds/draft-store'
import type { RootNavigation } from '../../../navigation/routes'

/** The returned function opens `buildId` in the editor, or a new build if it is absent. */
export function useOpenEditor(): (buildId?: string) => void {
  const navigation = useNavigation<RootNavigation>()
  return useCallback(
    (buildId) => {
      const { openBuild, openNewBuild } = useDraftStore.getState()
      if (buildId === undefined) openNewBuild()
      else openBuild(buildId)
      navigation.navigate('BuildEditor')
    },
    [navigation],
  )
}
