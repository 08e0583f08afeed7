import { useFocusEffect } from '@react-navigation/native'
import { dequal } from 'dequal'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactElement,
} from 'react'
import { View } from 'react-native'

import { EMPTY_LOADOUT, type Loadout } from '../../../core/builds'
import { findSkill } from '../../../core/catalog'
import { listTargetSkillIds } from '../../../core/optimizer'
import { IconButton } from '../../components/atoms'
import { ListPage } from '../../components/templates'
import { getMainWeapon } from '../../features/account/session-store'
import { useDraftStore } from '../../features/builds/draft-store'
import {
  addTarget,
  applyDefaultWeaponType,
  seedTargets,
} from '../../features/optimizer/query-store'
import {
  addExtraSkill,
  cancelSearches,
  resetSearches,
  runSearches,
  useSetsStore,
} from '../../features/optimizer/search-stores'
import type { SetSummary } from '../../features/optimizer/set-summary'
import { useSearchRequest } from '../../features/optimizer/use-search-request'
import { formatResultsTitle } from '../../features/optimizer/wording'
import type { ScreenProps } from '../../navigation/routes'
import { OptionsSheet } from './query/OptionsSheet'
import { QueryChips } from './query/QueryChips'
import { TargetList } from './query/TargetList'
import { SearchStatus } from './results/SearchStatus'
import { SetCard } from './results/SetCard'
import { SetSheet } from './results/SetSheet'

/** This many targets push the outcome off a small screen, so the header repeats it. */
const LONG_TARGET_LIST_LENGTH = 5

export function OptimizerScreen({ navigation, route }: ScreenProps<'Optimizer'>): ReactElement {
  // Opened from anywhere but the editor, the optimizer starts a new build and leaves drafts alone.
  const [draft] = useState(() =>
    navigation.getState().routes.some(({ name }) => name === 'BuildEditor')
      ? useDraftStore.getState().draft
      : null,
  )
  const editorLoadout = draft?.loadout ?? EMPTY_LOADOUT
  const { request, extraSkill, ...controls } = useSearchRequest(editorLoadout)
  // A changed target shows at once, and the cards follow in a background render.
  const { status, items: sets, input: searchedRequest } = useDeferredValue(useSetsStore())
  const areSetsStale = !dequal(searchedRequest, addExtraSkill(request, extraSkill))
  const [isOptionsVisible, setIsOptionsVisible] = useState(false)
  const [inspectedSet, setInspectedSet] = useState<SetSummary | null>(null)
  const hasLongTargetList = listTargetSkillIds(request).length >= LONG_TARGET_LIST_LENGTH

  useLayoutEffect(() => {
    const mainWeapon = getMainWeapon()
    if (mainWeapon) applyDefaultWeaponType(mainWeapon)
    const skill = findSkill(route.params?.skillId ?? '')
    if (skill) addTarget(skill)
    if (route.params?.seedFromDraft) seedTargets(editorLoadout)
  }, [route.params, editorLoadout])

  const startSearch = useCallback(() => {
    runSearches(request, extraSkill).catch((error: unknown) =>
      console.error('A set search failed', error),
    )
    return cancelSearches
  }, [request, extraSkill])
  useFocusEffect(startSearch)
  useEffect(() => resetSearches, [])

  const applySet = useCallback(
    (loadout: Loadout) => {
      if (!draft) useDraftStore.getState().openNewBuild()
      useDraftStore.getState().applyLoadout(loadout)
      navigation.popTo('BuildEditor')
    },
    [draft, navigation],
  )

  return (
    <>
      <ListPage
        title="Optimizer"
        subtitle={
          hasLongTargetList && status === 'complete'
            ? formatResultsTitle(status, sets.length)
            : undefined
        }
        actions={
          <IconButton
            icon={SlidersHorizontal}
            label="Search options"
            onPress={() => setIsOptionsVisible(true)}
          />
        }
        ListHeaderComponent={
          <View className="gap-2 pb-2">
            <QueryChips
              request={request}
              editorWeaponId={editorLoadout.weaponId}
              onChooseWeapon={controls.chooseWeapon}
              onOpenOptions={() => setIsOptionsVisible(true)}
            />
            <TargetList />
            <SearchStatus
              extraSkill={extraSkill}
              onAdd={controls.addSkillLevel}
              onClearExtraSkill={controls.clearExtraSkill}
              onRelax={controls.applyRelaxation}
              onRetry={startSearch}
            />
          </View>
        }
        data={sets}
        renderItem={({ item, index }) =>
          searchedRequest && (
            <SetCard
              set={item}
              rank={index + 1}
              request={searchedRequest}
              isStale={areSetsStale}
              onApply={applySet}
              onInspect={setInspectedSet}
            />
          )
        }
      />
      <OptionsSheet
        editorLoadout={editorLoadout}
        isVisible={isOptionsVisible}
        onClose={() => setIsOptionsVisible(false)}
      />
      <SetSheet set={inspectedSet} onApply={applySet} onClose={() => setInspectedSet(null)} />
    </>
  )
}
