import { CATALOG_KINDS, listEntries } from '../../../../../core/catalog'
import { buildPage } from '..'
import { listResultIds } from '../../browse/listing'
import { buildEntryRow } from '../../rows'

const pages = CATALOG_KINDS.flatMap(listEntries).map((entry) => {
  const page = buildPage(entry)
  const views = page.tabs
    .flatMap((tab) => tab.views)
    .map(({ label, buildBlocks }) => ({ label, blocks: buildBlocks() }))
  const links = views.flatMap(({ blocks }) => blocks.flatMap(({ row }) => row?.link ?? []))
  return { id: entry.record.id, kind: entry.kind, page, views, links, row: buildEntryRow(entry) }
})
const linkedIdsByPage = new Map(
  pages.map(({ id, links }) => [id, new Set(links.flatMap(({ entryId }) => entryId ?? []))]),
)

/** Returns every displayed string or number that is blank or shows a programming error. */
function findDefects(value) {
  if (typeof value === 'string')
    return /^\s*$|undefined|null|NaN|Infinity|\[object|false|^[\s,·]|[\s,·]$/.test(value)
      ? [value]
      : []
  if (typeof value === 'number') return Number.isFinite(value) ? [] : [value]
  if (typeof value !== 'object' || value === null) return []
  // `picture` and `entry` hold catalog records, which have their own tests.
  return Object.keys(value).flatMap((key) =>
    key === 'picture' || key === 'entry' ? [] : findDefects(value[key]),
  )
}

test('the defect scan finds a defect', () => {
  expect(
    findDefects({ rows: [{ title: `HR ${undefined}`, value: NaN, subtitle: '' }] }),
  ).toHaveLength(3)
})

test('every catalog entry has a page', () => {
  expect(pages).toHaveLength(3531)
})

test('no page or list row shows a blank, "undefined" or NaN', () => {
  expect(
    pages.flatMap(({ id, page, views, row }) =>
      findDefects([page, views, row]).map((defect) => [id, defect]),
    ),
  ).toEqual([])
})

test('no tab or view is empty', () => {
  const emptyPages = pages.filter(
    ({ page, views }) =>
      page.tabs.some((tab) => tab.views.length === 0) ||
      views.some(({ blocks }) => blocks.length === 0),
  )
  expect(emptyPages.map(({ id }) => id)).toEqual([])
})

test('every entry link opens another page', () => {
  const deadLinks = [...linkedIdsByPage].flatMap(([id, linkedIds]) =>
    [...linkedIds].filter((linkedId) => linkedId === id || !linkedIdsByPage.has(linkedId)),
  )
  expect(deadLinks).toEqual([])
})

test('every list link has results', () => {
  const listings = new Set(
    pages.flatMap(({ links }) => links.flatMap(({ listing }) => JSON.stringify(listing) ?? [])),
  )
  expect(listings.size).toBeGreaterThan(34)
  expect(
    [...listings].filter((listing) => listResultIds(JSON.parse(listing), '').length === 0),
  ).toEqual([])
})

test.each([
  ['skill', 'armor'],
  ['skill', 'weapon'],
  ['skill', 'decoration'],
  ['skill', 'talisman'],
  ['skill', 'monster'],
  ['monster', 'weapon'],
  ['monster', 'armor-set'],
  ['monster', 'quest'],
  ['monster', 'material'],
  ['small-monster', 'quest'],
  ['small-monster', 'armor-set'],
  ['material', 'armor'],
  ['material', 'talisman'],
  ['armor-set', 'armor'],
  ['armor-set', 'armor-set'],
  ['weapon', 'weapon'],
  ['talisman', 'talisman'],
])('%s and %s pages link in both directions', (firstKind, secondKind) => {
  const listIds = (expectedKind) =>
    new Set(pages.filter(({ kind }) => kind === expectedKind).map(({ id }) => id))
  const listLinks = (fromIds, toIds) =>
    [...fromIds].flatMap((id) =>
      [...linkedIdsByPage.get(id)]
        .filter((linkedId) => toIds.has(linkedId))
        .map((linkedId) => [id, linkedId]),
    )
  const links = [
    ...listLinks(listIds(firstKind), listIds(secondKind)),
    ...listLinks(listIds(secondKind), listIds(firstKind)),
  ]
  expect(links.length).toBeGreaterThan(0)
  expect(links.filter(([fromId, toId]) => !linkedIdsByPage.get(toId).has(fromId))).toEqual([])
})
