import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { loadAsync } from 'expo-font'

import { FONT_FAMILIES } from '../components/atoms/Text/variants'
import { showToast } from '../features/feedback/toasts'
import type { StartStep } from '../navigation/app-area'
import { APP_AREAS } from '../navigation/areas'

const FONTS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
}

/** A failed step is reported and skipped, so that the other areas stay usable. */
async function runStartStep(step: StartStep): Promise<void> {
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

/** Runs in reverse, so that every area has subscribed to its events before the account connects. */
export async function finishAppStart(): Promise<void> {
  for (const { finishStart } of [...APP_AREAS].reverse()) {
    if (finishStart) await runStartStep(finishStart)
  }
}
