import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { resolveLoadout, type Damage, type Loadout } from '../../../../core/builds'
import { Row, RowGroup, Section } from '../../../components/molecules'
import { useDamageSwitches } from '../../../features/builds/damage-switches-store'
import { listUncountedSkillNames } from '../../../features/builds/damage-text'
import type { RootNavigation } from '../../../navigation/routes'
import { WeaponFigures } from '../parts/WeaponFigures'

export function DamageSection({
  loadout,
  damage,
}: {
  loadout: Loadout
  damage: Damage
}): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const uncountedNames = listUncountedSkillNames(loadout, useDamageSwitches())
  return (
    <Section title="Damage">
      <RowGroup>
        <WeaponFigures damage={damage} />
        {resolveLoadout(loadout).weapon?.artian && (
          <Row
            title="Artian rolls"
            subtitle="Element, parts and reinforcements"
            onPress={() => navigation.navigate('ArtianRolls')}
          />
        )}
        <Row
          title="Breakdown and conditions"
          subtitle={
            uncountedNames.length > 0
              ? `Not counted: ${uncountedNames.join(', ')}`
              : 'What each skill adds, and when'
          }
          onPress={() => navigation.navigate('BuildDamage')}
        />
      </RowGroup>
    </Section>
  )
}
