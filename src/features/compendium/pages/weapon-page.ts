import {
  ELEMENT_LABELS,
  getTopSharpnessColor,
  GOGMA_FOCUS_LABELS,
  listUpgradePath,
  listWeaponsOfType,
  SHARPNESS_COLORS,
  WEAPON_TYPE_LABELS,
  type Weapon,
} from '../../../../core/catalog'
import { getDisplayedElement } from '../../formatting/equipment'
import { formatCount, formatSigned } from '../../formatting/numbers'
import { joinParts } from '../../formatting/text'
import { buildNote, buildSection, createTab } from '../blocks'
import type { Block, PageModel, PageTab, RowModel, Tile } from '../model'
import { buildSiblingRow, buildSiblingSection } from '../rows'
import {
  buildGearHero,
  buildMaterialSection,
  buildOriginSection,
  buildSkillSection,
  createEquipAction,
} from './gear-sections'
import { buildTraitRows, buildTraitSections } from './weapon-traits'
import { layOutWeaponTree, type TreeRow } from './weapon-tree'

function buildElementTile({ element, artian, traits }: Weapon): Tile {
  if (element)
    return {
      label: ELEMENT_LABELS[element.kind],
      value: String(getDisplayedElement(element.value)),
      mark: element.kind,
    }
  if (traits.ammo) return { label: 'Element', value: 'Ammo' }
  return { label: 'Element', value: artian ? 'Varies' : 'None' }
}

function buildSharpnessSection({ sharpness }: Weapon): Block[] {
  if (!sharpness) return []
  const bars = [
    { label: 'Base', points: sharpness.base },
    { label: 'With Handicraft 5', points: sharpness.max },
  ].map((bar) => {
    const color = getTopSharpnessColor(bar.points)
    return { ...bar, summary: `${bar.points[SHARPNESS_COLORS.indexOf(color)]} ${color}` }
  })
  return [
    { type: 'heading', title: 'Sharpness' },
    { type: 'sharpness', bars },
  ]
}

function buildStats(weapon: Weapon): Block[] {
  const { sockets, defense, artian } = weapon
  const rows: RowModel[] = [
    {
      title: 'Slots',
      sockets: { type: 'weapon', sizes: sockets },
      value: sockets.length > 0 ? undefined : 'None',
    },
    ...(defense > 0 ? [{ title: 'Defense bonus', value: formatSigned(defense) }] : []),
    ...buildTraitRows(weapon),
  ]
  const artianNote = artian?.gogmaFocus
    ? 'Upgraded from a rarity 8 Artian weapon. It keeps its parts and rolls a set bonus and a group skill. Add it to a build to enter yours.'
    : 'Forged from three Artian parts, which set its element and add attack or affinity. Add it to a build to enter yours.'
  return [
    ...(artian ? [buildNote(artianNote)] : []),
    ...buildSharpnessSection(weapon),
    ...buildSection('Details', rows),
    ...buildSkillSection('Skills', weapon.skills),
    ...buildTraitSections(weapon),
    ...buildOriginSection(weapon.monsterId),
  ]
}

function buildTree(weapon: Weapon, tree: TreeRow[]): Block[] {
  const rows = tree.map(({ weapon: member, node }) => ({
    ...buildSiblingRow(member, weapon.id),
    subtitle: `Rarity ${member.rarity}`,
    sockets: undefined,
    treeNode: node,
  }))
  return buildSection(`${weapon.treeName} tree`, rows, formatCount(tree.length, 'weapon'))
}

function createTreeTab(weapon: Weapon): PageTab {
  if (weapon.artian) {
    const artians = listWeaponsOfType(weapon.type).filter(({ artian }) => artian)
    return createTab('Tree', () => buildSiblingSection('Artian weapons', artians, weapon.id))
  }
  const line = layOutWeaponTree(weapon, 'line')
  const tree = layOutWeaponTree(weapon, 'tree')
  const views = [{ label: 'This line', buildBlocks: () => buildTree(weapon, line) }]
  if (tree.length > line.length)
    views.push({ label: 'All branches', buildBlocks: () => buildTree(weapon, tree) })
  return { label: 'Tree', views }
}

function createMaterialsTab(weapon: Weapon): PageTab {
  if (weapon.artian) {
    return createTab('Materials', () => [
      buildNote('Artian weapons are made from the parts you find, so they have no fixed recipe.'),
    ])
  }
  const pathIds = listUpgradePath(weapon.id)
  if (pathIds.length === 1)
    return createTab('Materials', () => buildMaterialSection('To forge', pathIds))
  return {
    label: 'Materials',
    views: [
      { label: 'This upgrade', buildBlocks: () => buildMaterialSection('To upgrade', [weapon.id]) },
      {
        label: 'From scratch',
        buildBlocks: () => buildMaterialSection(`All ${pathIds.length} steps`, pathIds),
      },
    ],
  }
}

export function buildWeaponPage(weapon: Weapon): PageModel {
  const focus = weapon.artian?.gogmaFocus
  const eyebrow = joinParts(WEAPON_TYPE_LABELS[weapon.type], focus && GOGMA_FOCUS_LABELS[focus])
  return {
    title: 'Weapon',
    hero: buildGearHero({ kind: 'weapon', record: weapon }, eyebrow, weapon.monsterId),
    tiles: [
      { label: 'Attack', value: String(weapon.attack) },
      { label: 'Affinity', value: `${formatSigned(weapon.affinity)}%` },
      buildElementTile(weapon),
    ],
    tabs: [
      createTab('Stats', () => buildStats(weapon)),
      createTreeTab(weapon),
      createMaterialsTab(weapon),
    ],
    action: createEquipAction([weapon.id]),
  }
}
