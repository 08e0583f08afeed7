import type { AppArea } from '../app-area'

export const chatArea: AppArea = {
  screens: {},
}
