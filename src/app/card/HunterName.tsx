import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import type { HunterSummary } from '../../../core/contract/hunter'
import { Text, Touchable } from '../../components/atoms'
import { Nameplate } from '../../components/cosmetics'
import type { RootNavigation } from '../../navigation/routes'

interface HunterNameProps {
  /** Null for a deleted account. */
  hunter: Pick<HunterSummary, 'hunterId' | 'displayName' | 'equipped'> | null
  /** Pass false inside another control. */
  isPressable?: boolean
  /** Runs before the guild card opens. */
  onPress?: () => void
}

/** A hunter's name on their chat banner. It opens their guild card. */
export function HunterName({ hunter, isPressable = true, onPress }: HunterNameProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  if (!hunter) {
    return (
      <Text variant="label" tone="muted" numberOfLines={1}>
        Deleted hunter
      </Text>
    )
  }

  const nameplate = <Nameplate name={hunter.displayName} bannerId={hunter.equipped.banner} />
  if (!isPressable) return nameplate
  return (
    <Touchable
      aria-label={hunter.displayName}
      accessibilityHint="Opens their guild card"
      onPress={() => {
        onPress?.()
        navigation.navigate('HunterCard', { hunterId: hunter.hunterId })
      }}
      // The negative margin fits the 44 dp target into a 24 dp line.
      className="-my-2.5 shrink flex-row items-center"
    >
      {nameplate}
    </Touchable>
  )
}
