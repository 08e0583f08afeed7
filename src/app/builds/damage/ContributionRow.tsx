import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { SkillContribution, SkillEffect } from '../../../../core/builds'
import { Text } from '../../../components/atoms'
import { Row } from '../../../components/molecules'
import { describeEffect, describeUnmetRequirement } from '../../../features/builds/damage-text'
import { formatSigned } from '../../../features/formatting/numbers'
import { ConditionSwitch } from './ConditionSwitch'

interface EffectRowProps {
  skillEffect: SkillEffect
  title: string
  leading: ReactElement
}

function EffectRow({ skillEffect, title, leading }: EffectRowProps): ReactElement {
  const { id, condition } = skillEffect.modifier
  const effectText = describeEffect(skillEffect.effect)
  const requirement = describeUnmetRequirement(skillEffect)
  if (requirement !== null || condition === null) {
    return <Row leading={leading} title={title} subtitle={requirement ?? effectText} />
  }
  return (
    <ConditionSwitch
      switchId={id}
      leading={leading}
      title={title}
      subtitle={condition === title ? effectText : `${condition}\n${effectText}`}
    />
  )
}

/** A skill's gain and first effect, then a row for each further condition that it has. */
export function ContributionRow({
  contribution,
}: {
  contribution: SkillContribution
}): ReactElement {
  const { skill, level, effects, effectiveRawGain } = contribution
  const title = skill.tiers[level - 1]?.name ?? `${skill.name} ${level}`
  const gain = (
    <Text
      variant="label"
      tone={effectiveRawGain > 0 ? 'increase' : 'muted'}
      isTabular
      isFixedSize
      className="w-12"
    >
      {formatSigned(effectiveRawGain, 1)}
    </Text>
  )
  // Handicraft, the only contribution without a modifier, acts through the sharpness bar.
  if (effects.length === 0)
    return <Row leading={gain} title={title} subtitle="Extends the sharpness bar" />
  return (
    <View>
      {effects.map((skillEffect, index) => (
        <EffectRow
          key={skillEffect.modifier.id}
          skillEffect={skillEffect}
          title={index === 0 ? title : (skillEffect.modifier.condition ?? title)}
          leading={index === 0 ? gain : <View className="w-12" />}
        />
      ))}
    </View>
  )
}
