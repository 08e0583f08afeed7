import type { ReactElement } from 'react'

import type { PieceKind } from '../../../../core/builds'
import type { WeaponType } from '../../../../core/catalog'
import { ArmorGlyph, TalismanGlyph, WeaponGlyph } from '../../../components/art'
import { useTheme } from '../../../theme'

interface PieceGlyphProps {
  kind: PieceKind
  /** Null for an empty position, which is muted, and for an appraised talisman. */
  rarity: number | null
  weaponType?: WeaponType | null
  isAppraised?: boolean
  size?: number
}

export function PieceGlyph({
  kind,
  rarity,
  weaponType,
  isAppraised = false,
  size = 30,
}: PieceGlyphProps): ReactElement {
  const { colors } = useTheme()
  const glyphProps = { size, rarity: rarity ?? undefined }
  if (kind === 'weapon') return <WeaponGlyph type={weaponType ?? 'great-sword'} {...glyphProps} />
  if (kind === 'talisman')
    return <TalismanGlyph color={isAppraised ? colors.brandText : undefined} {...glyphProps} />
  return <ArmorGlyph part={kind} {...glyphProps} />
}
