export type BuildsRoutes = {
  /** Edits the draft held by the draft store. */
  BuildEditor: undefined
}
