import type { AppArea } from '../app-area'

export const sharingArea: AppArea = {
  screens: {},
}
