import type { ReactElement } from 'react'
import { View } from 'react-native'

import {
  DEFAULT_ARTIAN_ROLLS,
  equipWeapon,
  resolveLoadout,
  updateArtianRolls,
  type ArtianRolls,
} from '../../../../core/builds'
import {
  ELEMENT_LABELS,
  getArtianRules,
  getSkill,
  listWeaponsOfType,
  WEAPON_ELEMENTS,
  type Weapon,
} from '../../../../core/catalog'
import { ElementMark } from '../../../components/art'
import { Chip } from '../../../components/atoms'
import { Row, RowGroup, Section, Stepper, ToggleRow } from '../../../components/molecules'
import type { SheetOption } from '../../../components/organisms'
import { ScrollPage } from '../../../components/templates'
import { editDraft } from '../../../features/builds/draft-store'
import { ARTIAN_STAT_LABELS } from '../../../features/builds/format'
import { useDraftFigures } from '../../../features/builds/use-draft-figures'
import { HeadlineFigures } from '../parts/HeadlineFigures'
import { MissingEquipmentPage } from '../parts/MissingEquipmentPage'
import { WeaponFigures } from '../parts/WeaponFigures'
import { OptionRow } from './OptionRow'
import { ReinforcementSection } from './ReinforcementSection'

const ELEMENT_OPTIONS = WEAPON_ELEMENTS.map((element) => ({
  value: element,
  label: ELEMENT_LABELS[element],
  leading: <ElementMark element={element} size={20} />,
}))

function updateRolls(changes: Partial<ArtianRolls>): void {
  editDraft((loadout) => updateArtianRolls(loadout, changes))
}

function listBonusOptions(skillIds: readonly string[]): SheetOption<string>[] {
  return skillIds
    .map(getSkill)
    .map(({ id, name, tiers }) => ({ value: id, label: name, description: tiers[0]?.name }))
}

function FocusChips({ weapon }: { weapon: Weapon }): ReactElement {
  return (
    <View role="radiogroup" aria-label="Focus" className="flex-row flex-wrap gap-x-1.5">
      {listWeaponsOfType(weapon.type).map(
        (variant) =>
          variant.artian?.gogmaFocus && (
            <Chip
              key={variant.id}
              role="radio"
              label={ARTIAN_STAT_LABELS[variant.artian.gogmaFocus]}
              isSelected={variant === weapon}
              onPress={() => editDraft((loadout) => equipWeapon(loadout, variant))}
            />
          ),
      )}
    </View>
  )
}

export function ArtianRollsScreen(): ReactElement {
  const { loadout, damage } = useDraftFigures()
  const { weapon } = resolveLoadout(loadout)
  if (!weapon?.artian || !damage)
    return (
      <MissingEquipmentPage
        title="Artian rolls"
        hint="Choose an Artian weapon to enter its rolls."
      />
    )
  const rolls = loadout.artian ?? DEFAULT_ARTIAN_ROLLS
  const { partCount, partBonus, gogmaSetBonusIds, gogmaGroupSkillIds } = getArtianRules()
  const isGogma = weapon.artian.gogmaFocus !== null

  return (
    <ScrollPage title={weapon.name} toolbar={<HeadlineFigures />}>
      {isGogma && <Section title="Focus" action={<FocusChips weapon={weapon} />} />}
      <Section title="Parts">
        <RowGroup>
          <Row
            title="Attack parts"
            subtitle={`+${rolls.attackPartCount * partBonus.attack} attack\n+${(partCount - rolls.attackPartCount) * partBonus.affinity}% affinity`}
            trailing={
              <Stepper
                label="attack parts"
                value={rolls.attackPartCount}
                min={0}
                max={partCount}
                onChange={(attackPartCount) => updateRolls({ attackPartCount })}
              />
            }
          />
          <OptionRow
            title="Element of the parts"
            options={ELEMENT_OPTIONS}
            value={rolls.element}
            onChange={(element) => updateRolls({ element })}
          />
          <ToggleRow
            title="All three parts match"
            isDisabled={rolls.element === null}
            isChecked={rolls.hasThreeMatchingParts}
            onChange={(hasThreeMatchingParts) => updateRolls({ hasThreeMatchingParts })}
          />
          <WeaponFigures damage={damage} />
        </RowGroup>
      </Section>
      <ReinforcementSection
        weapon={weapon}
        reinforcements={rolls.reinforcements}
        onChange={(reinforcements) => updateRolls({ reinforcements })}
      />
      {isGogma && (
        <Section title="Rolled skills" detail="One piece toward each">
          <RowGroup>
            <OptionRow
              title="Set bonus"
              options={listBonusOptions(gogmaSetBonusIds)}
              value={rolls.setBonusId}
              onChange={(setBonusId) => updateRolls({ setBonusId })}
            />
            <OptionRow
              title="Group skill"
              options={listBonusOptions(gogmaGroupSkillIds)}
              value={rolls.groupSkillId}
              onChange={(groupSkillId) => updateRolls({ groupSkillId })}
            />
          </RowGroup>
        </Section>
      )}
    </ScrollPage>
  )
}
