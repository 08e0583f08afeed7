import { useDeferredValue, useMemo, useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { createOutclassedCheck } from '../../../../core/builds/talismans'
import { listTalismans } from '../../../../core/catalog'
import { Button } from '../../../components/atoms'
import { PillTabs, SearchField } from '../../../components/molecules'
import { Page } from '../../../components/templates'
import {
  listOwnedTalismans,
  setCraftedOwned,
  useInventoryStore,
} from '../../../features/inventory/inventory-store'
import type { ScreenProps } from '../../../navigation/routes'
import { AppraisedTalismanList } from './AppraisedTalismanList'
import { CraftedTalismanList } from './CraftedTalismanList'
import { TalismanBoxMenu } from './TalismanBoxMenu'

export function TalismanBoxScreen({ navigation }: ScreenProps<'TalismanBox'>): ReactElement {
  const inventory = useInventoryStore()
  const [tab, setTab] = useState<'appraised' | 'crafted'>('appraised')
  const [query, setQuery] = useState('')
  const deferredQuery = useDeferredValue(query)
  const isOutclassed = useMemo(
    () => createOutclassedCheck(listOwnedTalismans(inventory)),
    [inventory],
  )
  const craftedIds = listTalismans().map(({ id }) => id)
  const TalismanList = tab === 'appraised' ? AppraisedTalismanList : CraftedTalismanList

  return (
    <Page
      title="Talisman box"
      actions={tab === 'appraised' && <TalismanBoxMenu isOutclassed={isOutclassed} />}
      toolbar={
        <>
          <SearchField placeholder="Search by skill" onChangeText={setQuery} />
          <PillTabs
            value={tab}
            onChange={setTab}
            tabs={[
              { value: 'appraised', label: `Appraised · ${inventory.appraisedTalismans.length}` },
              {
                value: 'crafted',
                label: `Crafted · ${craftedIds.length - inventory.unownedCraftedIds.length}`,
              },
            ]}
          />
        </>
      }
      footer={
        tab === 'appraised' ? (
          <View className="flex-row gap-2">
            <Button
              label="Paste a list"
              variant="outline"
              onPress={() => navigation.navigate('TalismanImport')}
              className="flex-1"
            />
            <Button
              label="Add talisman"
              onPress={() => navigation.navigate('TalismanEditor')}
              className="flex-1"
            />
          </View>
        ) : (
          <View className="flex-row gap-2">
            <Button
              label="Select none"
              variant="outline"
              onPress={() => setCraftedOwned(craftedIds, false)}
              className="flex-1"
            />
            <Button
              label="Select all"
              variant="outline"
              onPress={() => setCraftedOwned(craftedIds, true)}
              className="flex-1"
            />
          </View>
        )
      }
    >
      <TalismanList query={deferredQuery} isOutclassed={isOutclassed} />
    </Page>
  )
}
