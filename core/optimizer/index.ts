import { listArmor, listDecorations, listSkills, listWeapons } from '../catalog'
import { createGearIndex } from './gear'
import type { GearIndex } from './gear'

export { createRelaxationSearch } from './relaxations'
export type { Relaxation } from './relaxations'
export * from './runner'
export * from './search'
export * from './still-fits'
export * from './targets'
export type * from './types'

let catalogIndex: GearIndex | undefined

/** The bundled catalog, indexed on first use. */
export function getGearIndex(): GearIndex {
  catalogIndex ??= createGearIndex({
    skills: listSkills(),
    weapons: listWeapons(),
    armor: listArmor(),
    decorations: listDecorations(),
  })
  return catalogIndex
}
