import type { AppArea } from '../app-area'

export const socialArea: AppArea = {
  screens: {},
}
