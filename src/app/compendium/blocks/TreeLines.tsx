import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { TreeNode } from '../../../features/compendium/model'

const LANE_WIDTH = 14
const NODE_SIZE = 10
const LINE_WIDTH = 2

function getLineLeft(lane: number): number {
  return lane * LANE_WIDTH + (NODE_SIZE - LINE_WIDTH) / 2
}

/** One row's slice of an upgrade tree. The slices of adjacent rows join into continuous lines. */
export function TreeLines({
  node,
  isCurrent,
}: {
  node: TreeNode
  isCurrent: boolean
}): ReactElement {
  const { lane, origin, hasChildren, passingLanes } = node
  const lineStyle = { left: getLineLeft(lane) }
  return (
    <View
      className="-my-2.5 -mr-1 justify-center self-stretch"
      style={{ paddingLeft: lane * LANE_WIDTH }}
    >
      {passingLanes.map((passingLane) => (
        <View
          key={passingLane}
          className="absolute inset-y-0 w-0.5 bg-border-strong"
          style={{ left: getLineLeft(passingLane) }}
        />
      ))}
      {origin === 'same-lane' && (
        <View className="absolute top-0 h-1/2 w-0.5 bg-border-strong" style={lineStyle} />
      )}
      {origin === 'branch' && (
        <View
          className="absolute top-0 h-1/2 rounded-bl-input border-b-2 border-l-2 border-border-strong"
          style={{ left: getLineLeft(lane - 1), width: LANE_WIDTH }}
        />
      )}
      {hasChildren && (
        <View className="absolute bottom-0 h-1/2 w-0.5 bg-border-strong" style={lineStyle} />
      )}
      <View
        className={`size-2.5 rounded-full border-2 ${isCurrent ? 'border-brand bg-brand' : 'border-border-strong bg-surface'}`}
      />
    </View>
  )
}
