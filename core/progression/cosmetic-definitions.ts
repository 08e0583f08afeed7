// Ids are stored with purchases and profiles, so they are permanent. Milestone items are owned by
// meeting their requirement, so raising one would take the item away from its owners.

export type MilestoneKind = 'level' | 'hunts'

export interface Milestone {
  kind: MilestoneKind
  count: number
}

/** An item is either sold for `price` or earned at `milestone`. */
export type CosmeticDefinition = { name: string; description: string } & (
  { price: number; milestone?: undefined } | { price?: undefined; milestone: Milestone }
)

export const THEMES = {
  'windward-plains': {
    name: 'Windward Plains',
    description: 'Ochre dunes under a low sun.',
    price: 50,
  },
  'scarlet-forest': {
    name: 'Scarlet Forest',
    description: 'Deep green canopy over red water.',
    price: 200,
  },
  'oilwell-basin': {
    name: 'Oilwell Basin',
    description: 'Soot, flare stacks and firelight.',
    price: 300,
  },
  'iceshard-cliffs': {
    name: 'Iceshard Cliffs',
    description: 'Blue ice on a clear, cold night.',
    price: 300,
  },
  'blossom-festival': {
    name: 'Blossom Festival',
    description: 'Paper lanterns among the cherry trees.',
    price: 500,
  },
  'sunken-reef': {
    name: 'Sunken Reef',
    description: 'Kelp, coral and something long swimming past.',
    price: 500,
  },
  'rimechain-peak': {
    name: 'Rimechain Peak',
    description: 'An aurora above the highest summit.',
    price: 800,
  },
  'ruins-of-wyveria': {
    name: 'Ruins of Wyveria',
    description: 'Pale arches of a city long empty.',
    milestone: { kind: 'level', count: 5 },
  },
  'forgotten-machineworks': {
    name: 'Machineworks',
    description: 'Steel, copper and gears that still turn.',
    milestone: { kind: 'hunts', count: 25 },
  },
  'dragontorch-shrine': {
    name: 'Dragontorch',
    description: 'Gold light from the heart of the land.',
    milestone: { kind: 'level', count: 15 },
  },
} satisfies Record<string, CosmeticDefinition>

export const EFFECTS = {
  'drifting-embers': {
    name: 'Drifting Embers',
    description: 'The campfire is never far away.',
    price: 120,
  },
  snowfall: {
    name: 'Snowfall',
    description: 'Slow, turning flakes. Bring a hot drink.',
    price: 120,
  },
  sandstorm: { name: 'Sandstorm', description: 'Gusts of sand tear across your card.', price: 250 },
  'falling-petals': {
    name: 'Falling Petals',
    description: 'Petals tumble on a spring breeze.',
    price: 350,
  },
  'bubble-dance': {
    name: 'Bubble Dance',
    description: 'Bubbles wobble upward, swell and pop.',
    price: 450,
  },
  thunderstorm: {
    name: 'Thunderstorm',
    description: 'Driving rain, split by lightning.',
    price: 700,
  },
  'whetstone-sparks': {
    name: 'Whetstone Sparks',
    description: 'A shower of sparks from a fresh edge.',
    milestone: { kind: 'level', count: 3 },
  },
  scoutflies: {
    name: 'Scoutflies',
    description: 'A glowing swarm that has found the trail.',
    milestone: { kind: 'hunts', count: 10 },
  },
} satisfies Record<string, CosmeticDefinition>

export const HALOS = {
  'fang-necklace': {
    name: 'Fang Necklace',
    description: 'One tooth from every close call.',
    price: 50,
  },
  'herb-wreath': {
    name: 'Herb Wreath',
    description: 'Herbs and blue mushrooms, picked on the way.',
    price: 50,
  },
  'palico-ears': {
    name: 'Palico Ears',
    description: 'Ears, whiskers and a little brass bell.',
    price: 200,
  },
  'frost-shards': {
    name: 'Frost Shards',
    description: 'Ice that no hot spring will melt.',
    price: 250,
  },
  clockwork: {
    name: 'Clockwork',
    description: 'A brass gear from the smithy’s best machine.',
    price: 300,
  },
  'ring-of-fire': {
    name: 'Ring of Fire',
    description: 'Roll three times to put it out.',
    price: 400,
  },
  'wyvern-wings': { name: 'Wyvern Wings', description: 'For the king of the skies.', price: 600 },
  'guild-laurel': {
    name: 'Guild Laurel',
    description: 'The Guild has noticed you.',
    milestone: { kind: 'level', count: 2 },
  },
  'tyrant-horns': {
    name: 'Tyrant Horns',
    description: 'Both broken, both kept.',
    milestone: { kind: 'hunts', count: 5 },
  },
  'gold-crown': {
    name: 'Gold Crown',
    description: 'The largest one ever measured.',
    milestone: { kind: 'level', count: 10 },
  },
  'storm-charge': {
    name: 'Storm Charge',
    description: 'Fully charged, and looking for a target.',
    milestone: { kind: 'hunts', count: 50 },
  },
} satisfies Record<string, CosmeticDefinition>

export const BANNERS = {
  'well-done': {
    name: 'Well Done',
    description: 'Off the spit at just the right moment.',
    price: 50,
  },
  'paw-prints': {
    name: 'Paw Prints',
    description: 'Someone small walked over your name.',
    price: 50,
  },
  'honey-hoard': {
    name: 'Honey Hoard',
    description: 'There is no such thing as enough.',
    price: 100,
  },
  'claw-marks': { name: 'Claw Marks', description: 'You should see the monster.', price: 100 },
  'barrel-bomb': {
    name: 'Barrel Bomb',
    description: 'A wake-up call, with the fuse lit.',
    price: 150,
  },
  'tail-cut': { name: 'Tail Cut', description: 'One extra carve for everyone.', price: 250 },
  'great-wave': { name: 'Great Wave', description: 'For hunters who flood the field.', price: 300 },
  'moonlit-flight': {
    name: 'Moonlit Flight',
    description: 'Wings across a full moon.',
    price: 450,
  },
  'signal-flare': {
    name: 'Signal Flare',
    description: 'You answered the call.',
    milestone: { kind: 'hunts', count: 1 },
  },
  'razor-edge': {
    name: 'Razor Edge',
    description: 'White sharpness, all hunt long.',
    milestone: { kind: 'level', count: 7 },
  },
  'elders-gaze': {
    name: 'Elder’s Gaze',
    description: 'It has been watching you for a while.',
    milestone: { kind: 'hunts', count: 100 },
  },
} satisfies Record<string, CosmeticDefinition>
