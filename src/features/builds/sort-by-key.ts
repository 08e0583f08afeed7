/** A stable ascending sort that computes each key once. */
export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number | string,
): Item[] {
  return items
    .map((item, index) => ({ item, index, key: getKey(item) }))
    .sort((a, b) => {
      if (a.key === b.key) return a.index - b.index
      return a.key < b.key ? -1 : 1
    })
    .map(({ item }) => item)
}
