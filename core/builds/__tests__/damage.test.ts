import { createLoadout, getItem, getSkillId } from '../../../test/builds/loadouts'
import { SHARPNESS_COLORS } from '../../catalog'
import {
  computeDamage,
  computeDamageBreakdown,
  computeHit,
  evaluateDamage,
  isSwitchEnabled,
  setSwitch,
} from '..'

function createInput({
  attack = 200,
  affinity = 0,
  element = 0,
  kind = 'fire',
  sharpness = null,
  type = 'great-sword',
  skills = {},
  switches = {},
}) {
  const bar = SHARPNESS_COLORS.map((color) => (color === sharpness ? 50 : 0))
  const base = { ...getItem('Hope Blade V'), type, sharpness: sharpness && { base: bar, max: bar } }
  return {
    weapon: {
      base,
      attack,
      affinity,
      element: element ? { kind, value: element } : null,
      sharpnessBonus: 0,
    },
    skillPoints: new Map(
      Object.entries(skills).map(([name, points]) => [getSkillId(name), points]),
    ),
    switches,
  }
}

const evaluateInput = (fields) => evaluateDamage(createInput(fields))

// Expected values from the tests of chanleyou/mhwilds-calculator (MIT).
describe('reference values', () => {
  const switches = { powercharm: true, 'offensive-guard': true, coalescence: true }
  const rawWeapon = {
    attack: 230,
    sharpness: 'blue',
    skills: { 'Attack Boost': 4, 'Offensive Guard': 3 },
    switches,
  }
  const fireWeapon = {
    attack: 210,
    element: 18,
    sharpness: 'white',
    skills: { 'Attack Boost': 5, 'Fire Attack': 1 },
    switches,
  }
  const computeHitDamage = (fields, motionValue) =>
    computeHit(evaluateInput(fields), { motionValue, rawHitzone: 80, elementHitzone: 30 })

  test.each([
    [283.8, rawWeapon],
    [233.4, fireWeapon],
  ])('attack is %d', (expected, fields) => {
    expect(evaluateInput(fields).attack).toBeCloseTo(expected, 1)
  })

  test.each([
    [22, fireWeapon],
    [29.8, { element: 18, skills: { 'Fire Attack': 3, Coalescence: 1 }, switches }],
  ])('element is %d', (expected, fields) => {
    expect(evaluateInput(fields).element.value).toBeCloseTo(expected, 1)
  })

  test.each([
    [27, 73.6, rawWeapon],
    [21, 59.4, fireWeapon],
    [45, 118.5, fireWeapon],
  ])('motion value %d hits for %d', (motionValue, expected, fields) => {
    expect(computeHitDamage(fields, motionValue).normal).toBe(expected)
  })

  test('a critical hit multiplies only the raw part', () => {
    expect(computeHitDamage(fireWeapon, 21).critical).toBe(72.3)
  })
})

describe('effective raw', () => {
  test.each([
    [264, 200, 0, { attack: 200, sharpness: 'white' }],
    [
      421.97,
      257.8,
      60,
      {
        attack: 220,
        affinity: 15,
        sharpness: 'white',
        skills: { 'Attack Boost': 5, 'Critical Boost': 5, 'Weakness Exploit': 5, Agitator: 5 },
      },
    ],
    [
      265.65,
      230,
      -15,
      { attack: 230, affinity: -15, sharpness: 'blue', skills: { 'Critical Boost': 5 } },
    ],
    [
      318.38,
      180,
      100,
      {
        attack: 180,
        affinity: 30,
        sharpness: 'white',
        skills: {
          'Critical Eye': 5,
          'Maximum Might': 3,
          'Weakness Exploit': 5,
          'Critical Boost': 3,
        },
      },
    ],
    [217.88, 210, 15, { attack: 210, affinity: 15 }],
  ])('is %d at attack %d and affinity %d', (effectiveRaw, attack, affinity, fields) => {
    const damage = evaluateInput(fields)
    const figures = [damage.effectiveRaw, damage.attack, damage.affinity]
    expect(figures.map((figure) => Number(figure.toFixed(2)))).toEqual([
      effectiveRaw,
      attack,
      affinity,
    ])
  })

  test('is absent without a weapon', () => {
    expect(computeDamage(createLoadout('Gore Helm β'))).toBeNull()
  })

  test('ignores levels past the cap', () => {
    expect(evaluateInput({ skills: { Agitator: 7 } }).attack).toBe(220)
  })

  test('uses the Burst values of the weapon type', () => {
    const attacks = ['great-sword', 'bow'].map(
      (type) => evaluateInput({ type, skills: { Burst: 1 } }).attack,
    )
    expect(attacks).toEqual([210, 206])
  })

  test('Handicraft adds 10 sharpness points a level', () => {
    expect(
      computeDamage(createLoadout('Hope Blade V', 'Handicraft Jwl III [3]')).sharpness,
    ).toEqual([50, 60, 80, 70, 60, 60, 0])
  })
})

