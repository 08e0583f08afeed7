import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { View } from 'react-native'
import { number, object, type NumberSchema } from 'yup'

import { computeHit, type Damage, type HitInput } from '../../../../core/builds'
import { FormTextField, Section, StatTile } from '../../../components/molecules'
import { formatNumber } from '../../../features/formatting/numbers'

function createRangeSchema(max: number): NumberSchema<number> {
  const message = `Enter 0 to ${max}.`
  return number().typeError(message).required(message).min(0, message).max(max, message)
}

const hitSchema = object({
  motionValue: createRangeSchema(999),
  rawHitzone: createRangeSchema(200),
  elementHitzone: createRangeSchema(200),
})

const DEFAULT_HIT: HitInput = { motionValue: 100, rawHitzone: 80, elementHitzone: 30 }

const FIELDS = [
  { name: 'motionValue', label: 'Motion' },
  { name: 'rawHitzone', label: 'Raw zone' },
  { name: 'elementHitzone', label: 'Elem. zone' },
] as const

export function HitCalculator({ damage }: { damage: Damage }): ReactElement {
  const { control } = useForm({
    resolver: yupResolver(hitSchema),
    defaultValues: DEFAULT_HIT,
    mode: 'onChange',
  })
  const values = useWatch({ control })
  const hit = hitSchema.isValidSync(values) ? computeHit(damage, hitSchema.cast(values)) : null
  return (
    <Section title="One hit" detail="By motion value and hitzones">
      <View className="flex-row gap-2">
        {FIELDS.map((field) => (
          <FormTextField
            key={field.name}
            control={control}
            {...field}
            inputMode="numeric"
            maxLength={3}
            selectTextOnFocus
            className="flex-1"
          />
        ))}
      </View>
      <View className="flex-row gap-2">
        <StatTile label="Normal hit" value={hit ? formatNumber(hit.normal, 1) : '–'} />
        <StatTile
          label="Critical hit"
          tone="accent"
          value={hit ? formatNumber(hit.critical, 1) : '–'}
        />
      </View>
    </Section>
  )
}
