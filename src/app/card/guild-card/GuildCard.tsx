import Copy from 'lucide-react-native/icons/copy'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { WEAPON_TYPE_LABELS } from '../../../../core/catalog'
import type { HunterCard } from '../../../../core/contract/card'
import { PLATFORM_NAMES } from '../../../../core/contract/hunter'
import { Badge, Icon, Text, Touchable } from '../../../components/atoms'
import { copyText } from '../../../features/feedback/clipboard'
import { formatInteger } from '../../../features/formatting/numbers'
import { resolveThemeId, ThemeScope } from '../../../theme'
import { CardHero } from './CardHero'
import { LevelBar } from './LevelBar'

const UNSET_VALUE = 'Not set'

function HunterId({
  hunterId,
  isCopyable,
}: {
  hunterId: string
  isCopyable: boolean
}): ReactElement {
  const content = (
    <View>
      <Text variant="caption" tone="muted">
        Hunter ID
      </Text>
      <View className="flex-row items-center gap-1.5">
        <Text testID="hunter-id" variant="title" weight="bold" className="tracking-[2px]">
          {hunterId}
        </Text>
        {isCopyable && <Icon source={Copy} size={16} tone="brand" />}
      </View>
    </View>
  )
  if (!isCopyable) return content
  return (
    <Touchable
      aria-label={`Copy hunter ID ${hunterId}`}
      onPress={() => void copyText(hunterId, 'Hunter ID')}
      className="justify-center"
    >
      {content}
    </Touchable>
  )
}

function CardFact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="shrink">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </View>
  )
}

interface GuildCardProps {
  card: HunterCard
  isPlaying?: boolean
  /** For a shared picture, which has no controls. */
  isStatic?: boolean
}

export function GuildCard({
  card,
  isPlaying = false,
  isStatic = false,
}: GuildCardProps): ReactElement {
  const { hunterRank, mainWeapon, platform } = card
  return (
    <ThemeScope
      testID="guild-card"
      themeId={resolveThemeId(card.equipped.theme)}
      className="overflow-hidden rounded-card border border-border bg-surface"
    >
      <CardHero card={card} isPlaying={isPlaying} />
      <View className="gap-3 px-4 py-3">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <HunterId hunterId={card.hunterId} isCopyable={!isStatic} />
          <View className="min-w-20 flex-1 flex-row flex-wrap justify-end gap-1.5">
            {hunterRank !== null && <Badge tone="highlight" label={`HR ${hunterRank}`} />}
            <Badge label={card.region} />
          </View>
        </View>
        <LevelBar xp={card.xp} />
        <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2 pt-1">
          <CardFact
            label="Main weapon"
            value={mainWeapon ? WEAPON_TYPE_LABELS[mainWeapon] : UNSET_VALUE}
          />
          <CardFact label="Hunts" value={formatInteger(card.huntsCompleted)} />
          {platform && (
            <CardFact
              label={card.crossplay ? 'Crossplay on' : 'Crossplay off'}
              value={PLATFORM_NAMES[platform]}
            />
          )}
          {!platform && <CardFact label="Platform" value={UNSET_VALUE} />}
        </View>
      </View>
    </ThemeScope>
  )
}
