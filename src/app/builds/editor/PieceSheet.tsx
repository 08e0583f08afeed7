import { useIsFocused, useNavigation } from '@react-navigation/native'
import BookOpen from 'lucide-react-native/icons/book-open'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'

import {
  removePiece,
  resolveLoadout,
  setDecoration,
  type ResolvedPiece,
  type ResolvedSocket,
} from '../../../../core/builds'
import { SocketMark } from '../../../components/art'
import { Row, RowGroup } from '../../../components/molecules'
import { Sheet } from '../../../components/organisms'
import { editDraft, useDraftLoadout } from '../../../features/builds/draft-store'
import { formatSkillLevels } from '../../../features/formatting/equipment'
import type { RootNavigation } from '../../../navigation/routes'
import { RemovableRow } from '../parts/RemovableRow'
import { OptimizerRuleSwitches } from './OptimizerRules'

function SocketRow({ socket }: { socket: ResolvedSocket }): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const { type, size, pieceIndex, slot, decoration } = socket
  const rowProps = {
    leading: <SocketMark kind={type} size={size} color={decoration?.color} width={26} />,
    onPress: () => navigation.navigate('DecorationPicker', { pieceIndex, slot }),
  }
  if (!decoration) {
    return <Row {...rowProps} title="Add a decoration" subtitle={`Size ${size} ${type} slot`} />
  }
  return (
    <RemovableRow
      {...rowProps}
      title={decoration.name}
      subtitle={formatSkillLevels(decoration.skills)}
      removeLabel={`Remove ${decoration.name}`}
      onRemove={() => editDraft((loadout) => setDecoration(loadout, socket, null))}
    />
  )
}

function PieceActions({
  piece,
  onClose,
}: {
  piece: ResolvedPiece
  onClose: () => void
}): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const resolved = resolveLoadout(useDraftLoadout())
  const { kind, itemId, sockets } = piece
  const armor = resolved.armor.find(({ id }) => id === itemId)

  function removeAndClose(): void {
    onClose()
    editDraft((loadout) => removePiece(loadout, kind))
  }

  return (
    <>
      {sockets.length > 0 && (
        <RowGroup>
          {sockets.map((socket) => (
            <SocketRow key={socket.slot} socket={socket} />
          ))}
        </RowGroup>
      )}
      {armor && !armor.isFullSetOnly && <OptimizerRuleSwitches armor={armor} />}
      <RowGroup>
        {kind === 'weapon' && resolved.weapon?.artian && (
          <Row
            icon={SlidersHorizontal}
            title="Artian rolls"
            subtitle="Element, parts and reinforcements"
            onPress={() => navigation.navigate('ArtianRolls')}
          />
        )}
        {itemId !== null && (
          <Row
            icon={BookOpen}
            title="Open in Compendium"
            onPress={() => navigation.navigate('CompendiumEntry', { id: itemId })}
          />
        )}
        <Row
          icon={Trash}
          title="Remove from build"
          isDestructive
          trailing={null}
          onPress={removeAndClose}
        />
      </RowGroup>
    </>
  )
}

interface PieceSheetProps {
  /** Undefined closes the sheet. */
  piece: ResolvedPiece | undefined
  onClose: () => void
}

/** Hides while another screen covers the editor and then returns, ready for the next socket. */
export function PieceSheet({ piece, onClose }: PieceSheetProps): ReactElement {
  const isFocused = useIsFocused()
  return (
    <Sheet title={piece?.name ?? ''} isVisible={piece !== undefined && isFocused} onClose={onClose}>
      {piece && <PieceActions piece={piece} onClose={onClose} />}
    </Sheet>
  )
}
