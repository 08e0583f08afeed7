import { EMPTY_LOADOUT, equipCatalogItem } from '../../core/builds'
import {
  findSkillByName,
  listArmor,
  listDecorations,
  listTalismans,
  listWeapons,
} from '../../core/catalog'

export function getItem(name) {
  const item = [...listWeapons(), ...listArmor(), ...listTalismans(), ...listDecorations()].find(
    (entry) => entry.name === name,
  )
  if (!item) throw new Error(`The catalog has no item named "${name}"`)
  return item
}

export function getSkillId(name) {
  return findSkillByName(name).id
}

/** Equips the named items in order. */
export function equipItems(loadout, ...names) {
  return names.reduce((current, name) => {
    const equipped = equipCatalogItem(current, getItem(name).id)
    if (!equipped) throw new Error(`"${name}" fits no free socket`)
    return equipped
  }, loadout)
}

export function createLoadout(...names) {
  return equipItems(EMPTY_LOADOUT, ...names)
}

export function createBuild(fields = {}) {
  return { ...EMPTY_LOADOUT, id: crypto.randomUUID(), name: 'Test build', updatedAt: 1, ...fields }
}
