import { useNavigation } from '@react-navigation/native'
import Hammer from 'lucide-react-native/icons/hammer'
import Search from 'lucide-react-native/icons/search'
import Star from 'lucide-react-native/icons/star'
import { useMemo, useState, type ReactElement } from 'react'

import { summarizeBuild, type Build, type NamedLoadout } from '../../../../core/builds'
import { findWeapon } from '../../../../core/catalog'
import { Button, Spinner } from '../../../components/atoms'
import {
  EmptyView,
  Row,
  RowGroup,
  SearchField,
  Section,
  ToggleRow,
} from '../../../components/molecules'
import { ListSheet, type SheetVisibility } from '../../../components/organisms'
import { applyAccount } from '../../../features/account/session-store'
import { selectBuilds } from '../../../features/builds/build-list'
import { useBuildsStore } from '../../../features/builds/builds-store'
import { useDamageSwitches } from '../../../features/builds/damage-switches-store'
import { useApiMutation } from '../../../features/connection'
import type { RootNavigation } from '../../../navigation/routes'
import { BuildSummaryCard } from '../../builds/BuildSummaryCard'
import { PieceGlyph } from '../../builds/parts/PieceGlyph'

interface BuildPickerProps extends SheetVisibility {
  selectedId: string | null
  onSelect: (buildId: string | null) => void
}

function BuildPicker({ selectedId, onSelect, isVisible, onClose }: BuildPickerProps): ReactElement {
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

interface FavoriteBuildSectionProps {
  buildId: string | null
  build: NamedLoadout | null
}

export function FavoriteBuildSection({ buildId, build }: FavoriteBuildSectionProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false)
  const switches = useDamageSwitches()
  const { mutate, isPending } = useApiMutation('updateProfile', { onSuccess: applyAccount })
  const openPicker = (): void => setIsPicking(true)
  return (
    <Section
      title="Favorite build"
      detail={build && !isPending ? 'Tap to change' : undefined}
      action={isPending && <Spinner />}
    >
      {build ? (
        <BuildSummaryCard summary={summarizeBuild(build, switches)} onPress={openPicker} />
      ) : (
        <RowGroup>
          <Row
            icon={Star}
            title="Choose a favorite"
            subtitle="Anyone who opens your card can import it"
            onPress={openPicker}
          />
        </RowGroup>
      )}
      <BuildPicker
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
        selectedId={build && buildId}
        onSelect={(favoriteBuildId) => mutate({ favoriteBuildId })}
      />
    </Section>
  )
}
