import fc from 'fast-check'
import { createHash } from 'node:crypto'

import { findEntry, formatId } from '../../../core/catalog'
import { createIdRegistry } from '../id-registry'
import committedSerials from '../id-serials.json'

const sourceKeys = fc.uniqueArray(fc.integer({ min: -20, max: 20 }))

/** Runs the generator's assignment once per release, through the same JSON round trip. */
function assignReleases(releases) {
  let storedSerials = '{}'
  return releases.flatMap((keys) => {
    const serials = JSON.parse(storedSerials)
    const registry = createIdRegistry(serials)
    const assignments = keys.map((key) => ({ key, id: registry.assign('weapon', key) }))
    storedSerials = JSON.stringify(serials)
    return assignments
  })
}

test('adding, removing and reordering items never changes or reuses an id', () => {
  fc.assert(
    fc.property(fc.array(sourceKeys), (releases) => {
      const assignments = assignReleases(releases)
      return assignments.every((a) =>
        assignments.every((b) => (a.key === b.key) === (a.id === b.id)),
      )
    }),
    { seed: 1 },
  )
})

test('resolving an unassigned key throws', () => {
  expect(() => createIdRegistry({}).resolve('skill', 7)).toThrow('No skill has source key 7')
})

test('every registered id is still in the catalog', () => {
  const ids = Object.entries(committedSerials).flatMap(([prefix, table]) =>
    Object.values(table).map((serial) => formatId(prefix, serial)),
  )
  expect(ids.filter((id) => !findEntry(id))).toEqual([])
})

// Saved builds and build codes hold these serials. Newer items extend a table; these digests never change.
test.each([
  ['skill', 179, 'a9c320dc705a'],
  ['quest', 220, '6dab131c2236'],
  ['weapon', 1188, 'f709f52ace8f'],
  ['set', 183, '577b980342af'],
  ['armor', 714, '1e85412987c8'],
  ['talisman', 183, '0ab35ac0bae3'],
  ['material', 450, '18f3d264bbee'],
  ['decoration', 361, '932ba90b3376'],
])('the released %s serials 1 to %i are unchanged', (prefix, lastSerial, expectedDigest) => {
  const entries = Object.entries(committedSerials[prefix])
    .filter(([, serial]) => serial <= lastSerial)
    .sort((a, b) => a[1] - b[1])
  expect(createHash('sha256').update(entries.join()).digest('hex').slice(0, 12)).toBe(
    expectedDigest,
  )
})
