import type { PieceKind, SocketAddress } from '../../../core/builds'

/** All but `CompareBuilds` work on the draft held by the draft store. */
export type BuildsRoutes = {
  BuildEditor: undefined
  EquipmentPicker: { pieceKind: PieceKind }
  DecorationPicker: SocketAddress
  ArtianRolls: undefined
  BuildDamage: undefined
  BuildMaterials: undefined
  /** Compares the saved build `buildId` with another, or the draft if it is absent. */
  CompareBuilds: { buildId: string } | undefined
}
