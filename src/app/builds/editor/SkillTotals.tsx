import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { BonusTotal, SkillTotal } from '../../../../core/builds'
import { SkillGlyph } from '../../../components/art'
import { Badge, Card, Pips, Text, useDeferredTail } from '../../../components/atoms'
import { Row, RowGroup, Section } from '../../../components/molecules'

/** More pips than this past the cap would crowd out the skill's name. */
const MAX_WASTED_PIPS = 2
const ON_SCREEN_SKILL_COUNT = 5

export function SkillCard({ skills }: { skills: readonly SkillTotal[] }): ReactElement {
  const renderedSkills = useDeferredTail(skills, ON_SCREEN_SKILL_COUNT)
  return (
    <Card padding="tile" className="gap-2" testID="skill-totals">
      {skills.length === 0 && (
        <Text tone="muted" className="text-center">
          Skills add up here as you equip gear. Or tap Optimize and start from the skills you want.
        </Text>
      )}
      {renderedSkills.map(({ skill, level, wastedLevels }) => (
        <View key={skill.id} accessible className="flex-row items-center gap-2">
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
            {level}/{skill.maxLevel}
          </Text>
        </View>
      ))}
    </Card>
  )
}

function describeBonus({ activeTier, nextTier }: BonusTotal): string {
  const parts = [
    activeTier && `${activeTier.name} is active`,
    nextTier && `${nextTier.name} at ${nextTier.pieceCount} pieces`,
  ]
  return parts.filter(Boolean).join('\n')
}

export function BonusSection({ bonuses }: { bonuses: readonly BonusTotal[] }): ReactElement | null {
  if (bonuses.length === 0) return null
  return (
    <Section title="Set and group bonuses">
      <RowGroup>
        {bonuses.map((bonus) => {
          const { skill, pieceCount, activeTier, nextTier } = bonus
          return (
            <Row
              key={skill.id}
              title={skill.name}
              subtitle={describeBonus(bonus)}
              trailing={
                <Badge
                  label={
                    nextTier ? `${pieceCount} of ${nextTier.pieceCount}` : `${pieceCount} pieces`
                  }
                  tone={activeTier ? 'brand' : 'muted'}
                />
              }
            />
          )
        })}
      </RowGroup>
    </Section>
  )
}
