// Stage 9: puts the decorations of a ranked set into actual sockets.
import { ARMOR_PARTS, type Decoration } from '../../catalog'
import { NO_TALISMAN, type Gear } from '../gear'
import type { RankedSet } from '../scoring/ranking'
import { DEFENSE_WEIGHT, FREE_SIZE_WEIGHT } from '../scoring/sockets'
import { findGrant } from './candidates'
import type { RequirementMap } from './requirements'

import type { FoundSet, SetSocket } from '../types'

function appendSockets(sockets: SetSocket[], holder: SetSocket['holder'], gear: Gear): void {
  gear.weaponSockets.forEach((size, index) =>
    sockets.push({ holder, type: 'weapon', index, size, decorationId: null }),
  )
  gear.armorSockets.forEach((size, index) =>
    sockets.push({ holder, type: 'armor', index, size, decorationId: null }),
  )
}

/** Taking the smallest socket that fits leaves the same sizes empty in any order of placement. */
function placeDecoration(sockets: SetSocket[], decoration: Decoration): void {
  let smallest: SetSocket | null = null
  for (let index = 0, socket; (socket = sockets[index]); index++) {
    if (socket.decorationId !== null || socket.type !== decoration.socketType) continue
    if (socket.size >= decoration.size && (!smallest || socket.size < smallest.size)) {
      smallest = socket
    }
  }
  if (!smallest) throw new Error(`No empty socket fits decorationId=${decoration.id}`)
  smallest.decorationId = decoration.id
}

export function assembleSet(
  { kit, pieces, score }: RankedSet,
  requirements: RequirementMap,
): FoundSet {
  const { talisman, fill } = kit.source
  const sockets: SetSocket[] = []
  appendSockets(sockets, 'weapon', fill.weapon)
  ARMOR_PARTS.forEach((part, index) => {
    const piece = pieces[index]
    if (piece) appendSockets(sockets, part, piece.source)
  })
  appendSockets(sockets, 'talisman', talisman)

  fill.decorations.forEach((decoration) => placeDecoration(sockets, decoration))
  const equipped = [kit, ...pieces]
  requirements.forEach((requirement) => {
    if (!requirement.decoration) return
    const supplied = equipped.reduce(
      (sum, { grants }) => sum + (findGrant(grants, requirement)?.level ?? 0),
      0,
    )
    for (let level = supplied; level < requirement.target; level++) {
      placeDecoration(sockets, requirement.decoration)
    }
  })

  return {
    weaponId: fill.weapon.id,
    armorIds: pieces.map((piece) => piece.source.id),
    talismanId: talisman === NO_TALISMAN ? null : talisman.id,
    sockets,
    freeSlotSize: Math.floor(score / FREE_SIZE_WEIGHT),
    defense: Math.floor((score % FREE_SIZE_WEIGHT) / DEFENSE_WEIGHT),
  }
}
