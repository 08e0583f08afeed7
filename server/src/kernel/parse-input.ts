import { ValidationError } from 'yup'

import type { Operation } from '../../../core/contract/define'
import { ApiError } from '../../../core/contract/errors'
import { isStorableText } from '../../../core/contract/text'

const MAX_DEPTH = 10
const MAX_ARRAY_LENGTH = 1_000

/** Runs before the schema, so that no schema can forget these limits or be slowed by their breach. */
function isWithinLimits(value: unknown, depth: number): boolean {
  if (typeof value === 'string') return isStorableText(value)
  if (typeof value !== 'object' || value === null) return true
  if (depth === MAX_DEPTH || (Array.isArray(value) && value.length > MAX_ARRAY_LENGTH)) return false
  return Object.values(value).every((child) => isWithinLimits(child, depth + 1))
}

/** Returns `rawInput` cast by the operation's schema without unknown fields, or throws. */
export function parseInput({ schema }: Operation, rawInput: unknown): unknown {
  if (!isWithinLimits(rawInput, 0)) throw new ApiError('invalid_request')
  try {
    return schema.validateSync(rawInput ?? {}, { stripUnknown: true, disableStackTrace: true })
  } catch (error) {
    // yup's casts throw a TypeError on input such as `{ "toString": 1 }`.
    throw new ApiError(
      'invalid_request',
      ValidationError.isError(error) ? { field: error.path } : {},
    )
  }
}
