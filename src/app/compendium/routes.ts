export type CompendiumRoutes = {
  /** The page of any catalog entry. */
  CompendiumEntry: { id: string }
}
