import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { HunterCard } from '../../../../core/contract/card'
import { isCosmeticId } from '../../../../core/progression'
import { Text } from '../../../components/atoms'
import { Nameplate, ParticleEffect, ThemeScene } from '../../../components/cosmetics'
import { getPalette, resolveThemeId, ThemeScope } from '../../../theme'
import { HunterAvatar } from '../HunterAvatar'

export const CARD_HERO_HEIGHT = 184
const SCENE_ASPECT_RATIO = 12 / 5
const SCENE_WIDTH = CARD_HERO_HEIGHT * SCENE_ASPECT_RATIO

interface CardHeroProps {
  card: HunterCard
  isPlaying: boolean
}

/** The top of a guild card, which shows all four of its owner's cosmetics. */
export function CardHero({ card, isPlaying }: CardHeroProps): ReactElement {
  const { equipped, guild } = card
  const themeId = resolveThemeId(equipped.theme)
  // Text gets its own dark background, since a long name can reach the scene's brightest part.
  const labelStyle = { backgroundColor: `${getPalette(themeId, 'dark').page}cc` }
  return (
    <ThemeScope
      themeId={themeId}
      mode="dark"
      className="items-start justify-center gap-1 bg-page px-4 pb-3 pt-6"
      style={{ minHeight: CARD_HERO_HEIGHT }}
    >
      <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
        {/* Cropped by layout instead of by the image, so that a capture crops it the same way. */}
        <View className="absolute right-0 h-full min-w-full" style={{ width: SCENE_WIDTH }}>
          <ThemeScene />
        </View>
        <ParticleEffect effectId={equipped.effect} isPlaying={isPlaying} />
      </View>
      <View className="mb-4 ml-3">
        <HunterAvatar hunter={card} size={72} haloOverhang={16} isPlaying={isPlaying} />
      </View>
      <View
        className={`max-w-full flex-row rounded-input ${isCosmeticId('banner', equipped.banner) ? '' : 'px-3 py-1'}`}
        style={labelStyle}
      >
        <Nameplate name={card.displayName} bannerId={equipped.banner} size="large" />
      </View>
      {guild && (
        <View className="max-w-full rounded-note px-2 py-0.5" style={labelStyle}>
          <Text variant="caption" weight="semibold">
            [{guild.tag}] {guild.name}
          </Text>
        </View>
      )}
    </ThemeScope>
  )
}
