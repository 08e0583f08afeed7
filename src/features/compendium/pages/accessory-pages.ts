import {
  listDecorationsWithSkill,
  listTalismansOfFamily,
  type CraftedTalisman,
  type Decoration,
} from '../../../../core/catalog'
import { buildNote, createTab } from '../blocks'
import type { PageModel } from '../model'
import { buildSiblingSection } from '../rows'
import {
  buildGearHero,
  buildMaterialSection,
  buildSkillSection,
  createEquipAction,
} from './gear-sections'

export function buildDecorationPage(decoration: Decoration): PageModel {
  const socketLabel = decoration.socketType === 'weapon' ? 'Weapon' : 'Armor'
  const alternatives = decoration.skills
    .slice(0, 1)
    .flatMap(({ skillId }) => listDecorationsWithSkill(skillId))
    .sort((a, b) => a.size - b.size)
  return {
    title: 'Decoration',
    hero: {
      entry: { kind: 'decoration', record: decoration },
      eyebrow: `${socketLabel} decoration`,
      badge: `Rarity ${decoration.rarity}`,
    },
    tiles: [
      { label: 'Slot type', value: socketLabel },
      { label: 'Slot size', value: decoration.size < 3 ? `${decoration.size} or larger` : '3' },
    ],
    tabs: [
      createTab('Details', () => [
        ...buildSkillSection('Skills', decoration.skills),
        buildNote('Decorations are found, not forged, so they take no materials.'),
        ...buildSiblingSection('With the same main skill', alternatives, decoration.id),
      ]),
    ],
    action: createEquipAction([decoration.id]),
  }
}

export function buildTalismanPage(talisman: CraftedTalisman): PageModel {
  const family = listTalismansOfFamily(talisman.family)
  return {
    title: 'Talisman',
    hero: buildGearHero(
      { kind: 'talisman', record: talisman },
      `Crafted · Rank ${talisman.tier} of ${family.length}`,
    ),
    tiles: [],
    tabs: [
      createTab('Details', () => [
        ...buildSkillSection('Skills', talisman.skills),
        ...buildMaterialSection(talisman.tier > 1 ? 'To upgrade' : 'To forge', [talisman.id]),
        ...buildSiblingSection('Ranks', family, talisman.id),
      ]),
    ],
    action: createEquipAction([talisman.id]),
  }
}
