import type { ArmorPart, WeaponType } from '../types'

export const WEAPON_TYPE_SHORTHAND: Record<WeaponType, string[]> = {
  'great-sword': ['gs'],
  'long-sword': ['ls'],
  'sword-shield': ['sns', 'sword and shield', 'sword n shield'],
  'dual-blades': ['db', 'dbs', 'duals'],
  hammer: [],
  'hunting-horn': ['hh'],
  lance: [],
  gunlance: ['gl'],
  'switch-axe': ['sa', 'swaxe', 'swax'],
  'charge-blade': ['cb'],
  'insect-glaive': ['ig'],
  'light-bowgun': ['lbg'],
  'heavy-bowgun': ['hbg'],
  bow: [],
}

export const ARMOR_PART_SYNONYMS: Record<ArmorPart, string> = {
  head: 'head helmet',
  chest: 'chest mail body torso',
  arms: 'arms gloves vambraces gauntlets',
  waist: 'waist coil belt',
  legs: 'legs greaves boots pants',
}

/** Community names of skills and monsters. Word starts ("crit boost", "max might") need no entry. */
export const NICKNAMES: Record<string, string[]> = {
  'Adrenaline Rush': ['ar'],
  'Attack Boost': ['ab', 'atk', 'atk boost'],
  'Critical Boost': ['cb'],
  'Critical Eye': ['ce'],
  Counterstrike: ['cs'],
  'Defense Boost': ['def', 'defence', 'defence boost'],
  'Evade Extender': ['ee'],
  'Evade Window': ['ew'],
  'Flinch Free': ['ff'],
  'Latent Power': ['lp'],
  "Master's Touch": ['mt'],
  'Maximum Might': ['mm'],
  'Offensive Guard': ['og'],
  'Peak Performance': ['pp'],
  'Protective Polish': ['pp'],
  'Quick Sheathe': ['qs'],
  'Razor Sharp': ['rs'],
  'Weakness Exploit': ['wex', 'we'],
  'Guardian Arkveld': ['garkveld'],
  'Guardian Doshaguma': ['gdosha'],
  'Guardian Rathalos': ['grathalos'],
  Rathalos: ['los'],
  Rathian: ['ian'],
}
