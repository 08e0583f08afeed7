import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { HunterCard } from '../../../../core/contract/card'
import { Text } from '../../../components/atoms'
import { Nameplate, ParticleEffect, ThemeScene } from '../../../components/cosmetics'
import { getPalette, resolveThemeId, ThemeScope } from '../../../theme'
import { HunterAvatar } from '../HunterAvatar'

export const CARD_HERO_HEIGHT = 184

interface CardHeroProps {
  card: HunterCard
  isPlaying: boolean
}

/** The top of a guild card, which wears all four of its owner's cosmetics. */
export function CardHero({ card, isPlaying }: CardHeroProps): ReactElement {
  const { equipped, guild } = card
  const themeId = resolveThemeId(equipped.theme)
  const { page } = getPalette(themeId, 'dark')
  return (
    <ThemeScope
      themeId={themeId}
      mode="dark"
      className="justify-center gap-1 bg-page px-4 pb-3 pt-6"
      style={{ minHeight: CARD_HERO_HEIGHT }}
    >
      <View aria-hidden className="pointer-events-none absolute inset-0">
        <ThemeScene />
        <LinearGradient
          colors={[`${page}00`, `${page}d9`]}
          start={{ x: 0.56, y: 0.35 }}
          end={{ x: 0.44, y: 0.9 }}
          style={StyleSheet.absoluteFill}
        />
        <ParticleEffect effectId={equipped.effect} isPlaying={isPlaying} />
      </View>
      <View className="mb-4 ml-3">
        <HunterAvatar hunter={card} size={72} isPlaying={isPlaying} />
      </View>
      <View className="flex-row">
        <Nameplate name={card.displayName} bannerId={equipped.banner} size="large" />
      </View>
      {guild && (
        <Text variant="caption" weight="semibold">
          [{guild.tag}] {guild.name}
        </Text>
      )}
    </ThemeScope>
  )
}
