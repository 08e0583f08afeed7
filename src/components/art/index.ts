export {
  getElementColor,
  getIconColor,
  getRarityColor,
  getSkillColor,
  type ElementOrStatus,
} from './colors'
export { ArmorGlyph, TalismanGlyph, WeaponGlyph } from './EquipmentGlyphs'
export { DecorationGlyph, MaterialGlyph } from './ItemGlyphs'
export { SocketMark } from './SocketMark'
export { DamageTypeMark, ElementMark, MarksGlyph, SkillGlyph } from './StatGlyphs'
