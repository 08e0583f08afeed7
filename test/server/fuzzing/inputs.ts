import fc from 'fast-check'
import { object } from 'yup'

import { parseInput } from '../../../server/src/kernel/parse-input'
import { createBuild } from '../../builds/loadouts'
import { ENDGAME_BUILD_CODE } from '../../fixtures/endgame-build'
import { DEFAULT_QUEST_ID } from '../parties'

const SEED = 1
const SAMPLE_COUNT = 60
const MAX_VALID_INPUTS = 16

/** A field that `knownValues` does not name takes whichever of these, or of all ids, it accepts. */
const GENERAL_VALUES = [null, true, false, 1, 50, '0042', '12345678', 'a@example.test', []]

export const CATALOG_VALUES = {
  questId: [DEFAULT_QUEST_ID],
  itemId: ['well-done'],
  buildCode: [ENDGAME_BUILD_CODE],
  builds: [[createBuild()]],
}

const WRONG_TYPES = [undefined, null, true, 1.5, '', [null], ['a', 'b'], { a: 1 }, { toString: 1 }]
const OVERSIZED_VALUES = [
  -1,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  'a'.repeat(5_000),
  'a'.repeat(20_000),
  Array(1_001).fill(0),
]
const AWKWARD_TEXTS = ['nul\0text', 'lone\ud800', 'constructor', `"'{,}\\%_`]

function isValidInput(schema, input) {
  try {
    parseInput({ schema }, input)
    return true
  } catch {
    return false
  }
}

/** Inputs that pass `schema`, made of `knownValues`, which lists values by field name. */
export function generateValidInputs(schema, knownValues) {
  const fallbackValues = [...GENERAL_VALUES, ...Object.values(knownValues).flat()]
  const fields = Object.entries(schema.fields).map(([name, field]) => {
    const candidates = knownValues[name] ?? [...field.describe().oneOf, ...fallbackValues]
    const values = [undefined, ...candidates].filter((value) =>
      isValidInput(object({ value: field }), { value }),
    )
    if (values.length === 0) throw new Error(`No known value is valid for the field ${name}`)
    return [name, fc.constantFrom(...values)]
  })
  const inputs = fc
    .sample(fc.record(Object.fromEntries(fields), { noNullPrototype: true }), {
      seed: SEED,
      numRuns: SAMPLE_COUNT,
      unbiased: true,
    })
    .filter((input) => isValidInput(schema, input))
  if (inputs.length === 0) throw new Error(`No valid input has ${Object.keys(schema.fields)}`)
  const distinctInputs = new Map(inputs.map((input) => [JSON.stringify(input), input]))
  return [...distinctInputs.values()].slice(0, MAX_VALID_INPUTS)
}

/** Valid inputs in which each field in turn is replaced by each malformed value. */
export function generateMalformedInputs(schema, knownValues) {
  const validInputs = generateValidInputs(schema, knownValues)
  return Object.keys(schema.fields).flatMap((name) =>
    [...WRONG_TYPES, ...OVERSIZED_VALUES, ...AWKWARD_TEXTS].map((value, index) => ({
      ...validInputs[index % validInputs.length],
      [name]: value,
    })),
  )
}
