import { Image } from 'expo-image'
import type { ReactElement } from 'react'

import { ErrorView, LoadingView } from '../../../components/molecules'
import { Sheet } from '../../../components/organisms'
import { describeError, useApiQuery } from '../../../features/connection'

function UploadedImage({ id }: { id: string }): ReactElement {
  const { data, error, refetch } = useApiQuery(
    'getImage',
    { id },
    { staleTime: 'static', gcTime: 0 },
  )
  if (error) {
    return (
      <ErrorView
        title="Couldn’t load the image"
        message={describeError(error)}
        onRetry={() => void refetch()}
      />
    )
  }
  if (!data) return <LoadingView message="Loading the image" />
  return (
    <Image
      source={{ uri: `data:image/png;base64,${data.pngBase64}` }}
      accessibilityLabel="The shared build"
      cachePolicy="none"
      style={{ width: '100%', aspectRatio: data.width / data.height, borderRadius: 14 }}
    />
  )
}

interface ImageSheetProps {
  /** The sheet is open while this is not null. */
  uploadId: string | null
  onClose: () => void
}

/** Images load only on request: any hunter can send one, and a PNG can hold anything. */
export function ImageSheet({ uploadId, onClose }: ImageSheetProps): ReactElement {
  return (
    <Sheet title="Build image" isVisible={uploadId !== null} onClose={onClose}>
      {uploadId !== null && <UploadedImage id={uploadId} />}
    </Sheet>
  )
}
