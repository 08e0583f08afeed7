import { ImportBuildScreen } from '../../app/sharing/ImportBuildScreen'
import type { AppArea } from '../app-area'

export const sharingArea: AppArea = {
  screens: { ImportBuild: () => ImportBuildScreen },
}
