import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import {
  computeDamageBreakdown,
  createDamageInput,
  evaluateDamage,
  POWERCHARM_ATTACK,
  POWERCHARM_SWITCH_ID,
} from '../../../../core/builds'
import { getSkill } from '../../../../core/catalog'
import { Badge, Card, IconButton, Text } from '../../../components/atoms'
import { RowGroup, Section } from '../../../components/molecules'
import { ScrollPage } from '../../../components/templates'
import { useDamageSwitchesStore } from '../../../features/builds/damage-switches-store'
import { describeFormula, listFillOnlyModifiers } from '../../../features/builds/damage-text'
import { useDraftLoadout } from '../../../features/builds/draft-store'
import { HeadlineFigures } from '../parts/HeadlineFigures'
import { MissingEquipmentPage } from '../parts/MissingEquipmentPage'
import { WeaponFigures } from '../parts/WeaponFigures'
import { ConditionSwitch } from './ConditionSwitch'
import { ContributionRow } from './ContributionRow'
import { HitCalculator } from './HitCalculator'

export function BuildDamageScreen(): ReactElement {
  const { switches, resetSwitches } = useDamageSwitchesStore()
  const input = createDamageInput(useDraftLoadout(), switches)
  if (!input)
    return <MissingEquipmentPage title="Damage" hint="Choose a weapon to see its damage." />
  const damage = evaluateDamage(input)
  const { contributions, unmodeledSkills } = computeDamageBreakdown(input)

  return (
    <ScrollPage
      title="Damage"
      actions={
        <IconButton
          icon={RotateCcw}
          label="Reset conditions"
          isDisabled={Object.keys(switches).length === 0}
          onPress={resetSwitches}
        />
      }
      toolbar={<HeadlineFigures />}
    >
      <RowGroup>
        <Text className="py-3">{describeFormula(damage)}</Text>
        <WeaponFigures damage={damage} />
        <ConditionSwitch
          switchId={POWERCHARM_SWITCH_ID}
          title="Powercharm"
          subtitle={`+${POWERCHARM_ATTACK} attack`}
        />
      </RowGroup>

      <Section title="By skill" detail="Effective raw each one adds">
        <RowGroup>
          {contributions.length === 0 && (
            <Text tone="muted" className="py-3">
              This build has no damage skills yet.
            </Text>
          )}
          {contributions.map((contribution) => (
            <ContributionRow key={contribution.skill.id} contribution={contribution} />
          ))}
        </RowGroup>
        <Text variant="caption" tone="muted">
          Conditions apply to all your builds, so their figures compare fairly.
        </Text>
      </Section>

      {unmodeledSkills.length > 0 && (
        <Section title="Not covered">
          <Card className="gap-2.5">
            <Text tone="muted">These skills affect damage in ways these figures leave out.</Text>
            <View className="flex-row flex-wrap gap-1.5">
              {unmodeledSkills.map(({ id, name }) => (
                <Badge key={id} label={name} tone="muted" />
              ))}
            </View>
          </Card>
        </Section>
      )}

      <HitCalculator damage={damage} />

      <Section title="Other skills Fill for damage may add">
        <RowGroup>
          {listFillOnlyModifiers(input.skillPoints).map(({ id, skillId, condition }) => (
            <ConditionSwitch
              key={id}
              switchId={id}
              title={getSkill(skillId).name}
              subtitle={condition ?? undefined}
            />
          ))}
        </RowGroup>
      </Section>
    </ScrollPage>
  )
}
