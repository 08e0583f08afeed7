import { randomUUID } from 'expo-crypto'

import { getServices } from '../../services'
import { createBuildsStore } from './create-builds-store'

export const useBuildsStore = createBuildsStore({
  getStorage: () => getServices().keyValueStore,
  now: () => Date.now(),
  createId: randomUUID,
})
