import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { memo, useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { getSkill, type Skill } from '../../../../core/catalog'
import { getTargetLevel, listTargetSkillIds, MAX_SKILL_TARGETS } from '../../../../core/optimizer'
import { Icon, IconButton, Pips, Text, Touchable } from '../../../components/atoms'
import { RowGroup, Stepper } from '../../../components/molecules'
import { addTarget, updateTarget, useQueryStore } from '../../../features/optimizer/query-store'
import { SkillPickerSheet } from '../../compendium/pickers/SkillPickerSheet'
import { SuggestedSkills } from './SuggestedSkills'

const TargetRow = memo(function TargetRow({ skill, level }: { skill: Skill; level: number }) {
  const tier = skill.tiers[level - 1]
  const isOverCap = level > skill.maxLevel
  return (
    <View testID="target" className="-mr-4 flex-row items-center py-1.5">
      <View className="flex-1 gap-0.5 pr-2">
        <Text variant="label">{skill.name}</Text>
        {tier ? (
          <Text variant="caption" tone="muted">
            {tier.pieceCount} pieces · {tier.name}
          </Text>
        ) : (
          <Pips level={Math.min(level, skill.maxLevel)} maxLevel={skill.maxLevel} />
        )}
        {isOverCap && (
          <Text variant="caption" tone="accent">
            Over the cap of {skill.maxLevel}
          </Text>
        )}
      </View>
      <Stepper
        label={skill.name}
        value={level}
        min={1}
        max={tier ? skill.maxLevel : skill.maxLevel + 1}
        displayValue={tier && String(tier.pieceCount)}
        tone={isOverCap ? 'accent' : 'default'}
        onChange={(value) => updateTarget(skill, value)}
      />
      <IconButton
        icon={X}
        size={16}
        tone="muted"
        label={`Remove the ${skill.name} target`}
        onPress={() => updateTarget(skill, 0)}
      />
    </View>
  )
})

export const TargetList = memo(function TargetList(): ReactElement {
  const query = useQueryStore()
  const [isPickerVisible, setIsPickerVisible] = useState(false)
  const skillIds = listTargetSkillIds(query)
  const isFull = query.skills.length >= MAX_SKILL_TARGETS
  const addLabel = isFull ? 'Add set bonus' : 'Add skill or set bonus'

  return (
    <>
      <RowGroup>
        {skillIds.map(getSkill).map((skill) => (
          <TargetRow key={skill.id} skill={skill} level={getTargetLevel(query, skill)} />
        ))}
        <Touchable
          aria-label={addLabel}
          onPress={() => setIsPickerVisible(true)}
          className="flex-row items-center gap-2"
        >
          <Icon source={Plus} size={18} tone="brand" />
          <Text variant="label" tone="brand" className="flex-1">
            {addLabel}
          </Text>
          <Text variant="caption" tone="muted" isTabular>
            {query.skills.length} of {MAX_SKILL_TARGETS}
          </Text>
        </Touchable>
      </RowGroup>
      {skillIds.length === 0 && <SuggestedSkills />}
      <SkillPickerSheet
        title={addLabel}
        kinds={isFull ? ['set', 'group'] : undefined}
        excludedSkillIds={skillIds}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={addTarget}
      />
    </>
  )
})
