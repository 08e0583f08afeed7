import type { DamageSwitches, Loadout } from '../../../core/builds'
import { memoizeByIdentity } from '../../../core/common/memoize'
import { computeFigures, type LoadoutFigures } from './comparison'
import { useDamageSwitches } from './damage-switches-store'
import { useDraftLoadout, useDraftStore } from './draft-store'

/** Several parts of the editor show the figures of the same loadout. */
const getFiguresLookup = memoizeByIdentity((switches: DamageSwitches) =>
  memoizeByIdentity((loadout: Loadout) => computeFigures(loadout, switches)),
)

export function useDraftFigures(): LoadoutFigures {
  const getFigures = getFiguresLookup(useDamageSwitches())
  return getFigures(useDraftLoadout())
}

/** The change in rounded effective raw from the last edit; 0 unless both sides have a weapon. */
export function useLastEditGain(): number {
  const previousLoadout = useDraftStore((state) => state.undoStack.at(-1))
  const getFigures = getFiguresLookup(useDamageSwitches())
  const { damage } = useDraftFigures()
  const previousDamage = previousLoadout && getFigures(previousLoadout).damage
  if (!damage || !previousDamage) return 0
  return Math.round(damage.effectiveRaw) - Math.round(previousDamage.effectiveRaw)
}
