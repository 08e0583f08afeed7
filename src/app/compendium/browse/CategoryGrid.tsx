import type { ReactElement } from 'react'
import { View } from 'react-native'

import {
  ArmorGlyph,
  DecorationGlyph,
  MaterialGlyph,
  MonsterEmblem,
  SkillGlyph,
  TalismanGlyph,
  WeaponGlyph,
} from '../../../components/art'
import { Card, Text, Touchable } from '../../../components/atoms'
import {
  CATEGORIES,
  CATEGORY_IDS,
  type CategoryId,
} from '../../../features/compendium/browse/categories'
import { useOpenLink } from '../use-open-link'

const GLYPH_SIZE = 34

const GLYPHS: Record<CategoryId, ReactElement> = {
  weapons: <WeaponGlyph type="great-sword" rarity={8} size={GLYPH_SIZE} />,
  armor: <ArmorGlyph part="head" rarity={7} size={GLYPH_SIZE} />,
  skills: <SkillGlyph category="affinity" size={GLYPH_SIZE} />,
  monsters: <MonsterEmblem monsterId="rathalos" size={GLYPH_SIZE} />,
  decorations: <DecorationGlyph color="sky" size={GLYPH_SIZE} />,
  talismans: <TalismanGlyph rarity={4} size={GLYPH_SIZE} />,
  quests: <MaterialGlyph icon="certificate" color="yellow" size={GLYPH_SIZE} />,
  materials: <MaterialGlyph icon="claw" color="red" size={GLYPH_SIZE} />,
}

export function CategoryGrid(): ReactElement {
  const openLink = useOpenLink()
  return (
    <Card padding="none" className="flex-row flex-wrap py-1.5">
      {CATEGORY_IDS.map((category) => (
        <Touchable
          key={category}
          onPress={() => openLink({ listing: { category, filters: {} } })}
          className="w-1/4 items-center gap-1 py-2"
        >
          {GLYPHS[category]}
          <Text variant="micro" weight="semibold" isFixedSize numberOfLines={1}>
            {CATEGORIES[category].label}
          </Text>
        </Touchable>
      ))}
    </Card>
  )
}
