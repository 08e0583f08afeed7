export type OptimizerRoutes = {
  Optimizer: { skillId?: string } | undefined
}
