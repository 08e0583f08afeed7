import Pencil from 'lucide-react-native/icons/pencil'
import Share2 from 'lucide-react-native/icons/share-2'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { resolveLoadout, type NamedLoadout } from '../../../../core/builds'
import { Button, Deferred, Icon, IconButton, Text, Touchable } from '../../../components/atoms'
import { Notice } from '../../../components/molecules'
import { ScrollPage } from '../../../components/templates'
import { saveOpenDraft } from '../../../features/builds/build-actions'
import { useDraftStore } from '../../../features/builds/draft-store'
import { suggestBuildName } from '../../../features/builds/format'
import { useDraftFigures } from '../../../features/builds/use-draft-figures'
import { formatCount } from '../../../features/formatting/numbers'
import type { ScreenProps } from '../../../navigation/routes'
import { ShareBuildSheet } from '../../sharing/ShareBuildSheet'
import { HeadlineFigures } from '../parts/HeadlineFigures'
import { BuildNameDialog } from './BuildNameDialog'
import { EditorTools } from './EditorTools'
import { EquipmentCard } from './EquipmentCard'
import { TotalsSections } from './TotalsSections'

export function BuildEditorScreen({ navigation }: ScreenProps<'BuildEditor'>): ReactElement {
  const { draft, undoStack, undoEdit, renameDraft } = useDraftStore()
  const { loadout, damage } = useDraftFigures()
  const [nameDialogPurpose, setNameDialogPurpose] = useState<'rename' | 'save' | null>(null)
  const [sharedBuild, setSharedBuild] = useState<NamedLoadout | null>(null)
  const [isSaving, setIsSaving] = useState(false)
  const { unknownItemCount } = resolveLoadout(loadout)
  const name = draft?.name || suggestBuildName(loadout)
  const title = draft?.name || 'New build'

  async function saveAndClose(): Promise<void> {
    setIsSaving(true)
    const isSaved = await saveOpenDraft()
    setIsSaving(false)
    if (isSaved) navigation.popTo('Tabs', { screen: 'Builds' })
  }

  function submitName(submittedName: string): void {
    renameDraft(submittedName)
    if (nameDialogPurpose === 'save') void saveAndClose()
    setNameDialogPurpose(null)
  }

  return (
    <ScrollPage
      title={
        <Touchable
          aria-label={`Rename ${title}`}
          onPress={() => setNameDialogPurpose('rename')}
          className="flex-row items-center gap-1.5"
        >
          <Text variant="title" numberOfLines={1}>
            {title}
          </Text>
          <View className="shrink-0">
            <Icon source={Pencil} size={14} tone="muted" />
          </View>
        </Touchable>
      }
      actions={
        <>
          <IconButton
            icon={Undo2}
            label="Undo"
            isDisabled={undoStack.length === 0}
            onPress={undoEdit}
          />
          <IconButton
            icon={Share2}
            label="Share"
            onPress={() => setSharedBuild({ ...loadout, name })}
          />
        </>
      }
      toolbar={
        <Touchable
          accessibilityHint="Opens the damage breakdown"
          disabled={!damage}
          onPress={() => navigation.navigate('BuildDamage')}
        >
          <HeadlineFigures />
        </Touchable>
      }
      footer={
        <View className="flex-row gap-2.5">
          <Button
            label="Optimize"
            variant="outline"
            className="flex-1"
            onPress={() => navigation.navigate('Optimizer')}
          />
          <Button
            label="Save"
            className="flex-1"
            isBusy={isSaving}
            onPress={() => (draft?.name ? void saveAndClose() : setNameDialogPurpose('save'))}
          />
        </View>
      }
    >
      {unknownItemCount > 0 && (
        <Notice
          tone="highlight"
          message={`This version of Whetstone doesn’t know ${formatCount(unknownItemCount, 'item')} in this build. Update the app to fill the blanks.`}
        />
      )}
      <EquipmentCard />
      <Deferred>
        <TotalsSections />
        <EditorTools />
      </Deferred>
      <BuildNameDialog
        isVisible={nameDialogPurpose !== null}
        defaultName={name}
        submitLabel={nameDialogPurpose === 'save' ? 'Save' : 'Done'}
        onSubmit={submitName}
        onClose={() => setNameDialogPurpose(null)}
      />
      <ShareBuildSheet build={sharedBuild} onClose={() => setSharedBuild(null)} />
    </ScrollPage>
  )
}
