import { useMemo } from 'react'

import { computeDamage } from '../../../core/builds'
import { computeFigures, type LoadoutFigures } from './comparison'
import { useDamageSwitches } from './damage-switches-store'
import { useDraftLoadout, useDraftStore } from './draft-store'

export function useDraftFigures(): LoadoutFigures {
  const loadout = useDraftLoadout()
  const switches = useDamageSwitches()
  return useMemo(() => computeFigures(loadout, switches), [loadout, switches])
}

/** The change in rounded effective raw from the last edit; 0 unless both sides have a weapon. */
export function useLastEditGain(): number {
  const previousLoadout = useDraftStore((state) => state.undoStack.at(-1))
  const switches = useDamageSwitches()
  const { damage } = useDraftFigures()
  const previousDamage = previousLoadout && computeDamage(previousLoadout, switches)
  if (!damage || !previousDamage) return 0
  return Math.round(damage.effectiveRaw) - Math.round(previousDamage.effectiveRaw)
}
