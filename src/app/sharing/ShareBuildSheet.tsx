import Copy from 'lucide-react-native/icons/copy'
import type { ReactElement } from 'react'

import type { NamedLoadout } from '../../../core/builds'
import { encodeBuildCode } from '../../../core/builds/code'
import { Button } from '../../components/atoms'
import { Sheet } from '../../components/organisms'
import { copyText } from '../../features/feedback/clipboard'
import { PostBuildTargets } from '../chat/PostBuildTargets'
import { BuildPoster } from './BuildPoster'
import { ShareImagePanel } from './ShareImagePanel'

interface ShareBuildSheetProps {
  /** The sheet is open while this is not null. */
  build: NamedLoadout | null
  onClose: () => void
}

export function ShareBuildSheet({ build, onClose }: ShareBuildSheetProps): ReactElement {
  return (
    <Sheet title="Share build" isVisible={build !== null} onClose={onClose}>
      {build && (
        <>
          <Button
            label="Copy build code"
            icon={Copy}
            onPress={() => void copyText(encodeBuildCode(build), 'Build code')}
          />
          <ShareImagePanel
            fileName="whetstone-build.png"
            renderActions={(capturePng) => (
              <PostBuildTargets
                buildCode={encodeBuildCode(build)}
                capturePng={capturePng}
                onPosted={onClose}
              />
            )}
          >
            <BuildPoster build={build} hasQrCode />
          </ShareImagePanel>
        </>
      )}
    </Sheet>
  )
}
