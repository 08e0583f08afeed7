import { useNavigation } from '@react-navigation/native'
import Columns2 from 'lucide-react-native/icons/columns-2'
import Copy from 'lucide-react-native/icons/copy'
import Share2 from 'lucide-react-native/icons/share-2'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'

import type { Build } from '../../../../core/builds'
import { ActionSheet, type SheetAction } from '../../../components/organisms'
import { confirmAndDeleteBuild, duplicateBuild } from '../../../features/builds/build-actions'
import type { RootNavigation } from '../../../navigation/routes'
import { ShareBuildSheet } from '../../sharing/ShareBuildSheet'

interface BuildMenuProps {
  /** Null closes the menu. */
  build: Build | null
  onClose: () => void
}

export function BuildMenu({ build, onClose }: BuildMenuProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const [sharedBuild, setSharedBuild] = useState<Build | null>(null)

  const actions: SheetAction[] = build
    ? [
        { label: 'Share', icon: Share2, onPress: () => setSharedBuild(build) },
        { label: 'Duplicate', icon: Copy, onPress: () => void duplicateBuild(build) },
        {
          label: 'Compare',
          icon: Columns2,
          onPress: () => navigation.navigate('CompareBuilds', { buildId: build.id }),
        },
        {
          label: 'Delete',
          icon: Trash,
          isDestructive: true,
          onPress: () => void confirmAndDeleteBuild(build),
        },
      ]
    : []

  return (
    <>
      <ActionSheet
        title={build?.name ?? ''}
        actions={actions}
        isVisible={build !== null}
        onClose={onClose}
      />
      <ShareBuildSheet build={sharedBuild} onClose={() => setSharedBuild(null)} />
    </>
  )
}
