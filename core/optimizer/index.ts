import { listArmor, listDecorations, listSkills, listWeapons } from '../catalog'
import { memoize } from '../common/memoize'
import { createGearIndex, type GearIndex } from './gear'

export { createRelaxationSearch } from './suggestions/relaxations'
export type { Relaxation } from './suggestions/relaxations'
export * from './runner'
export * from './search'
export * from './suggestions/still-fits'
export * from './targets'
export type * from './types'

/** The bundled catalog, indexed on first use. */
export const getGearIndex = memoize((): GearIndex =>
  createGearIndex({
    skills: listSkills(),
    weapons: listWeapons(),
    armor: listArmor(),
    decorations: listDecorations(),
  }),
)
