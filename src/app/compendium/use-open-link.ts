import { StackActions, useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { Keyboard } from 'react-native'

import type { Link } from '../../features/compendium/model'

export type OpenLink = (link: Link) => void

/** Pushes rather than navigates, so that Back retraces a chain of pages. */
export function useOpenLink(): OpenLink {
  const navigation = useNavigation()
  return useCallback(
    (link) => {
      // The second tap of a double tap arrives after this screen has lost focus.
      if (!navigation.isFocused()) return
      Keyboard.dismiss()
      navigation.dispatch(
        'entryId' in link
          ? StackActions.push('CompendiumEntry', { id: link.entryId })
          : StackActions.push('CompendiumList', link.listing),
      )
    },
    [navigation],
  )
}
