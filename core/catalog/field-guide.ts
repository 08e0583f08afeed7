// Facts from the game's field guide and status tables, as published in dzxrly/MHWS-in-json at 4b34059f7b.

/** The skill that the field guide suggests against each special attack, and the first item it lists. */
const COUNTERS = {
  'Weak roar': { skillName: 'Earplugs', itemName: null },
  'Strong roar': { skillName: 'Earplugs', itemName: null },
  'Minor tremor': { skillName: 'Tremor Resistance', itemName: null },
  'Minor wind': { skillName: 'Windproof', itemName: null },
  'Dragon wind': { skillName: 'Windproof', itemName: null },
  Fireblight: { skillName: 'Fire Resistance', itemName: 'Nulberry' },
  Waterblight: { skillName: 'Water Resistance', itemName: 'Nulberry' },
  Thunderblight: { skillName: 'Thunder Resistance', itemName: 'Nulberry' },
  Iceblight: { skillName: 'Ice Resistance', itemName: 'Nulberry' },
  Dragonblight: { skillName: 'Dragon Resistance', itemName: 'Nulberry' },
  Poison: { skillName: 'Poison Resistance', itemName: 'Antidote' },
  Paralysis: { skillName: 'Paralysis Resistance', itemName: null },
  Sleep: { skillName: 'Sleep Resistance', itemName: 'Energy Drink' },
  Blastblight: { skillName: 'Blast Resistance', itemName: 'Deodorant' },
  Flash: { skillName: 'Stun Resistance', itemName: null },
  Webs: { skillName: 'Bind Resistance', itemName: 'Cleanser' },
  'Defense down': { skillName: 'Iron Skin', itemName: 'Adamant Seed' },
  Stench: { skillName: 'Stench Resistance', itemName: 'Deodorant' },
  Bleeding: { skillName: 'Bleeding Resistance', itemName: 'Well-done Steak' },
  Frenzy: { skillName: 'Antivirus', itemName: 'Nulberry' },
  Frostblight: { skillName: 'Bind Resistance', itemName: 'Cleanser' },
  Bubbleblight: { skillName: "Mizutsune's Prowess", itemName: 'Cleanser' },
  'Health down': { skillName: null, itemName: null },
} satisfies Record<string, Omit<Threat, 'name'>>

const THREATS_BY_MONSTER_ID: Record<string, (keyof typeof COUNTERS)[]> = {
  ajarakan: ['Weak roar', 'Minor tremor', 'Fireblight', 'Blastblight'],
  arkveld: ['Weak roar', 'Minor wind', 'Dragonblight'],
  balahara: ['Waterblight'],
  blangonga: ['Weak roar', 'Iceblight', 'Frostblight'],
  chatacabra: [],
  congalala: ['Minor tremor', 'Poison', 'Paralysis', 'Blastblight', 'Stench'],
  doshaguma: ['Weak roar', 'Minor tremor'],
  gogmazios: ['Strong roar', 'Minor tremor', 'Fireblight'],
  'gore-magala': ['Strong roar', 'Frenzy'],
  gravios: ['Strong roar', 'Minor tremor', 'Fireblight', 'Poison', 'Sleep'],
  'guardian-arkveld': ['Weak roar', 'Minor wind', 'Dragonblight'],
  'guardian-doshaguma': ['Weak roar', 'Minor tremor', 'Defense down'],
  'guardian-ebony-odogaron': ['Weak roar', 'Dragonblight', 'Bleeding'],
  'guardian-fulgur-anjanath': ['Weak roar', 'Minor wind', 'Thunderblight'],
  'guardian-rathalos': ['Weak roar', 'Minor wind', 'Fireblight', 'Poison'],
  gypceros: ['Minor wind', 'Poison', 'Flash'],
  hirabami: ['Weak roar', 'Frostblight'],
  'jin-dahaad': ['Strong roar', 'Iceblight', 'Frostblight'],
  lagiacrus: ['Weak roar', 'Thunderblight'],
  'lala-barina': ['Paralysis'],
  mizutsune: ['Weak roar', 'Fireblight', 'Waterblight', 'Bubbleblight'],
  nerscylla: ['Poison', 'Sleep', 'Webs'],
  'nu-udra': ['Weak roar', 'Fireblight'],
  'omega-planetes': ['Fireblight', 'Health down'],
  quematrice: ['Fireblight'],
  rathalos: ['Weak roar', 'Minor wind', 'Fireblight', 'Poison'],
  rathian: ['Weak roar', 'Minor wind', 'Fireblight', 'Poison'],
  'rey-dau': ['Weak roar', 'Thunderblight'],
  rompopolo: ['Weak roar', 'Poison'],
  seregios: ['Weak roar', 'Bleeding'],
  'uth-duna': ['Weak roar', 'Waterblight'],
  'xu-wu': [],
  'yian-kut-ku': ['Minor wind', 'Fireblight'],
  'zoh-shia': ['Strong roar', 'Dragon wind', 'Fireblight', 'Thunderblight'],
}

export const TRAPS = ['Pitfall trap', 'Shock trap', 'Vine trap'] as const
export type Trap = (typeof TRAPS)[number]

const TRAP_IMMUNITIES_BY_MONSTER_ID: Record<string, readonly Trap[]> = {
  gogmazios: TRAPS,
  gypceros: ['Shock trap'],
  'jin-dahaad': ['Pitfall trap', 'Vine trap'],
  'omega-planetes': TRAPS,
  'rey-dau': ['Shock trap'],
  'zoh-shia': TRAPS,
}

const UNCAPTURABLE_MONSTER_IDS = ['gogmazios', 'jin-dahaad', 'omega-planetes', 'zoh-shia']

export interface Threat {
  name: string
  skillName: string | null
  itemName: string | null
}

export interface FieldGuide {
  threats: Threat[]
  trapImmunities: readonly Trap[]
  isCapturable: boolean
}

/** Returns undefined for a monster that these tables do not cover, so unknown never reads as harmless. */
export function findFieldGuide(monsterId: string): FieldGuide | undefined {
  const threatNames = THREATS_BY_MONSTER_ID[monsterId]
  return (
    threatNames && {
      threats: threatNames.map((name) => ({ name, ...COUNTERS[name] })),
      trapImmunities: TRAP_IMMUNITIES_BY_MONSTER_ID[monsterId] ?? [],
      isCapturable: !UNCAPTURABLE_MONSTER_IDS.includes(monsterId),
    }
  )
}
