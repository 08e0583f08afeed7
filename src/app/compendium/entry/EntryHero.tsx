import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { CatalogEntry } from '../../../../core/catalog'
import {
  getIconColor,
  getRarityColor,
  getSkillColor,
  LocaleScene,
  MonsterArtCard,
} from '../../../components/art'
import { Badge, Text } from '../../../components/atoms'
import { ArtCard } from '../../../components/molecules'
import type { Hero } from '../../../features/compendium/model'
import { EntryPicture, getEmblemMonsterId, hasEmblem } from '../blocks/EntryPicture'

const MIN_HEIGHT = 128
const GLYPH_SIZE = 54
const MAX_LARGE_NAME_LENGTH = 22

/** A gear name runs farther over the scene than a monster's does. */
const DIMMED_SCENE_STYLE = [StyleSheet.absoluteFill, { opacity: 0.6 }]

function getGlyphColor({ kind, record }: CatalogEntry): string {
  if (kind === 'skill') return getSkillColor(record.category, 'dark')
  if ('color' in record) return getIconColor(record.color, 'dark')
  return getRarityColor('rarity' in record ? record.rarity : 1, 'dark')
}

export function EntryHero({ entry, eyebrow, badge, caption, localeId }: Hero): ReactElement {
  const { name } = entry.record
  const text = (
    <View className="gap-0.5">
      <Text variant="caption" tone="muted">
        {eyebrow}
      </Text>
      <Text
        role="heading"
        variant={name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'heading'}
        weight="bold"
      >
        {name}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1">
        {badge ? <Badge label={badge} tone="highlight" /> : null}
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
    </View>
  )
  if (hasEmblem(entry)) {
    return (
      <MonsterArtCard
        monsterId={getEmblemMonsterId(entry)}
        localeId={localeId}
        minHeight={MIN_HEIGHT}
      >
        {text}
      </MonsterArtCard>
    )
  }

  const color = getGlyphColor(entry)
  return (
    <ArtCard
      minHeight={MIN_HEIGHT}
      background={
        localeId ? (
          <LocaleScene localeId={localeId} style={DIMMED_SCENE_STYLE} />
        ) : (
          <LinearGradient
            colors={[`${color}22`, `${color}aa`]}
            start={{ x: 0.3, y: 1 }}
            end={{ x: 1, y: 0 }}
            style={StyleSheet.absoluteFill}
          />
        )
      }
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">{text}</View>
        <View
          className="size-[84px] items-center justify-center rounded-full border-2 bg-page"
          style={{ borderColor: color }}
        >
          <EntryPicture entry={entry} size={GLYPH_SIZE} />
        </View>
      </View>
    </ArtCard>
  )
}
