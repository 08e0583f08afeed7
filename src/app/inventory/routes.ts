export type InventoryRoutes = {
  TalismanBox: undefined
  TalismanEditor: { talismanKey?: string } | undefined
  TalismanImport: undefined
  DecorationCounts: undefined
  ExcludedArmor: undefined
}
