import Download from 'lucide-react-native/icons/download'
import Share2 from 'lucide-react-native/icons/share-2'
import { useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { captureRef } from 'react-native-view-shot'

import { Button, Deferred } from '../../components/atoms'
import { exportImage, type ExportAction } from '../../features/sharing/export-image'

interface ShareImagePanelProps {
  fileName: string
  /** The picture: shown as the preview and captured as the PNG. */
  children: ReactNode
  /** Further controls that need the PNG, as base64. */
  renderActions?: (capturePng: () => Promise<string>) => ReactNode
}

export function ShareImagePanel({
  fileName,
  children,
  renderActions,
}: ShareImagePanelProps): ReactElement {
  const [pictureView, setPictureView] = useState<View | null>(null)
  const [pendingAction, setPendingAction] = useState<ExportAction | null>(null)

  async function capturePng(): Promise<string> {
    if (!pictureView) throw new Error('capturePng() was called while the picture is unmounted')
    return captureRef(pictureView, { format: 'png', result: 'base64' })
  }

  function startExport(action: ExportAction): void {
    setPendingAction(action)
    void exportImage(action, fileName, capturePng).then(() => setPendingAction(null))
  }

  return (
    <View className="gap-3">
      <View className="flex-row gap-2">
        <Button
          label="Save image"
          icon={Download}
          variant="outline"
          size="compact"
          isBusy={pendingAction === 'save'}
          isDisabled={!pictureView}
          onPress={() => startExport('save')}
          className="grow"
        />
        <Button
          label="Share"
          accessibilityLabel="Share image"
          icon={Share2}
          variant="outline"
          size="compact"
          isBusy={pendingAction === 'share'}
          isDisabled={!pictureView}
          onPress={() => startExport('share')}
          className="grow"
        />
      </View>
      <Deferred>
        {renderActions?.(capturePng)}
        {/* Android cannot capture a view that layout has flattened away. */}
        <View ref={setPictureView} collapsable={false}>
          {children}
        </View>
      </Deferred>
    </View>
  )
}
