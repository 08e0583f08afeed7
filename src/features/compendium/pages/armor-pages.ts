import {
  ARMOR_PART_LABELS,
  getArmor,
  getArmorSet,
  getSkill,
  listArmorSetsOfFamily,
  type Armor,
  type ArmorSet,
} from '../../../../core/catalog'
import { groupBy, sumBy } from '../../../../core/common/collections'
import { formatCount } from '../../formatting/numbers'
import { buildNote, buildSection, createTab } from '../blocks'
import type { Block, PageModel, PageTab, RowModel, Tile } from '../model'
import { buildRow, buildSiblingSection } from '../rows'
import {
  buildGearHero,
  buildMaterialSection,
  buildOriginSection,
  buildSkillSection,
  createEquipAction,
  rateResistances,
} from './gear-sections'

function canTranscend({ defense }: Armor): boolean {
  return defense.transcended > defense.max
}

function buildDefenseTiles(pieces: Armor[]): Tile[] {
  const sumDefense = (stage: keyof Armor['defense']): number =>
    sumBy(pieces, ({ defense }) => defense[stage])
  const tiles = [{ label: 'Defense', value: `${sumDefense('base')}–${sumDefense('max')}` }]
  if (pieces.some(canTranscend))
    tiles.push({ label: 'Transcended', value: `Up to ${sumDefense('transcended')}` })
  return tiles
}

function buildSocketRow(title: string, sizes: number[]): RowModel {
  return {
    title,
    sockets: { type: 'armor', sizes: sizes.sort((a, b) => b - a) },
    value: sizes.length > 0 ? undefined : 'None',
  }
}

function buildBonusRows(pieces: Armor[]): RowModel[] {
  return Array.from(
    groupBy(pieces, ({ bonusIds }) => bonusIds),
    ([skillId, grantingPieces]) => {
      const skill = getSkill(skillId)
      return {
        ...buildRow(skill),
        subtitle: skill.tiers
          .map(({ name, pieceCount }) => `${pieceCount} pieces: ${name}`)
          .join('\n'),
        value: pieces.length > 1 ? `On ${grantingPieces.length} of ${pieces.length}` : undefined,
      }
    },
  )
}

/** The totals of `pieces`, which is one piece or a whole set. */
function buildTotals(pieces: Armor[]): Block[] {
  const socketRows = [
    buildSocketRow(
      'As forged',
      pieces.flatMap(({ sockets }) => sockets),
    ),
  ]
  if (pieces.some(canTranscend)) {
    socketRows.push(
      buildSocketRow(
        'Transcended',
        pieces.flatMap(({ transcendedSockets }) => transcendedSockets),
      ),
    )
  }
  return [
    ...buildSkillSection(
      'Skills',
      pieces.flatMap(({ skills }) => skills),
    ),
    ...buildSection('Bonuses', buildBonusRows(pieces)),
    ...buildSection('Slots', socketRows),
    { type: 'heading', title: 'Resistances' },
    { type: 'ratings', rows: [rateResistances(pieces)] },
  ]
}

function buildFullSetNote(pieces: Armor[]): Block[] {
  return pieces.some(({ isFullSetOnly }) => isFullSetOnly)
    ? [buildNote('This set is worn whole. Its pieces can’t be mixed with other armor.')]
    : []
}

function createPiecesTab(pieces: Armor[]): PageTab {
  const buildPieces = (isTranscended: boolean): Block[] => [
    ...buildFullSetNote(pieces),
    ...pieces.map((piece): Block => ({
      type: 'armor-piece',
      row: {
        ...buildRow(piece),
        value: undefined,
        sockets: { type: 'armor', sizes: isTranscended ? piece.transcendedSockets : piece.sockets },
      },
      defense: `${piece.defense.base}–${isTranscended ? piece.defense.transcended : piece.defense.max}`,
      resistances: rateResistances([piece]),
    })),
    ...buildSection('Bonuses', buildBonusRows(pieces)),
  ]
  const views = [{ label: 'As forged', buildBlocks: () => buildPieces(false) }]
  if (pieces.some(canTranscend))
    views.push({ label: 'Transcended', buildBlocks: () => buildPieces(true) })
  return { label: 'Pieces', views }
}

export function buildArmorSetPage(set: ArmorSet): PageModel {
  const pieces = set.armorIds.map(getArmor)
  const family = listArmorSetsOfFamily(set.family)
  const tabs = [
    createPiecesTab(pieces),
    createTab('Totals', () => buildTotals(pieces)),
    createTab('Materials', () => buildMaterialSection('Whole set', set.armorIds)),
  ]
  if (family.length > 1 || set.monsterId) {
    tabs.push(
      createTab('Related', () => [
        ...buildSiblingSection('Versions', family, set.id),
        ...buildOriginSection(set.monsterId),
      ]),
    )
  }
  return {
    title: 'Armor set',
    hero: buildGearHero(
      { kind: 'armor-set', record: set },
      formatCount(pieces.length, 'piece'),
      set.monsterId,
    ),
    tiles: buildDefenseTiles(pieces),
    tabs,
    action: createEquipAction(set.armorIds),
  }
}

export function buildArmorPage(armor: Armor): PageModel {
  const set = getArmorSet(armor.setId)
  return {
    title: 'Armor',
    hero: buildGearHero(
      { kind: 'armor', record: armor },
      ARMOR_PART_LABELS[armor.part],
      set.monsterId,
    ),
    tiles: buildDefenseTiles([armor]),
    tabs: [
      createTab('Stats', () => [
        ...buildFullSetNote([armor]),
        ...buildTotals([armor]),
        ...buildSection('Part of', [buildRow(set)]),
      ]),
      createTab('Materials', () => [
        ...buildMaterialSection('To forge', [armor.id]),
        ...buildOriginSection(set.monsterId),
      ]),
    ],
    action: createEquipAction([armor.id]),
  }
}
