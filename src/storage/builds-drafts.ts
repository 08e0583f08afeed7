import { array, object, string } from 'yup'

import { loadoutSchema, type Loadout } from '../../core/builds'
import { defineStoredValue } from './stored-value'

export interface Draft {
  /** The id of the build being edited, or a temporary id if it has never been saved. */
  buildId: string
  /** Null for the guest. */
  ownerId: string | null
  /** Empty until the hunter names the build. */
  name: string
  loadout: Loadout
}

export const storedDrafts = defineStoredValue<Draft[]>({
  key: 'build-drafts',
  version: 1,
  schema: array(
    object({
      buildId: string().required(),
      ownerId: string().nullable().defined(),
      name: string().defined(),
      loadout: loadoutSchema,
    }),
  ).required(),
})
