import { useMemo, useState } from 'react'

import { EMPTY_LOADOUT, type Loadout } from '../../../core/builds'
import { getSkill, type SkillLevel, type WeaponType } from '../../../core/catalog'
import type { Relaxation } from '../../../core/optimizer'
import { setArmorPinned, updateInventory, useInventoryStore } from '../inventory/inventory-store'
import { canAddTarget, updateQuery, updateTarget, useQueryStore } from './query-store'
import { createGearFields, createSearchRequest, type SearchRequest } from './search-request'

/** The editor's weapon, or any weapon of a type. */
export type WeaponChoice = 'kept' | WeaponType

interface SearchRequestControls {
  request: SearchRequest
  /** An addition for which the targets have no room. It lasts until `request` changes. */
  extraSkill: SkillLevel | null
  addSkillLevel: (addition: SkillLevel) => void
  clearExtraSkill: () => void
  chooseWeapon: (choice: WeaponChoice) => void
  applyRelaxation: (relaxation: Relaxation) => void
}

function applyRelaxation(relaxation: Relaxation, releaseWeapon: () => void): void {
  switch (relaxation.kind) {
    case 'target':
      return updateTarget(getSkill(relaxation.skillId), relaxation.to)
    case 'free-slots':
      return updateQuery({ minFreeSlots: relaxation.to })
    case 'combined':
      return relaxation.changes.forEach((change) => applyRelaxation(change, releaseWeapon))
    case 'unpin-armor':
      return setArmorPinned(relaxation.armorId, false)
    case 'unpin-weapon':
      return releaseWeapon()
    case 'allow-high-rank':
      return updateInventory({ isLowRankOnly: false })
    case 'transcend':
      return updateInventory({ isTranscended: true })
  }
}

export function useSearchRequest(editorLoadout: Loadout): SearchRequestControls {
  const query = useQueryStore()
  const inventory = useInventoryStore()
  const [isWeaponKept, setIsWeaponKept] = useState(true)
  const [extra, setExtra] = useState<{ request: SearchRequest; skill: SkillLevel } | null>(null)

  const gear = useMemo(() => createGearFields(inventory), [inventory])
  const keptLoadout = isWeaponKept ? editorLoadout : EMPTY_LOADOUT
  const request = useMemo(
    () => createSearchRequest(query, gear, keptLoadout),
    [query, gear, keptLoadout],
  )

  function chooseWeapon(choice: WeaponChoice): void {
    setIsWeaponKept(choice === 'kept')
    if (choice !== 'kept') updateQuery({ weaponType: choice })
  }

  return {
    request,
    extraSkill: extra?.request === request ? extra.skill : null,
    addSkillLevel(addition) {
      const skill = getSkill(addition.skillId)
      if (canAddTarget(request, skill)) updateTarget(skill, addition.level)
      else setExtra({ request, skill: addition })
    },
    clearExtraSkill: () => setExtra(null),
    chooseWeapon,
    applyRelaxation: (relaxation) =>
      applyRelaxation(relaxation, () => chooseWeapon(request.weaponType)),
  }
}
