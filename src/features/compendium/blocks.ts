import type { LocaleId } from '../../../core/catalog'
import type { Block, Link, PageTab, RowModel } from './model'

/** One card of rows. */
export function buildRowBlocks(rows: readonly RowModel[]): Block[] {
  return rows.map((row, index) => ({
    type: 'row',
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }))
}

/** A titled card of rows, or nothing if there are no rows. */
export function buildSection(title: string, rows: readonly RowModel[], detail?: string): Block[] {
  return rows.length > 0 ? [{ type: 'heading', title, detail }, ...buildRowBlocks(rows)] : []
}

export function buildNote(text: string): Block {
  return { type: 'note', text }
}

/** A tab with a single view. */
export function createTab(label: string, buildBlocks: () => Block[]): PageTab {
  return { label, views: [{ label, buildBlocks }] }
}

export function createLocaleLink(localeId: LocaleId): Link {
  return { listing: { category: 'monsters', filters: { locale: localeId } } }
}
