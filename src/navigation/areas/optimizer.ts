import type { AppArea } from '../app-area'

export const optimizerArea: AppArea = {
  screens: {},
}
