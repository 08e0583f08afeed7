import { DatabaseError } from 'pg'

import { toApiError } from '../to-api-error'

it.each([
  ['a deadlock that outlasted its retries', '40P01', 'unavailable'],
  ['a shutdown', '57P01', 'unavailable'],
  ['a missing reference', '23503', 'not_found'],
  ['a syntax error', '42601', 'internal'],
])('answers %s (%s) with %s', (_description, code, expectedCode) => {
  const error = Object.assign(new DatabaseError('Query failed', 0, 'error'), { code })
  expect(toApiError(error, { error() {} }).code).toBe(expectedCode)
})
