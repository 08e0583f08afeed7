import { useNavigation } from '@react-navigation/native'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { listFreeSockets, resolveLoadout } from '../../../../core/builds'
import { Icon, Text, Touchable } from '../../../components/atoms'
import { RowGroup } from '../../../components/molecules'
import { useDraftLoadout } from '../../../features/builds/draft-store'
import { describePiece, PIECE_LABELS } from '../../../features/builds/format'
import type { RootNavigation } from '../../../navigation/routes'
import { PieceGlyph } from '../parts/PieceGlyph'
import { SocketMarks } from '../parts/SocketMarks'
import { FillForDamageRow } from './FillForDamageRow'
import { OptimizerRuleMark } from './OptimizerRules'
import { PieceSheet } from './PieceSheet'

export function EquipmentCard(): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const loadout = useDraftLoadout()
  const [openPieceIndex, setOpenPieceIndex] = useState<number | null>(null)
  const { weapon, pieces } = resolveLoadout(loadout)
  const freeSocketCount = listFreeSockets(loadout).length

  return (
    <>
      <RowGroup>
        {pieces.map((piece) => {
          const { kind, name, sockets } = piece
          const label = PIECE_LABELS[kind]
          const description = describePiece(loadout, piece)
          const filledCount = sockets.filter((socket) => socket.decoration).length
          return (
            <View key={kind} className="-ml-1 -mr-3 flex-row">
              <Touchable
                aria-label={`${label}: ${name === null ? description : `${name}, ${description}`}`}
                onPress={() => navigation.navigate('EquipmentPicker', { pieceKind: kind })}
                className="flex-1 flex-row items-center gap-2.5 py-2"
              >
                <View className={name === null ? 'opacity-40' : 'opacity-100'}>
                  <PieceGlyph
                    kind={kind}
                    rarity={piece.rarity}
                    weaponType={weapon?.type}
                    isAppraised={loadout.talisman?.craftedId === null}
                  />
                </View>
                <View className="flex-1">
                  <View className="flex-row items-center gap-1">
                    <Text variant="label" numberOfLines={1} className="shrink">
                      {name ?? label}
                    </Text>
                    <OptimizerRuleMark itemId={piece.itemId} />
                  </View>
                  <Text variant="caption" tone="muted" numberOfLines={1}>
                    {description}
                  </Text>
                </View>
                {name === null && (
                  <View className="pr-3">
                    <Icon source={Plus} size={18} tone="brand" />
                  </View>
                )}
              </Touchable>
              {name !== null && (
                <Touchable
                  aria-label={`${label} options${sockets.length > 0 ? `, ${filledCount} of ${sockets.length} slots filled` : ''}`}
                  onPress={() => setOpenPieceIndex(piece.pieceIndex)}
                  className="flex-row items-center justify-end gap-0.5 pl-2 pr-1"
                >
                  <SocketMarks sockets={sockets} />
                  <Icon source={EllipsisVertical} size={16} tone="muted" />
                </Touchable>
              )}
            </View>
          )
        })}
        {freeSocketCount > 0 && <FillForDamageRow freeSocketCount={freeSocketCount} />}
      </RowGroup>
      <PieceSheet
        piece={pieces.find(({ pieceIndex }) => pieceIndex === openPieceIndex)}
        onClose={() => setOpenPieceIndex(null)}
      />
    </>
  )
}
