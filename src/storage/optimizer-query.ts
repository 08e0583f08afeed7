import { array, number, object, string } from 'yup'

import { WEAPON_TYPES, type WeaponType } from '../../core/catalog'
import type { Targets } from '../../core/optimizer'
import { defineStoredValue } from './stored-value'

/** The fields of a query that the Optimizer screen owns. The inventory and the editor own the rest. */
export interface SavedQuery extends Targets {
  weaponType: WeaponType
}

const skillId = string().required()
const positiveInteger = number().integer().positive().required()

export const storedQuery = defineStoredValue<SavedQuery>({
  key: 'optimizer-query',
  version: 1,
  schema: object({
    skills: array(object({ skillId, level: positiveInteger })).required(),
    bonuses: array(object({ skillId, pieceCount: positiveInteger })).required(),
    minFreeSlots: number().integer().min(0).required(),
    weaponType: string().oneOf(WEAPON_TYPES).required(),
  }),
})
