import fc from 'fast-check'

import { decoratedLoadouts } from '../../../bench/builds/sample-loadouts'
import { createLoadout, equipItems, getItem } from '../../../test/builds/loadouts'
import { listArmor, listWeapons } from '../../catalog'
import {
  equipArmor,
  equipCatalogItem,
  isLoadout,
  listSockets,
  removePiece,
  setDecoration,
  setTranscended,
} from '..'

const listSocketContents = (loadout) =>
  listSockets(loadout).map(({ decoration }) => decoration?.name ?? null)
const akumaPiece = listArmor().find((armor) => armor.isFullSetOnly)

test('a decoration goes into the smallest free socket that fits', () => {
  expect(listSocketContents(createLoadout('Gore Coil β', 'Sane Jewel [1]'))).toEqual([
    null,
    'Sane Jewel [1]',
  ])
})

test.each([
  ['too large', 'Challenger Jewel [3]'],
  ['of the other type', 'Attack Jewel [1]'],
])('a decoration that is %s fits nowhere', (_reason, name) => {
  expect(equipCatalogItem(createLoadout('Gore Vambraces β'), getItem(name).id)).toBeNull()
})

test('a swap keeps only the decorations that still fit', () => {
  const swapped = createLoadout(
    'Gore Helm β',
    'Challenger Jewel [3]',
    'Sane Jewel [1]',
    'Rathian Helm β',
  )
  expect(listSocketContents(swapped)).toEqual([null, 'Sane Jewel [1]'])
})

test('a swap moves a decoration to another socket to keep it', () => {
  const swapped = createLoadout('Mizutsune Helm β', 'Mighty Jewel [2]', 'Rathian Helm β')
  expect(listSocketContents(swapped)).toEqual(['Mighty Jewel [2]', null])
})

test('a swap keeps an unknown decoration on another piece', () => {
  const loadout = setDecoration(
    createLoadout('Gore Helm β'),
    { pieceIndex: 1, slot: 0 },
    'decoration-999999',
  )
  expect(equipItems(loadout, 'Gore Mail β').decorations).toEqual(loadout.decorations)
})

test('removing a piece removes its decorations', () => {
  expect(removePiece(createLoadout('Gore Helm β', 'Sane Jewel [1]'), 'head')).toEqual(
    createLoadout(),
  )
})

test('transcendence enlarges the sockets of a rarity 5 piece', () => {
  expect(
    listSockets(setTranscended(createLoadout('Rathian Coil β'), true)).map(({ size }) => size),
  ).toEqual([3, 1, 1])
})

test('ending transcendence removes the decorations that no longer fit', () => {
  const transcended = equipItems(
    setTranscended(createLoadout('Rathian Coil β'), true),
    'Challenger Jewel [3]',
    'Sane Jewel [1]',
  )
  expect(listSocketContents(setTranscended(transcended, false))).toEqual(['Sane Jewel [1]'])
})

test('one Akuma piece equips all five', () => {
  expect(equipArmor(createLoadout('Gore Mail β'), akumaPiece).armorIds).toEqual(
    listArmor()
      .filter((armor) => armor.isFullSetOnly)
      .map(({ id }) => id),
  )
})

test('replacing one Akuma piece removes the rest', () => {
  expect(equipItems(equipArmor(createLoadout(), akumaPiece), 'Gore Mail β')).toEqual(
    createLoadout('Gore Mail β'),
  )
})

test('after any swaps the loadout is valid and every stored decoration is in a socket', () => {
  const swaps = fc.array(fc.constantFrom(...listArmor(), ...listWeapons()), { maxLength: 8 })
  fc.assert(
    fc.property(decoratedLoadouts, swaps, (initial, items) => {
      const loadout = items.reduce((current, item) => equipCatalogItem(current, item.id), initial)
      expect(isLoadout(loadout)).toBe(true)
      expect(listSocketContents(loadout).filter(Boolean)).toHaveLength(loadout.decorations.length)
    }),
    { seed: 1 },
  )
})
