import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { loadAsync } from 'expo-font'

import { showToast } from '../features/feedback/toasts'
import { APP_AREAS } from '../navigation/areas'

const FONTS = {
  'Inter-Regular': Inter_400Regular,
  'Inter-SemiBold': Inter_600SemiBold,
  'Inter-Bold': Inter_700Bold,
}

/** A failed step is reported and skipped, so that the other areas stay usable. */
async function runStartStep(step: () => void | Promise<void>): Promise<void> {
  try {
    await step()
  } catch (error) {
    console.error('A start-up step failed', error)
    showToast({
      tone: 'error',
      message: 'Part of Whetstone couldn’t load. Close and reopen the app.',
    })
  }
}

export async function startApp(): Promise<void> {
  const fontsLoaded = runStartStep(() => loadAsync(FONTS))
  for (const { start } of APP_AREAS) {
    if (start) await runStartStep(start)
  }
  await fontsLoaded
}
