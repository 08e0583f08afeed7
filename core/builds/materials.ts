import {
  findRecipe,
  getMaterial,
  listArmorUpgradeCosts,
  listUpgradePath,
  type Material,
} from '../catalog'
import { sumBy } from '../common/collections'
import { resolveLoadout } from './resolve'
import type { Loadout } from './types'

interface MaterialTotal {
  material: Material
  amount: number
  /** The names of the equipped pieces that need it. */
  pieceNames: string[]
}

interface CraftingCost {
  zenny: number
  /** Rarest first. */
  materials: MaterialTotal[]
  /** Equipment and decorations that have no recipe. */
  uncraftable: { name: string; count: number }[]
}

/** With `includesEarlierSteps`, the weapon and talisman cost every upgrade that leads to them. */
export function computeCraftingCost(loadout: Loadout, includesEarlierSteps: boolean): CraftingCost {
  let zenny = 0
  const totals = new Map<string, MaterialTotal>()
  const uncraftableCounts = new Map<string, number>()

  function addUncraftable(name: string): void {
    uncraftableCounts.set(name, (uncraftableCounts.get(name) ?? 0) + 1)
  }

  function addRecipe(itemId: string, pieceName: string): void {
    const recipe = findRecipe(itemId)
    zenny += recipe?.zenny ?? 0
    for (const { materialId, amount } of recipe?.materials ?? []) {
      const total = totals.get(materialId) ?? {
        material: getMaterial(materialId),
        amount: 0,
        pieceNames: [],
      }
      total.amount += amount
      if (!total.pieceNames.includes(pieceName)) total.pieceNames.push(pieceName)
      totals.set(materialId, total)
    }
  }

  const { pieces } = resolveLoadout(loadout)
  for (const { itemId, name } of pieces) {
    if (name === null) continue
    if (itemId === null || !findRecipe(itemId)) {
      addUncraftable(name)
      continue
    }
    for (const id of includesEarlierSteps ? listUpgradePath(itemId) : [itemId]) addRecipe(id, name)
  }
  for (const { decoration } of pieces.flatMap((piece) => piece.sockets)) {
    if (decoration) addUncraftable(decoration.name)
  }

  return {
    zenny,
    materials: [...totals.values()].sort(
      (a, b) => b.material.rarity - a.material.rarity || b.amount - a.amount,
    ),
    uncraftable: [...uncraftableCounts].map(([name, count]) => ({ name, count })),
  }
}

/** The cost of upgrading all the equipped armor, without transcendence or the levels it adds. */
export function computeArmorUpgradeCost(loadout: Loadout): { points: number; zenny: number } {
  const costs = resolveLoadout(loadout).armor.flatMap((piece) =>
    listArmorUpgradeCosts().filter(({ rarity }) => rarity === piece.rarity),
  )
  return { points: sumBy(costs, ({ points }) => points), zenny: sumBy(costs, ({ zenny }) => zenny) }
}
