import type {
  CatalogEntry,
  DamageType,
  Element,
  HornNote,
  LocaleId,
  MonsterEffect,
  SocketType,
  WeaponElement,
} from '../../../core/catalog'
import type { Listing } from './browse/listing'

export type Link = { entryId: string } | { listing: Listing }

export interface Sockets {
  type: SocketType
  sizes: readonly number[]
}

/** The lines that one row of an upgrade tree draws. A lane is one level of indentation. */
export interface TreeNode {
  lane: number
  /** How the node connects to its parent. */
  origin: 'root' | 'same-lane' | 'branch'
  hasChildren: boolean
  /** Ancestors' lanes that run past this row. */
  passingLanes: number[]
}

export interface RowModel {
  title: string
  subtitle?: string
  /** Drawn as this entry's glyph or emblem. */
  picture?: CatalogEntry
  /** Drawn as a thumbnail of the locale's scene. */
  localeId?: LocaleId
  value?: string
  element?: { kind: WeaponElement; value: number }
  weaknesses?: readonly Element[]
  sockets?: Sockets
  pips?: { level: number; maxLevel: number }
  notes?: readonly HornNote[]
  treeNode?: TreeNode
  /** Marks the entry that the page is about. */
  isCurrent?: boolean
  link?: Link
}

export interface HitzoneRow {
  part: string
  cells: { column: DamageType | Element; value: number; heat: 'none' | 'weak' | 'very-weak' }[]
}

export interface Rating {
  label: string
  mark?: WeaponElement | MonsterEffect
  value: string
  effect: 'good' | 'neutral' | 'bad'
}

export type Block =
  | { type: 'heading'; title: string; detail?: string }
  | { type: 'row'; row: RowModel; isFirst: boolean; isLast: boolean }
  | { type: 'note'; text: string }
  | { type: 'hitzones'; rows: HitzoneRow[] }
  | { type: 'ratings'; rows: Rating[][] }
  | { type: 'sharpness'; bars: { label: string; summary: string; points: number[] }[] }
  | { type: 'armor-piece'; row: RowModel; defense: string; resistances: Required<Rating>[] }

export interface Hero {
  entry: CatalogEntry
  eyebrow: string
  badge?: string
  caption?: string
  localeId?: LocaleId
}

export interface Tile {
  label: string
  value: string
  caption?: string
  mark?: WeaponElement | 'aim'
}

/** Blocks are built on demand, so opening a page pays only for the view that it shows. */
export interface PageView {
  label: string
  buildBlocks: () => Block[]
}

/** A tab with several views offers them as chips. */
export interface PageTab {
  label: string
  views: PageView[]
}

export type PageAction =
  | { type: 'equip'; label: string; itemIds: string[] }
  | { type: 'optimize'; label: string; skillId: string }
  | { type: 'find-party'; label: string; target: { questId: string } | { monsterId: string } }

export interface PageModel {
  title: string
  hero: Hero
  summary?: string
  tiles: Tile[]
  tabs: PageTab[]
  action?: PageAction
}
