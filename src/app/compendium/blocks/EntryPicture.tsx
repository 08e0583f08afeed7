import type { ReactElement } from 'react'

import { getArmor, type CatalogEntry } from '../../../../core/catalog'
import {
  ArmorGlyph,
  DecorationGlyph,
  MaterialGlyph,
  MonsterEmblem,
  SkillGlyph,
  TalismanGlyph,
  WeaponGlyph,
} from '../../../components/art'

export function hasEmblem({ kind }: CatalogEntry): boolean {
  return kind === 'monster' || kind === 'small-monster' || kind === 'quest'
}

export function getEmblemMonsterId({ kind, record }: CatalogEntry): string | undefined {
  return kind === 'quest' ? record.targets[0]?.monsterId : record.id
}

export function EntryPicture({ entry, size }: { entry: CatalogEntry; size: number }): ReactElement {
  const { kind, record } = entry
  switch (kind) {
    case 'monster':
    case 'small-monster':
    case 'quest':
      return <MonsterEmblem monsterId={getEmblemMonsterId(entry)} size={size} />
    case 'skill':
      return <SkillGlyph category={record.category} size={size} />
    case 'armor-set': {
      const [part = 'chest'] = record.armorIds.map((id) => getArmor(id).part)
      return <ArmorGlyph part={part} rarity={record.rarity} size={size} />
    }
    case 'armor':
      return <ArmorGlyph part={record.part} rarity={record.rarity} size={size} />
    case 'weapon':
      return <WeaponGlyph type={record.type} rarity={record.rarity} size={size} />
    case 'decoration':
      return <DecorationGlyph color={record.color} size={size} />
    case 'talisman':
      return <TalismanGlyph rarity={record.rarity} size={size} />
    case 'material':
      return <MaterialGlyph icon={record.icon} color={record.color} size={size} />
  }
}
