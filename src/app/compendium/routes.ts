import type { Listing } from '../../features/compendium/browse/listing'

export type CompendiumRoutes = {
  /** The page of any catalog entry. */
  CompendiumEntry: { id: string }
  /** One category with some filters already set. */
  CompendiumList: Listing
}
