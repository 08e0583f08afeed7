export { BrandMark } from './BrandMark'
export {
  getElementColor,
  getIconColor,
  getRarityColor,
  getSkillColor,
  type ElementOrStatus,
} from './colors'
export { ArmorGlyph, TalismanGlyph, WeaponGlyph } from './EquipmentGlyphs'
export { DecorationGlyph, MaterialGlyph } from './ItemGlyphs'
export { LocaleScene } from './LocaleScene'
export { MonsterArtCard } from './MonsterArtCard'
export { MonsterEmblem } from './MonsterEmblem'
export { SocketMark } from './SocketMark'
export { DamageTypeMark, ElementMark, MarksGlyph, SkillGlyph } from './StatGlyphs'
