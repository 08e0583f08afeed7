import AsyncStorage from '@react-native-async-storage/async-storage'

import type { KeyValueStore } from '../../src/storage/key-value-store'

/** A namespace of the browser's local storage, so that each simulated phone has its own. */
export function createBrowserStorage(namespace: string): KeyValueStore {
  const prefix = `${namespace}/`
  const addPrefix = (key: string): string => prefix + key
  const removePrefix = (key: string): string => key.slice(prefix.length)
  return {
    getItem: (key) => AsyncStorage.getItem(addPrefix(key)),
    setItem: (key, value) => AsyncStorage.setItem(addPrefix(key), value),
    removeItem: (key) => AsyncStorage.removeItem(addPrefix(key)),
    getAllKeys: () =>
      Promise.resolve(
        Object.keys(localStorage)
          .filter((key) => key.startsWith(prefix))
          .map(removePrefix),
      ),
    multiGet: (keys) =>
      Promise.resolve(keys.map((key) => [key, localStorage.getItem(addPrefix(key))])),
    multiSet: (entries) =>
      AsyncStorage.multiSet(entries.map(([key, value]) => [addPrefix(key), value])),
    multiRemove: (keys) => AsyncStorage.multiRemove(keys.map(addPrefix)),
  }
}
