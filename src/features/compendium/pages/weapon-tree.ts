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

/** Side branches are listed first and indented; the upgrade in the same series then continues the lane. */
function layOutSubtree(weapon: Weapon, position: Omit<TreeNode, 'hasChildren'>): TreeRow[] {
  const { lane, passingLanes } = position
  const upgrades = listWeaponUpgrades(weapon.id)
  const successor =
    upgrades.find(({ treeName }) => treeName === weapon.treeName) ?? upgrades[upgrades.length - 1]
  const branchPosition = {
    lane: lane + 1,
    origin: 'branch',
    passingLanes: [...passingLanes, lane],
  } satisfies typeof position
  return [
    { weapon, node: { ...position, hasChildren: upgrades.length > 0 } },
    ...upgrades
      .filter((upgrade) => upgrade !== successor)
      .flatMap((branch) => layOutSubtree(branch, branchPosition)),
    ...(successor ? layOutSubtree(successor, { lane, origin: 'same-lane', passingLanes }) : []),
  ]
}

/** Lays out the whole tree that contains `weapon`, one weapon per row. */
export function layOutWeaponTree(weapon: Weapon): TreeRow[] {
  const [rootId = weapon.id] = listUpgradePath(weapon.id)
  return layOutSubtree(getWeapon(rootId), { lane: 0, origin: 'root', passingLanes: [] })
}
