import type { EquippedCosmetics, HunterSummary } from '../../../core/contract/hunter'
import type { PartyPreview, SearchPeer } from '../../../core/hunts'

const NO_COSMETICS: EquippedCosmetics = { theme: null, effect: null, halo: null, banner: null }

/** Whoever is drawn in a seat. */
export interface Occupant extends Pick<HunterSummary, 'mainWeapon' | 'equipped'> {
  key: string
  label: string
  detail?: string
  isLeader?: boolean
}

export function listSearchOccupants(
  { id, mainWeapon, equipped }: HunterSummary,
  peers: readonly SearchPeer[],
): Occupant[] {
  return [
    { key: id, mainWeapon, equipped, label: 'You' },
    ...peers.map((peer, index) => ({
      key: `peer-${index}`,
      mainWeapon: peer.mainWeapon,
      equipped: NO_COSMETICS,
      label: `HR ${peer.hunterRank}`,
    })),
  ]
}

export function listPartyOccupants(
  { members, leaderId }: PartyPreview,
  viewerId: string,
): Occupant[] {
  return members.map(({ id, mainWeapon, equipped, displayName, hunterRank }) => ({
    key: id,
    mainWeapon,
    equipped,
    label: id === viewerId ? 'You' : displayName,
    detail: `HR ${hunterRank}`,
    isLeader: id === leaderId,
  }))
}
