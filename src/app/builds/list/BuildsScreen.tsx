import { useNavigation } from '@react-navigation/native'
import Download from 'lucide-react-native/icons/download'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import Plus from 'lucide-react-native/icons/plus'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useCallback, useMemo, useState, type ReactElement } from 'react'
import { View } from 'react-native'

import type { Build } from '../../../../core/builds'
import type { WeaponType } from '../../../../core/catalog'
import { IconButton } from '../../../components/atoms'
import { Notice, SearchField, Section } from '../../../components/molecules'
import { SelectChip, type SheetOption } from '../../../components/organisms'
import { ListPage } from '../../../components/templates'
import type { BuildSortOrder } from '../../../features/builds/build-list'
import { useBuildsStore } from '../../../features/builds/builds-store'
import { useDamageSwitches } from '../../../features/builds/damage-switches-store'
import { useListedBuilds } from '../../../features/builds/use-listed-builds'
import { formatCount } from '../../../features/formatting/numbers'
import type { RootNavigation } from '../../../navigation/routes'
import { HomeTiles } from '../../card/HomeTiles'
import { SavedBuildCard } from '../parts/SavedBuildCard'
import { WeaponTypeChip } from '../parts/WeaponTypeChip'
import { BuildMenu } from './BuildMenu'
import { DraftList } from './DraftList'
import { EmptyBuildList } from './EmptyBuildList'
import { PlannerShortcuts } from './PlannerShortcuts'
import { useOpenEditor } from './use-open-editor'

const SORT_OPTIONS: SheetOption<BuildSortOrder>[] = [
  { value: 'recent', label: 'Recent', description: 'Last edited first' },
  { value: 'name', label: 'Name', description: 'From A to Z' },
  { value: 'effective-raw', label: 'Damage', description: 'Highest effective raw first' },
  { value: 'defense', label: 'Defense', description: 'Highest first' },
]

export function BuildsScreen(): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const openEditor = useOpenEditor()
  const builds = useBuildsStore((state) => state.builds)
  const unreadableCount = useBuildsStore((state) => state.unreadableIds.length)
  const switches = useDamageSwitches()
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null)
  const [weaponType, setWeaponType] = useState<WeaponType | null>(null)
  const [sortOrder, setSortOrder] = useState<BuildSortOrder>('recent')
  const [menuBuild, setMenuBuild] = useState<Build | null>(null)
  const isSearching = query !== null

  const options = useMemo(
    () => ({ query: query ?? '', weaponType, sortOrder }),
    [query, weaponType, sortOrder],
  )
  const { listedBuilds, appliedOptions } = useListedBuilds(builds, options, switches)

  const renderBuild = useCallback(
    ({ item: build }: { item: Build }) => (
      <SavedBuildCard
        build={build}
        onPress={() => openEditor(build.id)}
        action={
          <IconButton
            icon={EllipsisVertical}
            label={`Options for ${build.name}`}
            tone="muted"
            size={18}
            onPress={() => setMenuBuild(build)}
          />
        }
      />
    ),
    [openEditor],
  )

  const header = (
    <View className="gap-3 pb-1">
      <View className={isSearching ? 'hidden' : 'gap-3'}>
        <HomeTiles />
        {builds.length > 0 && <PlannerShortcuts />}
      </View>
      {unreadableCount > 0 && (
        <Notice
          tone="highlight"
          message={`${formatCount(unreadableCount, 'saved build')} couldn’t be read. Nothing was removed from this phone.`}
        />
      )}
      {!isSearching && <DraftList />}
      {builds.length > 0 && (
        <Section
          title={
            listedBuilds.length < builds.length
              ? `${listedBuilds.length} of ${builds.length}`
              : 'Your builds'
          }
          action={
            <View className="flex-row gap-1.5">
              <WeaponTypeChip label="Weapon" value={weaponType} onChange={setWeaponType} />
              <SelectChip
                label="Sort"
                options={SORT_OPTIONS}
                value={sortOrder}
                onChange={setSortOrder}
              />
            </View>
          }
        />
      )}
    </View>
  )

  return (
    <>
      <ListPage
        title="Builds"
        actions={
          <>
            {isSearching && (
              <IconButton icon={X} label="Close search" onPress={() => setQuery(null)} />
            )}
            {!isSearching && builds.length > 0 && (
              <IconButton icon={Search} label="Search builds" onPress={() => setQuery('')} />
            )}
            <IconButton
              icon={Download}
              label="Import code"
              onPress={() => navigation.navigate('ImportBuild')}
            />
            <IconButton icon={Plus} label="New build" onPress={() => openEditor()} />
          </>
        }
        toolbar={
          isSearching && (
            <SearchField placeholder="Name, weapon or skill" autoFocus onChangeText={setQuery} />
          )
        }
        data={listedBuilds}
        keyExtractor={(build) => build.id}
        renderItem={renderBuild}
        scrollResetKey={`${isSearching} ${appliedOptions.query}`}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyBuildList />}
      />
      <BuildMenu build={menuBuild} onClose={() => setMenuBuild(null)} />
    </>
  )
}
