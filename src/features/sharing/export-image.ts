import { getServices } from '../../services'
import { showToast } from '../feedback/toasts'

export type ExportAction = 'save' | 'share'

/** Renders a PNG and saves or shares it, reporting the outcome in a toast. */
export async function exportImage(
  action: ExportAction,
  fileName: string,
  capturePng: () => Promise<string>,
): Promise<void> {
  const { fileExporter } = getServices()
  try {
    const image = { fileName, base64: await capturePng() }
    if (action === 'share') return await fileExporter.shareImage(image)
    showToast(
      (await fileExporter.saveImage(image)) === 'saved'
        ? { tone: 'success', message: 'Saved to your photos' }
        : {
            tone: 'error',
            message:
              'Whetstone may not add to your photos. Allow it in your phone’s settings, or use Share.',
          },
    )
  } catch {
    showToast({
      tone: 'error',
      message: `Couldn’t ${action} the image. Check that your phone has free storage.`,
    })
  }
}
