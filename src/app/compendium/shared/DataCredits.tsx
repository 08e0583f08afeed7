import type { ReactElement } from 'react'

import { DATA_CREDITS, NON_AFFILIATION_NOTICE } from '../../../../core/catalog'
import { Text } from '../../../components/atoms'
import { Row, RowGroup } from '../../../components/molecules'
import { joinParts } from '../../../features/compendium/format'

export function DataCredits(): ReactElement {
  return (
    <>
      <Text tone="muted">{NON_AFFILIATION_NOTICE}</Text>
      <RowGroup>
        {DATA_CREDITS.map(({ name, contribution, license }) => (
          <Row key={name} title={name} subtitle={joinParts(contribution, license)} />
        ))}
      </RowGroup>
    </>
  )
}
