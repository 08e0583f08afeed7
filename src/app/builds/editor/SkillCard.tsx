import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { SkillTotal } from '../../../../core/builds'
import { SkillGlyph } from '../../../components/art'
import { Card, Pips, Text } from '../../../components/atoms'

/** More pips than this past the cap would crowd out the skill's name. */
const MAX_WASTED_PIPS = 2

function SkillRow({ skill, level, wastedLevels }: SkillTotal): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-2">
      <SkillGlyph category={skill.category} size={18} />
      <View className="flex-1">
        <Text>{skill.name}</Text>
        {wastedLevels > 0 && (
          <Text variant="caption" tone="accent">
            {wastedLevels} over the cap
          </Text>
        )}
      </View>
      <Pips level={level + Math.min(wastedLevels, MAX_WASTED_PIPS)} maxLevel={skill.maxLevel} />
      <Text variant="label" isTabular className="min-w-7 text-right">
        {`${level}/${skill.maxLevel}`}
      </Text>
    </View>
  )
}

export function SkillCard({ skills }: { skills: readonly SkillTotal[] }): ReactElement {
  return (
    <Card padding="tile" className="gap-2" testID="skill-totals">
      {skills.length === 0 && (
        <Text tone="muted" className="text-center">
          Skills add up here as you equip gear. Or tap Optimize and start from the skills you want.
        </Text>
      )}
      {skills.map((total) => (
        <SkillRow key={total.skill.id} {...total} />
      ))}
    </Card>
  )
}
