import { useDeferredValue, type ReactElement } from 'react'

import { useDraftFigures } from '../../../features/builds/use-draft-figures'
import { BonusSection } from './BonusSection'
import { DamageSection } from './DamageSection'
import { DecorationSection } from './DecorationSection'
import { DefenseSection } from './DefenseSection'
import { SkillCard } from './SkillCard'

/** These are mostly off screen, so an edit shows in the equipment and the headline first. */
export function TotalsSections(): ReactElement {
  const { loadout, totals, damage } = useDeferredValue(useDraftFigures())
  return (
    <>
      <SkillCard skills={totals.skills} />
      <BonusSection bonuses={totals.bonuses} />
      <DecorationSection loadout={loadout} />
      {damage && <DamageSection loadout={loadout} damage={damage} />}
      <DefenseSection totals={totals} />
    </>
  )
}
