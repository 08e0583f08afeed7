import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react'
import { View } from 'react-native'

import {
  listNewTalismans,
  parseTalismanList,
  type ListProblem,
} from '../../../../core/builds/talismans'
import { Button } from '../../../components/atoms'
import { Notice, StatTile, TextField } from '../../../components/molecules'
import { ListPage } from '../../../components/templates'
import { pasteText } from '../../../features/feedback/clipboard'
import { showToast } from '../../../features/feedback/toasts'
import { formatCount } from '../../../features/formatting/numbers'
import { addTalismans, useInventoryStore } from '../../../features/inventory/inventory-store'
import type { ScreenProps } from '../../../navigation/routes'
import { useDiscardGuard } from '../../shell/use-discard-guard'
import { TalismanCard } from './TalismanCard'

function ProblemNotice({ line, message }: ListProblem): ReactElement {
  return (
    <Notice
      tone="accent"
      icon={TriangleAlert}
      message={line === null ? message : `Line ${line}: ${message}`}
    />
  )
}

export function TalismanImportScreen({ navigation }: ScreenProps<'TalismanImport'>): ReactElement {
  const [ownedTalismans] = useState(() => useInventoryStore.getState().appraisedTalismans)
  const [text, setText] = useState('')
  const deferredText = useDeferredValue(text)
  const { talismans, problems } = useMemo(() => parseTalismanList(deferredText), [deferredText])
  const newTalismans = useMemo(
    () => listNewTalismans(ownedTalismans, talismans),
    [ownedTalismans, talismans],
  )
  const countLabel = formatCount(newTalismans.length, 'talisman')
  const allowLeaving = useDiscardGuard(newTalismans.length > 0)

  function importTalismans(): void {
    if (!addTalismans(newTalismans)) return
    showToast({ tone: 'success', message: `${countLabel} added` })
    allowLeaving()
    navigation.goBack()
  }

  return (
    <ListPage
      title="Paste a list"
      footer={
        <Button
          label={newTalismans.length > 0 ? `Add ${countLabel}` : 'Add talismans'}
          isDisabled={newTalismans.length === 0}
          onPress={importTalismans}
        />
      }
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <TextField
            label="Talisman list"
            placeholder="Attack Boost,3,Agitator,1,,0,1,1,0,1,0,0"
            hint="One talisman a line, in any of the game’s languages: three skills with levels, three armor slots, three weapon slots."
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            value={text}
            onChangeText={setText}
          />
          {text === '' ? (
            <Button
              label="Paste from clipboard"
              icon={ClipboardPaste}
              variant="outline"
              onPress={() => void pasteText(setText)}
            />
          ) : (
            <View className="flex-row gap-2">
              <StatTile label="New" value={String(newTalismans.length)} tone="brand" />
              <StatTile label="Repeats" value={String(talismans.length - newTalismans.length)} />
              <StatTile
                label="Errors"
                value={String(problems.length)}
                tone={problems.length > 0 ? 'accent' : 'default'}
              />
            </View>
          )}
        </View>
      }
      data={[...problems, ...newTalismans]}
      getItemType={(item) => ('message' in item ? 'problem' : 'talisman')}
      renderItem={({ item }) =>
        'message' in item ? <ProblemNotice {...item} /> : <TalismanCard talisman={item} />
      }
    />
  )
}
