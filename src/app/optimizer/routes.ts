export type OptimizerRoutes = {
  /** `skillId` joins the remembered targets; `seedFromDraft` replaces them with the editor's skills. */
  Optimizer: { skillId?: string; seedFromDraft?: boolean } | undefined
}
