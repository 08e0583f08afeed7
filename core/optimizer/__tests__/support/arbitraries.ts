import fc from 'fast-check'

import { ARMOR_PARTS } from '../../../catalog'

function createSkill(id, kind, maxLevel, pieceCounts = []) {
  return { id, kind, maxLevel, tiers: pieceCounts.map((pieceCount) => ({ pieceCount })) }
}

const WEAPON_SKILLS = [3, 2, 3].map((cap, index) =>
  createSkill(`weapon-skill-${index}`, 'weapon', cap),
)
const ARMOR_SKILLS = [5, 3, 3, 2].map((cap, index) =>
  createSkill(`armor-skill-${index}`, 'armor', cap),
)
const BONUSES = [
  createSkill('set-bonus', 'set', 2, [2, 4]),
  createSkill('group-skill', 'group', 1, [3]),
]
const BONUS_IDS = BONUSES.map(({ id }) => id)

const socketSize = fc.integer({ min: 1, max: 3 })
const sockets = fc.array(socketSize, { maxLength: 3 })

function generateRarely(arbitrary, usualValue) {
  return fc.oneof({ arbitrary: fc.constant(usualValue), weight: 3 }, { arbitrary, weight: 1 })
}

const rank = generateRarely(fc.constant('high'), 'low')

function generateSkillLevels(skills, minLength, maxLength) {
  const skillLevel = fc.record({
    skillId: fc.constantFrom(...skills.map(({ id }) => id)),
    level: fc.integer({ min: 1, max: 2 }),
  })
  return fc.array(skillLevel, { minLength, maxLength })
}

function generateRecords(idPrefix, fields, minLength, maxLength) {
  return fc
    .array(fc.record(fields), { minLength, maxLength })
    .map((records) => records.map((record, index) => ({ ...record, id: `${idPrefix}-${index}` })))
}

const weapons = generateRecords(
  'weapon',
  {
    type: fc.constant('bow'),
    rank,
    sockets,
    skills: generateSkillLevels(WEAPON_SKILLS, 0, 2),
    defense: fc.constantFrom(0, 0, 2),
    attack: fc.constantFrom(100, 110),
    affinity: fc.constant(0),
  },
  1,
  3,
)

const armor = fc
  .tuple(
    ...ARMOR_PARTS.map((part) =>
      generateRecords(
        part,
        {
          part: fc.constant(part),
          rank,
          sockets: fc.array(socketSize, { maxLength: 1 }),
          transcendedSockets: sockets,
          skills: generateSkillLevels(ARMOR_SKILLS, 0, 2),
          bonusIds: fc.subarray(BONUS_IDS),
          defense: fc.record({ max: fc.nat(3), transcended: fc.nat(5) }),
        },
        2,
        3,
      ),
    ),
  )
  .map((parts) => parts.flat())

const decorations = fc
  .tuple(
    generateRecords(
      'weapon-decoration',
      {
        socketType: fc.constant('weapon'),
        size: socketSize,
        skills: generateSkillLevels(WEAPON_SKILLS, 1, 2),
      },
      2,
      5,
    ),
    fc.array(socketSize, { minLength: 3, maxLength: ARMOR_SKILLS.length }),
  )
  .map(([weaponDecorations, sizes]) => [
    ...weaponDecorations,
    ...sizes.map((size, index) => ({
      id: `armor-decoration-${index}`,
      socketType: 'armor',
      size,
      skills: [{ skillId: ARMOR_SKILLS[index].id, level: 1 }],
    })),
  ])

function generateQuery(catalog) {
  const pickId = (records) => fc.constantFrom(...records.map(({ id }) => id))
  const pickArmorIds = generateRarely(fc.uniqueArray(pickId(catalog.armor), { maxLength: 2 }), [])
  const skillTarget = fc
    .constantFrom(...WEAPON_SKILLS, ...ARMOR_SKILLS)
    .chain(({ id, maxLevel }) =>
      fc.record({ skillId: fc.constant(id), level: fc.integer({ min: 1, max: maxLevel }) }),
    )
  const bonusTarget = fc.constantFrom(
    ...BONUSES.flatMap(({ id, tiers }) =>
      tiers.map(({ pieceCount }) => ({ skillId: id, pieceCount })),
    ),
  )
  const selector = ({ skillId }) => skillId
  return fc.record({
    skills: fc.uniqueArray(skillTarget, { selector, minLength: 1, maxLength: 5 }),
    bonuses: fc.uniqueArray(bonusTarget, { selector, maxLength: 2 }),
    minFreeSlots: fc.constantFrom(0, 0, 1, 2, 4, 7),
    weaponType: fc.constant('bow'),
    pinnedWeapon: generateRarely(
      fc.record({ weaponId: pickId(catalog.weapons), bonusIds: fc.subarray(BONUS_IDS) }),
      null,
    ),
    talismans: generateRecords(
      'talisman',
      {
        skills: generateSkillLevels([...WEAPON_SKILLS, ...ARMOR_SKILLS], 1, 3),
        armorSockets: fc.array(socketSize, { maxLength: 2 }),
        weaponSockets: fc.array(socketSize, { maxLength: 1 }),
      },
      0,
      3,
    ),
    decorationLimits: fc.dictionary(pickId(catalog.decorations), fc.nat(2)),
    pinnedArmorIds: pickArmorIds,
    excludedArmorIds: pickArmorIds,
    isLowRankOnly: generateRarely(fc.constant(true), false),
    isTranscended: fc.boolean(),
  })
}

/** A catalog small enough to enumerate, with a query that may use every field. */
export const smallProblem = fc
  .record({
    skills: fc.constant([...WEAPON_SKILLS, ...ARMOR_SKILLS, ...BONUSES]),
    weapons,
    armor,
    decorations,
  })
  .chain((catalog) => fc.record({ catalog: fc.constant(catalog), query: generateQuery(catalog) }))
