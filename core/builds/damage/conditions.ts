import { getDamageRules, listDamageModifiers, type DamageModifier } from '../../catalog'
import { createGroupLookup } from '../../catalog/lookups'
import { memoize } from '../../common/memoize'

/** The hunter's choices by modifier id. An absent id takes its default. */
export type DamageSwitches = Readonly<Record<string, boolean>>

export const POWERCHARM_SWITCH_ID = 'powercharm'

const FRENZY_RECOVERY_ID = 'gore-magalas-tyranny-overcome'

/** The conditions that hold for much of any hunt. The others need a particular move or event. */
const DEFAULT_ENABLED_IDS = new Set([
  'agitator',
  'antivirus',
  'burst',
  'ebony-odogarons-power',
  'gogmapocalypse',
  'gore-magalas-tyranny',
  FRENZY_RECOVERY_ID,
  'lords-soul',
  'maximum-might',
  'peak-performance',
  'weakness-exploit',
])

/** Skills that only extend another skill's effect. */
const PREREQUISITE_IDS: Readonly<Record<string, string>> = {
  antivirus: FRENZY_RECOVERY_ID,
  'ebony-odogarons-power': 'burst',
  'seregioss-tenacity': 'adrenaline-rush',
}

/** Health cannot be both full and reduced. */
const CONFLICTING_IDS: Readonly<Record<string, readonly string[]>> = {
  'peak-performance': ['resentment', 'heroics'],
  resentment: ['peak-performance'],
  heroics: ['peak-performance'],
}

function linkModifier(modifier: DamageModifier): DamageModifier {
  if (modifier.id === FRENZY_RECOVERY_ID) {
    const affinity = getDamageRules().frenzyOvercomeAffinity
    return { ...modifier, levels: modifier.levels.map((effect) => ({ ...effect, affinity })) }
  }
  return {
    ...modifier,
    requiresModifierId: PREREQUISITE_IDS[modifier.id] ?? modifier.requiresModifierId,
  }
}

/** The catalog's modifiers, with the rules that connect one skill to another. */
export const listModifiers = memoize(() => listDamageModifiers().map(linkModifier))

export const listModifiersOfSkill = createGroupLookup(listModifiers, ({ skillId }) => [skillId])

export function isSwitchEnabled(switches: DamageSwitches, switchId: string): boolean {
  return switches[switchId] ?? DEFAULT_ENABLED_IDS.has(switchId)
}

/** Also sets the modifiers that have the same condition, and disables those that contradict it. */
export function setSwitch(
  switches: DamageSwitches,
  switchId: string,
  isEnabled: boolean,
): DamageSwitches {
  const updated = { ...switches, [switchId]: isEnabled }
  const condition = listModifiers().find(({ id }) => id === switchId)?.condition
  for (const modifier of listModifiers()) {
    if (condition && modifier.condition === condition) updated[modifier.id] = isEnabled
  }
  if (isEnabled) CONFLICTING_IDS[switchId]?.forEach((id) => (updated[id] = false))
  return updated
}
