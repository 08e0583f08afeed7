import { DatabaseError } from 'pg'

const UNIQUE_VIOLATION = '23505'
const FOREIGN_KEY_VIOLATION = '23503'
const SERIALIZATION_FAILURE = '40001'
const DEADLOCK_DETECTED = '40P01'

// SQLSTATE classes 08 (connection), 40 (a deadlock on every attempt), 53 (resources) and 57
// (shutdown), then Node's socket errors.
const OUTAGE_CODE = /^(08|40|53|57|ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN|ENOENT)/
// pg raises these without a code.
const OUTAGE_MESSAGE = /Connection terminated|not queryable|timeout exceeded when trying to connect/

function hasSqlState(error: unknown, ...codes: string[]): boolean {
  return error instanceof DatabaseError && codes.includes(error.code ?? '')
}

/**
 * True when a concurrent transaction won a race. Constraint violations count: rules check before
 * they write, so the next attempt sees the winner's rows and gives its own coded refusal.
 */
export function isTransactionConflict(error: unknown): boolean {
  return hasSqlState(
    error,
    SERIALIZATION_FAILURE,
    DEADLOCK_DETECTED,
    UNIQUE_VIOLATION,
    FOREIGN_KEY_VIOLATION,
  )
}

export function isMissingReference(error: unknown): boolean {
  return hasSqlState(error, FOREIGN_KEY_VIOLATION)
}

export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false
  return 'code' in error ? OUTAGE_CODE.test(String(error.code)) : OUTAGE_MESSAGE.test(error.message)
}
