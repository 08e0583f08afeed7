import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import Copy from 'lucide-react-native/icons/copy'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useMemo, useState, type ReactElement } from 'react'

import { resolveLoadout, type NamedLoadout } from '../../../core/builds'
import { decodeBuildCode, encodeBuildCode } from '../../../core/builds/code'
import { Button } from '../../components/atoms'
import { Notice, TextField } from '../../components/molecules'
import { ScrollPage } from '../../components/templates'
import { useBuildsStore } from '../../features/builds/builds-store'
import { copyText, pasteText } from '../../features/feedback/clipboard'
import { showToast } from '../../features/feedback/toasts'
import { formatCount } from '../../features/formatting/numbers'
import type { ScreenProps } from '../../navigation/routes'
import { BuildPoster } from './BuildPoster'

function BuildPreview({ build }: { build: NamedLoadout }): ReactElement {
  const { unknownItemCount } = resolveLoadout(build)
  return (
    <>
      {unknownItemCount > 0 && (
        <Notice
          tone="accent"
          icon={TriangleAlert}
          message={`This code has ${formatCount(unknownItemCount, 'item')} that this version of Whetstone lacks. The build shows blanks there until you update the app.`}
        />
      )}
      <BuildPoster build={build} />
    </>
  )
}

function ImportBuildForm({
  linkedCode,
  onImported,
}: {
  linkedCode: string
  onImported: () => void
}): ReactElement {
  const [text, setText] = useState(linkedCode)
  const [isSaving, setIsSaving] = useState(false)
  const [wasSubmitted, setWasSubmitted] = useState(false)
  const build = useMemo(() => decodeBuildCode(text), [text])
  const isLinkedBuild = build !== null && text === linkedCode

  async function importBuild(): Promise<void> {
    setWasSubmitted(true)
    if (!build) return
    setIsSaving(true)
    try {
      await useBuildsStore.getState().addBuild(build)
      showToast({ tone: 'success', message: 'Added to your builds' })
      onImported()
    } catch {
      showToast({
        tone: 'error',
        message: 'The build couldn’t be saved. Free up some space and try again.',
      })
      setIsSaving(false)
    }
  }

  function getErrorMessage(): string | undefined {
    if (text.trim() === '') return wasSubmitted ? 'Paste a build code first' : undefined
    return build ? undefined : 'Code not recognized'
  }

  return (
    <ScrollPage
      title={isLinkedBuild ? 'Shared build' : 'Import code'}
      footer={<Button label="Import" isBusy={isSaving} onPress={() => void importBuild()} />}
    >
      {!isLinkedBuild && (
        <TextField
          label="Build code"
          hint="A code, a whetstone:// link, or the whole message that holds one."
          error={getErrorMessage()}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
        />
      )}
      {build ? (
        <BuildPreview build={build} />
      ) : (
        <Button
          label="Paste from clipboard"
          icon={ClipboardPaste}
          variant="outline"
          onPress={() => void pasteText(setText)}
        />
      )}
      {isLinkedBuild && (
        <Button
          label="Copy build code"
          icon={Copy}
          variant="outline"
          onPress={() => void copyText(encodeBuildCode(build), 'Build code')}
        />
      )}
    </ScrollPage>
  )
}

export function ImportBuildScreen({ navigation, route }: ScreenProps<'ImportBuild'>): ReactElement {
  const linkedCode = route.params?.code ?? ''
  // A second link updates the params of the open screen; the key then resets the form.
  return (
    <ImportBuildForm
      key={linkedCode}
      linkedCode={linkedCode}
      onImported={() => navigation.goBack()}
    />
  )
}
