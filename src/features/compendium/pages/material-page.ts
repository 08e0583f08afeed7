import {
  getEntry,
  listDropsOfMaterial,
  listRecipesWithMaterial,
  RANK_LABELS,
  type Material,
} from '../../../../core/catalog'
import { formatCount } from '../../formatting/numbers'
import { joinParts } from '../../formatting/text'
import { buildNote, buildSection, createTab } from '../blocks'
import type { Block, PageModel } from '../model'
import { buildEntryRow, buildRow } from '../rows'
import { formatRewardSource, rankDrops } from './drops'

const CRAFTED_KIND_TITLES = { armor: 'Armor', talisman: 'Talismans', weapon: 'Weapons' }

function buildSources(material: Material): Block[] {
  const rows = rankDrops(material.id).map(({ monsterId, table, amount, chance }) => ({
    ...buildRow({ id: monsterId }),
    subtitle: joinParts(
      RANK_LABELS[table.rank],
      formatRewardSource(table),
      amount > 1 && `×${amount}`,
    ),
    value: `${chance}%`,
    weaknesses: undefined,
  }))
  if (rows.length > 0) return buildSection('Dropped by', rows, 'Best chance first')
  return [
    buildNote(
      'No large monster is known to drop this. Try gathering spots, small monsters and quest rewards.',
    ),
  ]
}

function buildUses(material: Material): Block[] {
  const uses = listRecipesWithMaterial(material.id).flatMap(({ id, materials }) =>
    materials
      .filter(({ materialId }) => materialId === material.id)
      .map(({ amount }) => ({ entry: getEntry(id), amount })),
  )
  if (uses.length === 0) return [buildNote('No weapon, armor or talisman recipe uses this.')]
  return Object.entries(CRAFTED_KIND_TITLES).flatMap(([kind, title]) => {
    const rows = uses
      .filter(({ entry }) => entry.kind === kind)
      .map(({ entry, amount }) => ({
        ...buildEntryRow(entry),
        value: `×${amount}`,
        element: undefined,
        sockets: undefined,
      }))
    return buildSection(title, rows, 'Amount needed')
  })
}

export function buildMaterialPage(material: Material): PageModel {
  const isDropped = listDropsOfMaterial(material.id).length > 0
  const recipeCount = listRecipesWithMaterial(material.id).length
  const tabs = [
    createTab('Where to get it', () => buildSources(material)),
    createTab('What it makes', () => buildUses(material)),
  ]
  return {
    title: 'Material',
    hero: {
      entry: { kind: 'material', record: material },
      eyebrow: isDropped ? 'Monster reward' : 'Crafting material',
      badge: `Rarity ${material.rarity}`,
      caption: recipeCount > 0 ? `In ${formatCount(recipeCount, 'recipe')}` : undefined,
    },
    tiles: [],
    tabs: isDropped ? tabs : tabs.reverse(),
  }
}
