import { NavigationContainer } from '@react-navigation/native'
import { QueryClientProvider } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { notificationAsync } from 'expo-haptics'

import { COSMETIC_ITEMS } from '../../../../core/progression'
import { buildAccount } from '../../../../server/src/accounts/hunters'
import { queryClient } from '../../../features/connection'
import { registerServices } from '../../../services'
import { CardHero } from '../guild-card/CardHero'
import { CheckInPanel } from '../home/CheckInPanel'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}))

const ACCOUNT = buildAccount(
  { email: 'a@example.test', displayName: 'Kestrel', region: 'EU' },
  'K7QM4XWD',
  0,
)

function Providers({ children }) {
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>{children}</NavigationContainer>
    </QueryClientProvider>
  )
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T23:59:00Z') }))
afterEach(() => jest.clearAllTimers())

test.each(COSMETIC_ITEMS)('a card renders wearing $name', ({ id, slot }) => {
  const card = { ...ACCOUNT, equipped: { ...ACCOUNT.equipped, [slot]: id } }
  render(<CardHero card={card} isPlaying />)
  const effectView = screen.getByTestId('particle-effect', { includeHiddenElements: true })
  fireEvent(effectView, 'layout', {
    nativeEvent: { layout: { width: 358, height: 184 } },
  })
  expect(screen.getByText('Kestrel')).toBeOnTheScreen()
  expect(effectView.children.length > 0).toBe(slot === 'effect')
})

test('a check-in answers with haptics and counts up to its reward', async () => {
  registerServices({
    api: { request: async () => ({ account: ACCOUNT, reward: { xp: 50, currency: 40 } }) },
  })
  render(<CheckInPanel history={{ streak: 3, lastCheckIn: '2027-01-07' }} />, {
    wrapper: Providers,
  })

  fireEvent.press(screen.getByRole('button', { name: /^Check in/ }))

  expect(await screen.findByText(/^\+[12]\d marks$/)).toBeOnTheScreen()
  expect(await screen.findByText('+40 marks')).toBeOnTheScreen()
  expect(notificationAsync).toHaveBeenCalledTimes(1)
})

test('the check-in opens again at midnight UTC while the app stays open', () => {
  render(<CheckInPanel history={{ streak: 4, lastCheckIn: '2027-01-08' }} />, {
    wrapper: Providers,
  })
  expect(screen.getByRole('button', { name: 'Checked in, Next in 1 min' })).toBeDisabled()

  act(() => jest.advanceTimersByTime(60_000))

  expect(screen.getByRole('button', { name: 'Check in, +50 XP · +50 marks' })).toBeEnabled()
})
