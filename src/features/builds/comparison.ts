import { dequal } from 'dequal'

import {
  computeDamage,
  computeTotals,
  resolveLoadout,
  type Damage,
  type DamageSwitches,
  type Loadout,
  type LoadoutTotals,
  type ResolvedPiece,
} from '../../../core/builds'
import { ELEMENT_LABELS, ELEMENTS, WEAPON_ELEMENTS, type Skill } from '../../../core/catalog'
import { getDisplayedElement } from '../formatting/equipment'
import { formatCount, formatSigned } from '../formatting/numbers'

export interface LoadoutFigures {
  loadout: Loadout
  totals: LoadoutTotals
  damage: Damage | null
}

/** One figure of two loadouts. A higher value is always the better one. */
export interface ComparedFigure {
  label: string
  values: [number, number]
  unit?: string
}

interface ComparedPiece {
  pieces: [ResolvedPiece, ResolvedPiece]
  isDifferent: boolean
}

interface Comparison {
  sections: { title: string; figures: ComparedFigure[] }[]
  equipment: ComparedPiece[]
}

interface SwapChange {
  label: string
  isIncrease: boolean
}

export function computeFigures(loadout: Loadout, switches: DamageSwitches): LoadoutFigures {
  return { loadout, totals: computeTotals(loadout), damage: computeDamage(loadout, switches) }
}

function compareLevels(
  ...sides: [{ skill: Skill; level: number }[], { skill: Skill; level: number }[]]
): ComparedFigure[] {
  const skills = new Set(sides.flat().flatMap(({ skill, level }) => (level > 0 ? skill : [])))
  return [...skills].map((skill) => {
    const getLevel = (side: 0 | 1): number =>
      sides[side].find((total) => total.skill === skill)?.level ?? 0
    return { label: skill.name, values: [getLevel(0), getLevel(1)] }
  })
}

function getRoundedEffectiveRaw({ damage }: LoadoutFigures): number {
  return Math.round(damage?.effectiveRaw ?? 0)
}

function compareEquipment(left: Loadout, right: Loadout): ComparedPiece[] {
  const rightPieces = resolveLoadout(right).pieces
  return resolveLoadout(left).pieces.flatMap((leftPiece, pieceIndex): ComparedPiece[] => {
    const rightPiece = rightPieces[pieceIndex]
    if (!rightPiece) return []
    const hasDifferentRolls = leftPiece.kind === 'weapon' && !dequal(left.artian, right.artian)
    return [
      {
        pieces: [leftPiece, rightPiece],
        isDifferent: hasDifferentRolls || !dequal(leftPiece, rightPiece),
      },
    ]
  })
}

export function compareLoadouts(left: LoadoutFigures, right: LoadoutFigures): Comparison {
  function compareFigure(
    label: string,
    getValue: (side: LoadoutFigures) => number,
    unit?: string,
  ): ComparedFigure {
    return { label, values: [Math.round(getValue(left)), Math.round(getValue(right))], unit }
  }
  const weaponElements = WEAPON_ELEMENTS.filter((kind) =>
    [left, right].some(({ damage }) => damage?.element?.kind === kind),
  )

  return {
    sections: [
      {
        title: 'Overview',
        figures: [
          compareFigure('Effective raw', getRoundedEffectiveRaw),
          compareFigure('Attack', ({ damage }) => damage?.attack ?? 0),
          compareFigure('Affinity', ({ damage }) => damage?.affinity ?? 0, '%'),
          ...weaponElements.map((kind) =>
            compareFigure(ELEMENT_LABELS[kind], ({ damage }) =>
              damage?.element?.kind === kind ? getDisplayedElement(damage.element.value) : 0,
            ),
          ),
          compareFigure('Defense', ({ totals }) => totals.defense),
          compareFigure('Free slots', ({ totals }) => totals.freeSockets.length),
        ],
      },
      { title: 'Skills', figures: compareLevels(left.totals.skills, right.totals.skills) },
      { title: 'Bonus tiers', figures: compareLevels(left.totals.bonuses, right.totals.bonuses) },
      {
        title: 'Resistances',
        figures: ELEMENTS.map((element) =>
          compareFigure(ELEMENT_LABELS[element], ({ totals }) => totals.resistances[element]),
        ),
      },
    ],
    equipment: compareEquipment(left.loadout, right.loadout),
  }
}

function listActiveTierNames({ bonuses }: LoadoutTotals): string[] {
  return bonuses.flatMap(({ skill, level }) => skill.tiers.slice(0, level).map(({ name }) => name))
}

/** What replacing `before` with `after` changes, gains first. Levels past a cap do not count. */
export function listSwapChanges(before: LoadoutFigures, after: LoadoutFigures): SwapChange[] {
  const changes: SwapChange[] = []
  function addChange(label: string, difference: number): void {
    if (difference !== 0)
      changes.push({ label: `${label} ${formatSigned(difference)}`, isIncrease: difference > 0 })
  }

  addChange('Eff. raw', getRoundedEffectiveRaw(after) - getRoundedEffectiveRaw(before))
  const tiersBefore = listActiveTierNames(before.totals)
  const tiersAfter = listActiveTierNames(after.totals)
  for (const name of new Set([...tiersBefore, ...tiersAfter])) {
    if (!tiersBefore.includes(name)) changes.push({ label: `Gains ${name}`, isIncrease: true })
    if (!tiersAfter.includes(name)) changes.push({ label: `Loses ${name}`, isIncrease: false })
  }
  for (const { label, values } of compareLevels(before.totals.skills, after.totals.skills)) {
    addChange(label, values[1] - values[0])
  }
  addChange('Defense', after.totals.defense - before.totals.defense)

  const removedCount = before.loadout.decorations.length - after.loadout.decorations.length
  if (removedCount > 0)
    changes.push({ label: `Removes ${formatCount(removedCount, 'decoration')}`, isIncrease: false })
  return [
    ...changes.filter((change) => change.isIncrease),
    ...changes.filter((change) => !change.isIncrease),
  ]
}
