import { OptimizerScreen } from '../../app/optimizer/OptimizerScreen'
import { loadQuery } from '../../features/optimizer/query-store'
import type { AppArea } from '../app-area'

export const optimizerArea: AppArea = {
  screens: { Optimizer: () => OptimizerScreen },
  finishStart: loadQuery,
}
