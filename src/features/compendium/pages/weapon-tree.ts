import {
  getWeapon,
  listUpgradePath,
  listWeaponUpgrades,
  type Weapon,
} from '../../../../core/catalog'
import type { TreeNode } from '../model'

export interface TreeRow {
  weapon: Weapon
  node: TreeNode
}

type Position = Omit<TreeNode, 'hasChildren'>

/**
 * Lays out the tree that contains `weapon`, one weapon per row. A `scope` of "line" keeps only its
 * ancestors and descendants.
 */
export function layOutWeaponTree(weapon: Weapon, scope: 'line' | 'tree'): TreeRow[] {
  const pathIds = listUpgradePath(weapon.id)
  const isInScope = ({ id }: Weapon): boolean =>
    scope === 'tree' || pathIds.includes(id) || listUpgradePath(id).includes(weapon.id)

  // Side branches are listed first and indented; the upgrade in the same series then continues the lane.
  function layOutSubtree(root: Weapon, position: Position): TreeRow[] {
    const { lane, passingLanes } = position
    const upgrades = listWeaponUpgrades(root.id).filter(isInScope)
    const successor = upgrades.find(({ treeName }) => treeName === root.treeName) ?? upgrades.at(-1)
    const branchPosition: Position = {
      lane: lane + 1,
      origin: 'branch',
      passingLanes: [...passingLanes, lane],
    }
    return [
      { weapon: root, node: { ...position, hasChildren: upgrades.length > 0 } },
      ...upgrades
        .filter((upgrade) => upgrade !== successor)
        .flatMap((branch) => layOutSubtree(branch, branchPosition)),
      ...(successor ? layOutSubtree(successor, { lane, origin: 'same-lane', passingLanes }) : []),
    ]
  }

  return layOutSubtree(getWeapon(pathIds[0] ?? weapon.id), {
    lane: 0,
    origin: 'root',
    passingLanes: [],
  })
}
