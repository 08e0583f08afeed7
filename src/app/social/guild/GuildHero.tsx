import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'

import { ElementMark, LocaleScene } from '../../../components/art'
import { Badge, Text } from '../../../components/atoms'
import { ArtCard } from '../../../components/molecules'
import { CLOTH_PATH, deriveGuildDesign, type GuildDesign } from './guild-design'

const POLE_COLOR = '#d9b36a'
const MARK_COLOR = '#fff8e6'

function GuildBanner({ design }: { design: GuildDesign }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={64} height={80}>
        <Path d={CLOTH_PATH} fill={design.clothColor} />
        <Path d={design.patternPath} fill={design.patternColor} />
        <Rect x={2} y={2} width={60} height={5} rx={2.5} fill={POLE_COLOR} />
      </Svg>
      <View className="absolute inset-x-0 top-5 items-center">
        <ElementMark element={design.element} size={30} color={MARK_COLOR} />
      </View>
    </View>
  )
}

interface GuildHeroProps {
  name: string
  tag: string
  caption: string
}

export function GuildHero({ name, tag, caption }: GuildHeroProps): ReactElement {
  const design = deriveGuildDesign(tag)
  return (
    <ArtCard
      minHeight={136}
      background={
        // A long name reaches past the card's own fade.
        <View className="flex-1 opacity-50">
          <LocaleScene localeId={design.localeId} />
        </View>
      }
    >
      <View className="flex-row items-center gap-3">
        <GuildBanner design={design} />
        <View className="flex-1 gap-1">
          {tag ? <Badge tone="highlight" label={`[${tag}]`} className="self-start" /> : null}
          <Text variant="heading" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="caption">{caption}</Text>
        </View>
      </View>
    </ArtCard>
  )
}
