import type { ReactElement, ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { findMonster, findSmallMonster, type LocaleId } from '../../../core/catalog'
import { ArtCard } from '../molecules/ArtCard/ArtCard'
import { EmblemOnScene } from './EmblemOnScene'

const DEFAULT_LOCALE_ID: LocaleId = 'windward-plains'
const MAX_EMBLEM_SIZE_DP = 136
const MAX_EMBLEM_WINDOW_RATIO = 0.33
const EMBLEM_MARGIN_DP = 6

interface MonsterArtCardProps {
  children: ReactNode
  monsterId?: string | null
  /** Defaults to the monster's home locale. */
  localeId?: LocaleId | null
  minHeight?: number
  onPress?: () => void
  accessibilityLabel?: string
}

function findHomeLocaleId(monsterId?: string | null): LocaleId | undefined {
  if (!monsterId) return undefined
  return findMonster(monsterId)?.homeLocaleId ?? findSmallMonster(monsterId)?.localeIds[0]
}

/** A monster's emblem on a locale's scene, with `children` to the left of the emblem. */
export function MonsterArtCard({
  children,
  monsterId,
  localeId,
  minHeight = 112,
  ...cardProps
}: MonsterArtCardProps): ReactElement {
  const { width: windowWidth } = useWindowDimensions()
  const emblemSize = Math.min(
    MAX_EMBLEM_SIZE_DP,
    Math.round(windowWidth * MAX_EMBLEM_WINDOW_RATIO),
    minHeight - 2 * EMBLEM_MARGIN_DP,
  )
  return (
    <ArtCard
      {...cardProps}
      minHeight={minHeight}
      foreground={
        <EmblemOnScene
          monsterId={monsterId}
          localeId={localeId ?? findHomeLocaleId(monsterId) ?? DEFAULT_LOCALE_ID}
          emblemSize={emblemSize}
        />
      }
    >
      <View style={{ paddingRight: emblemSize }}>{children}</View>
    </ArtCard>
  )
}
