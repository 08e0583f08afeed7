import PencilLine from 'lucide-react-native/icons/pencil-line'
import { useState, type ReactElement } from 'react'

import { Button } from '../../../components/atoms'
import { RowGroup } from '../../../components/molecules'
import { confirmAndDiscardDraft } from '../../../features/builds/build-actions'
import { useBuildsStore } from '../../../features/builds/builds-store'
import { useDraftStore } from '../../../features/builds/draft-store'
import { suggestBuildName } from '../../../features/builds/format'
import { RemovableRow } from '../parts/RemovableRow'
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
          <RemovableRow
            key={buildId}
            icon={PencilLine}
            title={title}
            subtitle="Unsaved draft"
            onPress={() => openEditor(buildId)}
            removeLabel={`Discard the draft of ${title}`}
            onRemove={() => void confirmAndDiscardDraft(buildId)}
          />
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
