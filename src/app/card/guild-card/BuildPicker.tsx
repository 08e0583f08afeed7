import { useNavigation } from '@react-navigation/native'
import Hammer from 'lucide-react-native/icons/hammer'
import Search from 'lucide-react-native/icons/search'
import { useMemo, useState, type ReactElement } from 'react'

import { type Build } from '../../../../core/builds'
import { findWeapon } from '../../../../core/catalog'
import { Button } from '../../../components/atoms'
import { EmptyView, SearchField, ToggleRow } from '../../../components/molecules'
import { ListSheet, type SheetVisibility } from '../../../components/organisms'
import { selectBuilds } from '../../../features/builds/build-list'
import { useBuildsStore } from '../../../features/builds/builds-store'
import { useDamageSwitches } from '../../../features/builds/damage-switches-store'
import type { RootNavigation } from '../../../navigation/routes'
import { PieceGlyph } from '../../builds/parts/PieceGlyph'

interface BuildPickerProps extends SheetVisibility {
  selectedId: string | null
  onSelect: (buildId: string | null) => void
}

export function BuildPicker({
  selectedId,
  onSelect,
  isVisible,
  onClose,
}: BuildPickerProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const builds = useBuildsStore((state) => state.builds)
  const switches = useDamageSwitches()
  const [query, setQuery] = useState('')
  const matches = useMemo(
    () => selectBuilds(builds, { query, weaponType: null, sortOrder: 'recent' }, switches),
    [builds, query, switches],
  )

  function closeSheet(): void {
    setQuery('')
    onClose()
  }

  function selectBuild(buildId: string | null): void {
    closeSheet()
    onSelect(buildId)
  }

  function openBuildsTab(): void {
    closeSheet()
    navigation.navigate('Tabs', { screen: 'Builds' })
  }

  function renderBuild({ item }: { item: Build }): ReactElement {
    const weapon = item.weaponId ? findWeapon(item.weaponId) : undefined
    return (
      <ToggleRow
        role="radio"
        title={item.name}
        subtitle={weapon?.name ?? 'No weapon'}
        leading={
          <PieceGlyph
            kind="weapon"
            weaponType={weapon?.type ?? null}
            rarity={weapon?.rarity ?? null}
            size={34}
          />
        }
        isChecked={item.id === selectedId}
        onChange={() => selectBuild(item.id)}
      />
    )
  }

  return (
    <ListSheet
      title="Favorite build"
      isVisible={isVisible}
      onClose={closeSheet}
      toolbar={
        builds.length > 0 && (
          <SearchField placeholder="Search your builds" onChangeText={setQuery} />
        )
      }
      data={matches}
      keyExtractor={(build) => build.id}
      scrollResetKey={query}
      renderItem={renderBuild}
      ListHeaderComponent={
        selectedId ? (
          <Button
            label="Remove from card"
            variant="plain"
            size="compact"
            onPress={() => selectBuild(null)}
          />
        ) : null
      }
      ListEmptyComponent={
        builds.length === 0 ? (
          <EmptyView
            icon={Hammer}
            title="No builds yet"
            hint="Save a build, then show it off here."
            action={{ label: 'Go to Builds', onPress: openBuildsTab }}
          />
        ) : (
          <EmptyView icon={Search} title="No matching builds" hint="Try a name, weapon or skill." />
        )
      }
    />
  )
}
