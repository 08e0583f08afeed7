import BookOpen from 'lucide-react-native/icons/book-open'

import { CompendiumScreen } from '../../app/compendium/browse/CompendiumScreen'
import { ListScreen } from '../../app/compendium/browse/ListScreen'
import { EntryScreen } from '../../app/compendium/entry/EntryScreen'
import { useHistoryStore } from '../../features/compendium/history-store'
import type { AppArea } from '../app-area'

export const compendiumArea: AppArea = {
  screens: { CompendiumEntry: () => EntryScreen, CompendiumList: () => ListScreen },
  tab: { name: 'Compendium', icon: BookOpen, getScreen: () => CompendiumScreen },
  finishStart: () => useHistoryStore.getState().loadHistory(),
}
