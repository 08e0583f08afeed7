import type { ReactElement } from 'react'

import type { BonusTotal } from '../../../../core/builds'
import { Badge } from '../../../components/atoms'
import { Row, RowGroup, Section } from '../../../components/molecules'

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
