import type { AppArea } from '../app-area'

export const buildsArea: AppArea = {
  screens: {},
}
