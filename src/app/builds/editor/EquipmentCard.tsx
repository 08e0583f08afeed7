import { useState, type ReactElement } from 'react'

import { listFreeSockets, resolveLoadout } from '../../../../core/builds'
import { RowGroup } from '../../../components/molecules'
import { useDraftLoadout } from '../../../features/builds/draft-store'
import { describePiece } from '../../../features/builds/format'
import { FillForDamageRow } from './FillForDamageRow'
import { PieceRow } from './PieceRow'
import { PieceSheet } from './PieceSheet'

export function EquipmentCard(): ReactElement {
  const loadout = useDraftLoadout()
  const [openPieceIndex, setOpenPieceIndex] = useState<number | null>(null)
  const { weapon, pieces } = resolveLoadout(loadout)
  const freeSocketCount = listFreeSockets(loadout).length

  return (
    <>
      <RowGroup>
        {pieces.map((piece) => (
          <PieceRow
            key={piece.kind}
            piece={piece}
            description={describePiece(loadout, piece)}
            weaponType={weapon?.type}
            onOpenOptions={setOpenPieceIndex}
          />
        ))}
        {freeSocketCount > 0 && <FillForDamageRow freeSocketCount={freeSocketCount} />}
      </RowGroup>
      <PieceSheet
        piece={pieces.find(({ pieceIndex }) => pieceIndex === openPieceIndex)}
        onClose={() => setOpenPieceIndex(null)}
      />
    </>
  )
}
