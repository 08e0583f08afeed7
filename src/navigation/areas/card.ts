import type { AppArea } from '../app-area'

export const cardArea: AppArea = {
  screens: {},
}
