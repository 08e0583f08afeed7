import { getStringAsync, setStringAsync } from 'expo-clipboard'

import { showToast } from './toasts'

/** Copies `text` and reports the outcome in a toast. `subject` names it, as in "Build code". */
export async function copyText(text: string, subject: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false)
  showToast(
    isCopied
      ? { tone: 'success', message: `${subject} copied` }
      : { tone: 'error', message: `${subject} couldn’t be copied. Try again.` },
  )
}

/** Passes the clipboard's text to `onPaste`, or reports that there is none. */
export async function pasteText(onPaste: (text: string) => void): Promise<void> {
  const text = await getStringAsync().catch(() => '')
  if (text === '') showToast({ tone: 'info', message: 'Nothing to paste. Copy it first.' })
  else onPaste(text)
}
