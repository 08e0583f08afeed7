import type { ReactElement } from 'react'
import { View } from 'react-native'

import {
  DAMAGE_TYPE_LABELS,
  DAMAGE_TYPES,
  ELEMENT_LABELS,
  ELEMENTS,
} from '../../../../core/catalog'
import { DamageTypeMark, ElementMark } from '../../../components/art'
import { Card, Text } from '../../../components/atoms'
import type { HitzoneRow } from '../../../features/compendium/model'

const COLUMN_LABELS = { ...DAMAGE_TYPE_LABELS, ...ELEMENT_LABELS }

const HEAT_STYLES = {
  none: { fillClass: 'bg-transparent', tone: 'muted', weight: 'regular' },
  weak: { fillClass: 'bg-highlight-wash', tone: 'highlight', weight: 'bold' },
  'very-weak': { fillClass: 'bg-highlight', tone: 'onHighlight', weight: 'bold' },
} as const

const PART_COLUMN_CLASS = 'w-[27%]'

function PartRow({ part, cells }: HitzoneRow): ReactElement {
  const description = cells
    .map(({ column, value }) => `${COLUMN_LABELS[column]} ${value}`)
    .join(', ')
  return (
    <View
      accessible
      role="img"
      aria-label={`${part}: ${description}`}
      className="flex-row items-center gap-0.5"
    >
      <Text variant="caption" weight="semibold" isFixedSize className={PART_COLUMN_CLASS}>
        {part}
      </Text>
      {cells.map(({ column, value, heat }) => {
        const { fillClass, tone, weight } = HEAT_STYLES[heat]
        return (
          <Text
            key={column}
            variant={value < 100 ? 'caption' : 'micro'}
            tone={tone}
            weight={weight}
            isFixedSize
            className={`flex-1 overflow-hidden rounded-md py-1.5 text-center ${fillClass}`}
          >
            {value}
          </Text>
        )
      })}
    </View>
  )
}

export function HitzoneTable({ rows }: { rows: HitzoneRow[] }): ReactElement {
  return (
    <Card padding="tile" className="gap-1">
      <View className="flex-row items-center gap-0.5 pb-1">
        <View className={PART_COLUMN_CLASS} />
        <View className="flex-1 flex-row justify-around gap-0.5">
          {DAMAGE_TYPES.map((type) => (
            <DamageTypeMark key={type} type={type} size={18} label={DAMAGE_TYPE_LABELS[type]} />
          ))}
          {ELEMENTS.map((element) => (
            <ElementMark
              key={element}
              element={element}
              size={18}
              label={ELEMENT_LABELS[element]}
            />
          ))}
        </View>
      </View>
      {rows.map((row, index) => (
        <PartRow key={index} {...row} />
      ))}
    </Card>
  )
}
