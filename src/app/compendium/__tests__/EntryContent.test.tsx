import { NavigationContainer } from '@react-navigation/native'
import { fireEvent, render, screen } from '@testing-library/react-native'

import { getEntry } from '../../../../core/catalog'
import { searchCatalog } from '../../../../core/catalog/search'
import { buildPage } from '../../../features/compendium/pages'
import { EntryContent } from '../entry/EntryContent'

jest.useFakeTimers()

test.each([
  ['Rey Dau', 'Rewards', 'Target rewards'],
  ['Hope Horn V', 'Tree', 'Expedition tree'],
  ['Gore β', 'Totals', 'Skills'],
])('%s renders natively and opens its %s tab', (name, tabLabel, expectedHeading) => {
  const page = buildPage(getEntry(searchCatalog(name)[0].id))
  render(<EntryContent {...page} />, { wrapper: NavigationContainer })
  fireEvent.press(screen.getByText(tabLabel))
  expect(screen.getByText(expectedHeading)).toBeOnTheScreen()
})
