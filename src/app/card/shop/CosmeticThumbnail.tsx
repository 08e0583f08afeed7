import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { HunterSummary } from '../../../../core/contract/hunter'
import type { CosmeticSlot } from '../../../../core/progression'
import { Avatar, Nameplate, ParticleEffect, ThemeScene } from '../../../components/cosmetics'
import { resolveThemeId, ThemeScope } from '../../../theme'

export interface CosmeticThumbnailProps {
  slot: CosmeticSlot
  /** Null shows the slot empty. */
  itemId: string | null
  /** Whose name and weapon the item is shown on. */
  hunter: HunterSummary
}

function ThemeSample({ itemId }: { itemId: string | null }): ReactElement {
  return (
    <ThemeScope themeId={resolveThemeId(itemId)} className="absolute inset-0 bg-page">
      <View className="flex-1">
        <ThemeScene />
      </View>
      <View className="flex-row items-center gap-1.5 bg-backdrop px-3 py-1.5">
        <View className="h-3 w-9 rounded-full bg-brand" />
        <View className="size-3 rounded-full bg-highlight" />
        <View className="size-3 rounded-full bg-accent" />
        <View className="h-3 flex-1 rounded-full bg-surface" />
      </View>
    </ThemeScope>
  )
}

function CosmeticSample({ slot, itemId, hunter }: CosmeticThumbnailProps): ReactElement {
  switch (slot) {
    case 'theme':
      return <ThemeSample itemId={itemId} />
    case 'effect':
      return (
        <ThemeScope mode="dark" className="absolute inset-0 bg-page">
          <View className="absolute inset-0 opacity-40">
            <ThemeScene />
          </View>
          <ParticleEffect effectId={itemId} isPlaying={false} density={0.5} />
        </ThemeScope>
      )
    case 'halo':
      return (
        <Avatar
          weaponType={hunter.mainWeapon}
          themeId={hunter.equipped.theme}
          haloId={itemId}
          size={60}
          haloOverhang={13}
        />
      )
    case 'banner':
      return <Nameplate name={hunter.displayName} bannerId={itemId} size="medium" />
  }
}

export function CosmeticThumbnail(props: CosmeticThumbnailProps): ReactElement {
  return (
    <View
      aria-hidden
      className="h-24 flex-row items-center justify-center overflow-hidden bg-raised px-2"
    >
      <CosmeticSample {...props} />
    </View>
  )
}
