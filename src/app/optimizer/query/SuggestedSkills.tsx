import Target from 'lucide-react-native/icons/target'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { findSkillByName } from '../../../../core/catalog'
import { EmptyView } from '../../../components/molecules'
import { addTarget } from '../../../features/optimizer/query-store'
import { AdditionChip } from '../results/AdditionChip'

/** Skills that suit every weapon type. */
const SUGGESTED_SKILL_NAMES = [
  'Weakness Exploit',
  'Agitator',
  'Critical Boost',
  'Burst',
  'Evade Window',
  'Divine Blessing',
]

export function SuggestedSkills(): ReactElement {
  return (
    <EmptyView
      icon={Target}
      title="Which skills do you want?"
      hint="Add a few. Whetstone finds the sets that reach them with the most slots left over."
    >
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {SUGGESTED_SKILL_NAMES.flatMap((name) => findSkillByName(name) ?? []).map((skill) => (
          <AdditionChip key={skill.id} label={skill.name} onPress={() => addTarget(skill)} />
        ))}
      </View>
    </EmptyView>
  )
}
