import type { AppArea } from '../app-area'

export const inventoryArea: AppArea = {
  screens: {},
}
