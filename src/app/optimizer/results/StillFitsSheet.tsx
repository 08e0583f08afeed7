import SearchX from 'lucide-react-native/icons/search-x'
import { useDeferredValue, useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { getSkill, SKILL_KIND_LABELS, type Skill, type SkillLevel } from '../../../../core/catalog'
import { filterByQuery } from '../../../../core/catalog/search'
import { SkillGlyph } from '../../../components/art'
import { Badge, Pips, Text } from '../../../components/atoms'
import { EmptyView, Notice, Row, SearchField } from '../../../components/molecules'
import { ListSheet, type SheetVisibility } from '../../../components/organisms'
import { useStillFitsStore } from '../../../features/optimizer/search-stores'
import { isPending } from '../../../features/optimizer/task-store'
import { formatAddition } from '../../../features/optimizer/wording'
import { CheckingNote } from './CheckingNote'

interface StillFitsSheetProps extends SheetVisibility {
  onAdd: (addition: SkillLevel) => void
}

function LevelMark({ skill, level }: { skill: Skill; level: number }): ReactElement {
  const tier = skill.tiers[level - 1]
  if (tier) return <Badge label={`${tier.pieceCount} pieces`} />
  return (
    <View className="flex-row items-center gap-2">
      <Pips level={level} maxLevel={skill.maxLevel} />
      <Text variant="label" tone="brand" isTabular>
        +{level}
      </Text>
    </View>
  )
}

export function StillFitsSheet({ isVisible, onClose, onAdd }: StillFitsSheetProps): ReactElement {
  const { status, items: additions } = useStillFitsStore()
  const [searchText, setSearchText] = useState('')
  const deferredSearchText = useDeferredValue(searchText)
  const skills = (isVisible ? additions : []).map((addition) => ({
    ...getSkill(addition.skillId),
    addition,
  }))

  function closeSheet(): void {
    onClose()
    setSearchText('')
  }

  return (
    <ListSheet
      title="Still fits"
      isVisible={isVisible}
      onClose={closeSheet}
      toolbar={
        <>
          <SearchField placeholder="Search skills" onChangeText={setSearchText} />
          {status === 'timeout' && (
            <Notice tone="highlight" message="Time ran out, so more may fit than are listed." />
          )}
        </>
      }
      data={filterByQuery(skills, deferredSearchText, 'skill')}
      keyExtractor={({ id }) => id}
      scrollResetKey={deferredSearchText}
      renderItem={({ item: { addition, ...skill } }) => (
        <Row
          title={skill.name}
          subtitle={SKILL_KIND_LABELS[skill.kind]}
          accessibilityLabel={`Add ${formatAddition(addition)}`}
          leading={<SkillGlyph category={skill.category} size={28} />}
          trailing={<LevelMark skill={skill} level={addition.level} />}
          onPress={() => {
            closeSheet()
            onAdd(addition)
          }}
        />
      )}
      ListEmptyComponent={
        status === 'complete' ? (
          <EmptyView
            icon={SearchX}
            title="No such skill fits"
            hint="Check its name, or lower a target to make room."
          />
        ) : null
      }
      ListFooterComponent={
        isPending(status) ? <CheckingNote message="Checking the other skills" /> : null
      }
    />
  )
}
