import type { AppArea } from '../app-area'

export const huntArea: AppArea = {
  screens: {},
}