describe('element', () => {
  test('ignores the attack skill of another element', () => {
    expect(evaluateInput({ element: 20, skills: { 'Ice Attack': 3 } }).element.value).toBe(20)
  })

  test('is capped at the larger of 2.3 times the base and the base plus 40', () => {
    const skills = { 'Dragon Attack': 3, Burst: 5, 'Convert Element': 3 }
    expect(
      evaluateInput({ element: 10, kind: 'dragon', skills, switches: { 'convert-element': true } })
        .element.value,
    ).toBe(50)
  })

  test('a status takes status bonuses but no element bonuses', () => {
    expect(
      evaluateInput({ element: 20, kind: 'poison', skills: { 'Poison Attack': 3, Burst: 5 } })
        .element.value,
    ).toBe(29)
  })
})

describe('switches', () => {
  test('a disabled condition adds nothing', () => {
    expect(evaluateInput({ skills: { Agitator: 5 }, switches: { agitator: false } })).toMatchObject(
      {
        attack: 200,
        affinity: 0,
      },
    )
  })

  test.each([
    [50, true],
    [0, false],
  ])(
    'the wound bonus gives affinity %d when the weak point switch is %s',
    (expected, isWeakPoint) => {
      const switches = { 'weakness-exploit': isWeakPoint, 'weakness-exploit-wound': true }
      expect(evaluateInput({ skills: { 'Weakness Exploit': 5 }, switches }).affinity).toBe(expected)
    },
  )

  test('recovering from frenzy adds 15 affinity on top of Antivirus', () => {
    expect(evaluateInput({ skills: { "Gore Magala's Tyranny": 4, Antivirus: 3 } })).toMatchObject({
      attack: 215,
      affinity: 25,
    })
  })

  test.each([
    ['Antivirus', 3],
    ["Ebony Odogaron's Power", 4],
    ["Seregios's Tenacity", 4],
  ])('%s adds nothing without the skill that it extends', (name, points) => {
    expect(
      evaluateInput({ skills: { [name]: points }, switches: { 'seregioss-tenacity': true } })
        .effectiveRaw,
    ).toBe(200)
  })

  test('skills with the same condition switch together', () => {
    expect(isSwitchEnabled(setSwitch({}, 'agitator', false), 'gogmapocalypse')).toBe(false)
  })

  test('red health disables full health', () => {
    expect(isSwitchEnabled(setSwitch({}, 'resentment', true), 'peak-performance')).toBe(false)
  })
})

describe('breakdown', () => {
  test('credits each skill with what removing it would lose', () => {
    const { contributions } = computeDamageBreakdown(
      createInput({ skills: { 'Attack Boost': 3, 'Critical Eye': 5, Earplugs: 3 } }),
    )
    expect(
      contributions.map(({ skill, effectiveRawGain }) => [skill.name, effectiveRawGain.toFixed(2)]),
    ).toEqual([
      ['Critical Eye', '10.35'],
      ['Attack Boost', '7.35'],
    ])
  })

  test('names the active skills that the model does not cover', () => {
    const { unmodeledSkills } = computeDamageBreakdown(
      createInput({ skills: { Flayer: 1, 'Omega Resonance': 1 } }),
    )
    expect(unmodeledSkills.map(({ name }) => name)).toEqual(['Flayer'])
  })
})
