import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Shield from 'lucide-react-native/icons/shield'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import type { Loadout } from '../../../../core/builds'
import type { FoundSet } from '../../../../core/optimizer'
import { ArmorGlyph, SocketMark, WeaponGlyph } from '../../../components/art'
import { Icon, Text, Touchable } from '../../../components/atoms'
import type { SearchRequest } from '../../../features/optimizer/search-request'
import { summarizeSet, type SetSummary } from '../../../features/optimizer/set-summary'
import { PieceGlyph } from '../../builds/parts/PieceGlyph'

interface SetCardProps {
  set: FoundSet
  rank: number
  request: SearchRequest
  /** The query has changed since `request`, so the set may not meet it and cannot be chosen. */
  isStale: boolean
  onApply: (loadout: Loadout) => void
  onInspect: (summary: SetSummary) => void
}

function ScoreLine({ summary }: { summary: SetSummary }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="subtitle" weight="bold" tone="brand" isTabular>
        #{summary.rank}
      </Text>
      <View className="flex-1 flex-row flex-wrap gap-x-1.5">
        {summary.freeSockets.map(({ type, size, count }, index) => (
          <View key={index} className="flex-row items-center">
            <SocketMark kind={type} size={size} />
            {count > 1 && (
              <Text variant="micro" tone="muted">
                ×{count}
              </Text>
            )}
          </View>
        ))}
      </View>
      <View className="flex-row items-center gap-1">
        <Text variant="label" weight="bold" isTabular>
          {summary.freeSlotSize}
        </Text>
        <Text variant="caption" tone="muted" className="pr-1">
          free
        </Text>
        <Icon source={Shield} size={14} />
        <Text variant="label" weight="bold" isTabular>
          {summary.defense}
        </Text>
      </View>
    </View>
  )
}

function ArmorLine({ armor }: Pick<SetSummary, 'armor'>): ReactElement {
  return (
    <View className="-mx-2 flex-row">
      {armor.map(({ piece, shortName, variant }) => (
        <View key={piece.part} className="w-1/5 items-center gap-0.5 px-0.5">
          <View className="flex-row items-end pl-2">
            <ArmorGlyph part={piece.part} rarity={piece.rarity} size={32} />
            <Text variant="caption" weight="semibold" isFixedSize className="min-w-2">
              {variant}
            </Text>
          </View>
          <Text variant="micro" weight="regular" tone="muted" numberOfLines={1} isFixedSize>
            {shortName}
          </Text>
        </View>
      ))}
    </View>
  )
}

export const SetCard = memo(function SetCard({
  set,
  rank,
  request,
  isStale,
  onApply,
  onInspect,
}: SetCardProps): ReactElement {
  const summary = summarizeSet(set, rank, request)
  const { loadout, weapon, armor, talisman } = summary
  const armorNames = armor.map(({ piece }) => piece.name).join(', ')

  return (
    <View
      className={`rounded-card border bg-surface ${rank === 1 ? 'border-brand' : 'border-border'}`}
    >
      <Touchable
        aria-label={`Apply set ${rank}: ${armorNames}. Free slot size ${set.freeSlotSize}, defense ${set.defense}`}
        disabled={isStale}
        onPress={() => onApply(loadout)}
        className="gap-1.5 px-3 py-2.5"
      >
        <ScoreLine summary={summary} />
        <ArmorLine armor={armor} />
      </Touchable>
      <Touchable
        aria-label={`Details of set ${rank}: ${weapon.name}, ${talisman.label}`}
        disabled={isStale}
        onPress={() => onInspect(summary)}
        className="mx-3 flex-row items-center gap-1.5 border-t border-raised"
      >
        <WeaponGlyph type={weapon.type} rarity={weapon.rarity} size={20} />
        <Text variant="caption" numberOfLines={1} className="max-w-[38%] pr-1">
          {weapon.name}
        </Text>
        <PieceGlyph
          kind="talisman"
          rarity={talisman.rarity}
          isAppraised={loadout.talisman?.craftedId === null}
          size={20}
        />
        <Text variant="caption" numberOfLines={1} className="flex-1">
          {talisman.label}
        </Text>
        <Icon source={Ellipsis} tone="brand" />
      </Touchable>
    </View>
  )
})
