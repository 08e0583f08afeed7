import type { AppArea } from '../app-area'

export const compendiumArea: AppArea = {
  screens: {},
}
