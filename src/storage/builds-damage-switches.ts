import { mixed } from 'yup'

import type { DamageSwitches } from '../../core/builds'
import { defineStoredValue } from './stored-value'

function isDamageSwitches(value: unknown): value is DamageSwitches {
  return (
    typeof value === 'object' &&
    value !== null &&
    Object.values(value).every((entry) => typeof entry === 'boolean')
  )
}

export const storedDamageSwitches = defineStoredValue<DamageSwitches>({
  key: 'damage-switches',
  version: 1,
  schema: mixed(isDamageSwitches).required(),
})
