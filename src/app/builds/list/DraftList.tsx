import PencilLine from 'lucide-react-native/icons/pencil-line'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button, IconButton } from '../../../components/atoms'
import { Row, RowGroup } from '../../../components/molecules'
import { confirmAndDiscardDraft } from '../../../features/builds/build-actions'
import { useBuildsStore } from '../../../features/builds/builds-store'
import { useDraftStore } from '../../../features/builds/draft-store'
import { suggestBuildName } from '../../../features/builds/format'
import { useOpenEditor } from './use-open-editor'

const COLLAPSED_DRAFT_COUNT = 2

export function DraftList(): ReactElement | null {
  const ownerId = useBuildsStore((state) => state.ownerId)
  const drafts = useDraftStore((state) => state.unsavedDrafts).filter(
    (draft) => draft.ownerId === ownerId,
  )
  const [isExpanded, setIsExpanded] = useState(false)
  const openEditor = useOpenEditor()
  if (drafts.length === 0) return null

  const listedDrafts = isExpanded ? drafts : drafts.slice(0, COLLAPSED_DRAFT_COUNT)
  return (
    <RowGroup>
      {listedDrafts.map(({ buildId, name, loadout }) => {
        const title = name || suggestBuildName(loadout)
        return (
          <View key={buildId} className="flex-row items-center">
            <View className="flex-1">
              <Row
                icon={PencilLine}
                title={title}
                subtitle="Unsaved draft"
                trailing={null}
                onPress={() => openEditor(buildId)}
              />
            </View>
            <IconButton
              icon={X}
              label={`Discard the draft of ${title}`}
              tone="muted"
              size={18}
              className="-mr-4"
              onPress={() => void confirmAndDiscardDraft(buildId)}
            />
          </View>
        )
      })}
      {listedDrafts.length < drafts.length && (
        <Button
          label={`Show all ${drafts.length} drafts`}
          variant="plain"
          size="compact"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  )
}
