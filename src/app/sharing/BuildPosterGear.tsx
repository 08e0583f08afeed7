import type { ReactElement } from 'react'
import { View } from 'react-native'

import { resolveLoadout, type Loadout } from '../../../core/builds'
import { Text } from '../../components/atoms'
import { ARTIAN_STAT_LABELS, describePiece, PIECE_LABELS } from '../../features/builds/format'
import { shortenDecorationName } from '../../features/formatting/equipment'
import { joinParts } from '../../features/formatting/text'
import { PieceGlyph } from '../builds/parts/PieceGlyph'
import { SocketMarks } from '../builds/parts/SocketMarks'

export function BuildPosterGear({ loadout }: { loadout: Loadout }): ReactElement {
  const { pieces, weapon } = resolveLoadout(loadout)
  const reinforcements = (loadout.artian?.reinforcements ?? []).map(
    ({ kind, level }) => `${ARTIAN_STAT_LABELS[kind]} ${level}`,
  )
  return (
    <View className="gap-2">
      {pieces.map((piece) => {
        const isAppraised = piece.kind === 'talisman' && loadout.talisman?.craftedId === null
        const hasRolls = isAppraised || (piece.kind === 'weapon' && loadout.artian !== null)
        const decorationNames = piece.sockets.flatMap(({ decoration }) =>
          decoration ? shortenDecorationName(decoration.name) : [],
        )
        return (
          <View key={piece.kind} className="flex-row items-center gap-2.5">
            <PieceGlyph
              kind={piece.kind}
              rarity={piece.rarity}
              weaponType={weapon?.type}
              isAppraised={isAppraised}
              size={26}
            />
            <View className="flex-1">
              <Text variant="caption" weight="semibold" tone={piece.name ? 'default' : 'muted'}>
                {piece.name ?? `${PIECE_LABELS[piece.kind]}: empty`}
              </Text>
              {hasRolls && (
                <Text variant="micro" tone="brand">
                  {describePiece(loadout, piece)}
                </Text>
              )}
              {piece.kind === 'weapon' && reinforcements.length > 0 && (
                <Text variant="micro" tone="brand">
                  {joinParts(...reinforcements)}
                </Text>
              )}
              {decorationNames.length > 0 && (
                <Text variant="micro" tone="muted">
                  {joinParts(...decorationNames)}
                </Text>
              )}
            </View>
            <SocketMarks sockets={piece.sockets} />
          </View>
        )
      })}
    </View>
  )
}
