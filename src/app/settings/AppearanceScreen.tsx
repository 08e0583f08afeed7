import Moon from 'lucide-react-native/icons/moon'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Sun from 'lucide-react-native/icons/sun'
import type { ReactElement } from 'react'

import { Notice, RowGroup, Section, ToggleRow } from '../../components/molecules'
import { ScrollPage } from '../../components/templates'
import { useSessionStore } from '../../features/account/session-store'
import {
  COLOR_MODE_LABELS,
  setColorMode,
  useAppearanceStore,
} from '../../features/settings/appearance-store'
import { OwnedItemPicker } from '../card/shop/OwnedItemPicker'

const COLOR_MODE_OPTIONS = [
  { value: 'system', icon: Smartphone },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const

export function AppearanceScreen(): ReactElement {
  const account = useSessionStore((state) => state.account)
  const colorMode = useAppearanceStore((state) => state.colorMode)
  return (
    <ScrollPage title="Appearance">
      <RowGroup>
        {COLOR_MODE_OPTIONS.map(({ value, icon }) => (
          <ToggleRow
            key={value}
            role="radio"
            icon={icon}
            title={COLOR_MODE_LABELS[value]}
            isChecked={value === colorMode}
            onChange={() => setColorMode(value)}
          />
        ))}
      </RowGroup>
      {account ? (
        <Section title="Your themes">
          <OwnedItemPicker account={account} slot="theme" />
        </Section>
      ) : (
        <Notice message="Sign in to earn themes that restyle the whole app." />
      )}
    </ScrollPage>
  )
}
