import Trash from 'lucide-react-native/icons/trash'
import { useMemo, useState, type ReactElement } from 'react'

import type { Talisman } from '../../../../core/builds'
import {
  createOutclassedCheck,
  createSockets,
  getTalismanKey,
  listSocketSizes,
} from '../../../../core/builds/talismans'
import { Button, IconButton } from '../../../components/atoms'
import { Notice } from '../../../components/molecules'
import { ScrollPage } from '../../../components/templates'
import { showToast } from '../../../features/feedback/toasts'
import {
  addTalismans,
  deleteTalismans,
  listOwnedTalismans,
  useInventoryStore,
} from '../../../features/inventory/inventory-store'
import type { ScreenProps } from '../../../navigation/routes'
import { useDiscardGuard } from '../../shell/use-discard-guard'
import { TalismanCard } from './TalismanCard'
import { TalismanSkillsField, TalismanSocketsField } from './TalismanFields'

const EMPTY_TALISMAN: Talisman = { craftedId: null, skills: [], sockets: [] }

export function TalismanEditorScreen({
  navigation,
  route,
}: ScreenProps<'TalismanEditor'>): ReactElement {
  // A snapshot, so that saving does not change this screen while it slides away.
  const [inventory] = useState(useInventoryStore.getState)
  const talismansByKey = useMemo(
    () => new Map(inventory.appraisedTalismans.map((owned) => [getTalismanKey(owned), owned])),
    [inventory],
  )
  const isOutclassed = useMemo(
    () => createOutclassedCheck(listOwnedTalismans(inventory)),
    [inventory],
  )
  const original = talismansByKey.get(route.params?.talismanKey ?? '')
  const [talisman, setTalisman] = useState(original ?? EMPTY_TALISMAN)
  const key = getTalismanKey(talisman)
  const hasChanges = key !== getTalismanKey(original ?? EMPTY_TALISMAN)
  const isDuplicate = hasChanges && talismansByKey.has(key)
  const hasSkills = talisman.skills.length > 0
  const allowLeaving = useDiscardGuard(hasChanges)

  function saveTalisman(): void {
    const sockets = createSockets({
      weapon: listSocketSizes(talisman, 'weapon'),
      armor: listSocketSizes(talisman, 'armor'),
    })
    if (hasChanges && !addTalismans([{ ...talisman, sockets }], original)) return
    allowLeaving()
    navigation.goBack()
  }

  function deleteTalisman(deleted: Talisman): void {
    deleteTalismans([deleted])
    showToast({
      tone: 'info',
      message: 'Talisman deleted',
      action: { label: 'Undo', onPress: () => addTalismans([deleted]) },
    })
    allowLeaving()
    navigation.goBack()
  }

  return (
    <ScrollPage
      title={original ? 'Edit talisman' : 'New talisman'}
      actions={
        original && (
          <IconButton
            icon={Trash}
            label="Delete talisman"
            tone="danger"
            onPress={() => deleteTalisman(original)}
          />
        )
      }
      footer={
        <Button
          label="Save talisman"
          isDisabled={!hasSkills || isDuplicate}
          onPress={saveTalisman}
        />
      }
    >
      <TalismanCard
        talisman={talisman}
        isOutclassed={hasSkills && !original && isOutclassed(talisman)}
      />
      <TalismanSkillsField
        entries={talisman.skills}
        onChange={(skills) => setTalisman({ ...talisman, skills })}
      />
      <TalismanSocketsField
        entries={talisman.sockets}
        onChange={(sockets) => setTalisman({ ...talisman, sockets })}
      />
      {isDuplicate && <Notice message="This talisman is already in your box." />}
    </ScrollPage>
  )
}
