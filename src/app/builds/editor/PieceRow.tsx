import { useNavigation } from '@react-navigation/native'
import { dequal } from 'dequal'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import Plus from 'lucide-react-native/icons/plus'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import type { ResolvedPiece } from '../../../../core/builds'
import type { WeaponType } from '../../../../core/catalog'
import { Icon, Text, Touchable } from '../../../components/atoms'
import { PIECE_LABELS } from '../../../features/builds/format'
import type { RootNavigation } from '../../../navigation/routes'
import { PieceGlyph } from '../parts/PieceGlyph'
import { SocketMarks } from '../parts/SocketMarks'
import { OptimizerRuleMark } from './OptimizerRules'

interface PieceRowProps {
  piece: ResolvedPiece
  description: string
  weaponType: WeaponType | undefined
  onOpenOptions: (pieceIndex: number) => void
}

/** Each edit resolves every piece again, so the props are compared by value. */
export const PieceRow = memo(function PieceRow({
  piece,
  description,
  weaponType,
  onOpenOptions,
}: PieceRowProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const { kind, name, itemId, sockets } = piece
  const label = PIECE_LABELS[kind]
  const filledCount = sockets.filter((socket) => socket.decoration).length
  return (
    <View className="-ml-1 -mr-3 flex-row">
      <Touchable
        aria-label={`${label}: ${name === null ? description : `${name}, ${description}`}`}
        onPress={() => navigation.navigate('EquipmentPicker', { pieceKind: kind })}
        className="flex-1 flex-row items-center gap-2.5 py-2"
      >
        <View className={name === null ? 'opacity-40' : 'opacity-100'}>
          <PieceGlyph
            kind={kind}
            rarity={piece.rarity}
            weaponType={weaponType}
            isAppraised={name !== null && itemId === null}
          />
        </View>
        <View className="flex-1">
          <View className="flex-row items-center gap-1">
            <Text variant="label" numberOfLines={1}>
              {name ?? label}
            </Text>
            <OptimizerRuleMark itemId={itemId} />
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
          onPress={() => onOpenOptions(piece.pieceIndex)}
          className="flex-row items-center justify-end gap-0.5 pl-2 pr-1"
        >
          <SocketMarks sockets={sockets} />
          <Icon source={EllipsisVertical} size={16} tone="muted" />
        </Touchable>
      )}
    </View>
  )
}, dequal)
