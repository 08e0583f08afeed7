import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Badge, Text } from '../../../components/atoms'
import { useDraftFigures, useLastEditGain } from '../../../features/builds/use-draft-figures'
import { formatNumber, formatSigned } from '../../../features/formatting/numbers'

const NO_VALUE = '–'

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible testID={`figure-${label.toLowerCase()}`}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="title" weight="bold" isTabular>
        {value}
      </Text>
    </View>
  )
}

/** The draft's main figures, with the effective raw that the last edit gained or lost. */
export function HeadlineFigures(): ReactElement {
  const { damage, totals } = useDraftFigures()
  const gain = useLastEditGain()
  return (
    <View className="flex-row flex-wrap items-end justify-between gap-x-2 gap-y-1">
      <View accessible>
        <Text variant="caption" tone="muted">
          Effective raw
        </Text>
        <View className="flex-row items-center gap-1.5">
          <Text
            variant="display"
            tone={damage ? 'brand' : 'muted'}
            isTabular
            testID="effective-raw"
          >
            {damage ? formatNumber(damage.effectiveRaw) : NO_VALUE}
          </Text>
          {gain !== 0 && (
            <Badge label={formatSigned(gain)} tone={gain > 0 ? 'highlight' : 'decrease'} />
          )}
        </View>
      </View>
      <View className="flex-row gap-3 pb-0.5">
        <Figure label="Attack" value={damage ? formatNumber(damage.attack) : NO_VALUE} />
        <Figure label="Affinity" value={damage ? `${formatNumber(damage.affinity)}%` : NO_VALUE} />
        <Figure label="Defense" value={formatNumber(totals.defense)} />
      </View>
    </View>
  )
}
