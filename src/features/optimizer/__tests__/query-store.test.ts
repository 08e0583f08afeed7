import { EMPTY_LOADOUT, equipCatalogItem } from '../../../../core/builds'
import { findSkillByName, getSkill, listArmorSets, listSkills } from '../../../../core/catalog'
import { createMemoryKeyValueStore } from '../../../../test/app/memory-key-value-store'
import { registerServices } from '../../../services'
import { useToastStore } from '../../feedback/toasts'
import { addTarget, loadQuery, seedTargets, updateQuery, useQueryStore } from '../query-store'

const agitator = findSkillByName('Agitator')
const goreBonus = findSkillByName("Gore Magala's Tyranny")
let keyValueStore

function addEightSkills() {
  listSkills()
    .filter(({ kind }) => kind === 'weapon')
    .slice(0, 8)
    .forEach(addTarget)
}

beforeEach(async () => {
  keyValueStore = createMemoryKeyValueStore()
  registerServices({ keyValueStore })
  useToastStore.setState({ toasts: [] })
  await loadQuery()
})

test('the query is restored after a restart', async () => {
  addTarget(agitator)
  addTarget(goreBonus)
  updateQuery({ weaponType: 'bow', minFreeSlots: 2 })
  useQueryStore.setState(useQueryStore.getInitialState())
  await loadQuery()
  expect(useQueryStore.getState()).toEqual({
    skills: [{ skillId: agitator.id, level: 5 }],
    bonuses: [{ skillId: goreBonus.id, pieceCount: 2 }],
    weaponType: 'bow',
    minFreeSlots: 2,
  })
})

test('a stored skill that the catalog lacks is dropped', async () => {
  const known = { skillId: agitator.id, level: 2 }
  updateQuery({ skills: [{ skillId: 'skill-9999', level: 1 }, known] })
  await loadQuery()
  expect(useQueryStore.getState().skills).toEqual([known])
})

test('a failed write keeps the query and says so', async () => {
  keyValueStore.setItem = () => Promise.reject(new Error('Disk full'))
  addTarget(agitator)
  await new Promise(setImmediate)
  expect(useQueryStore.getState().skills).toHaveLength(1)
  expect(useToastStore.getState().toasts).toMatchObject([{ tone: 'error' }])
})

test('a bonus can join eight skills', () => {
  addEightSkills()
  addTarget(goreBonus)
  expect(useQueryStore.getState().skills).toHaveLength(8)
  expect(useQueryStore.getState().bonuses).toHaveLength(1)
})

test('a ninth skill starts a new query that can be undone', () => {
  addEightSkills()
  const previous = useQueryStore.getState()
  addTarget(agitator)
  expect(useQueryStore.getState().skills).toEqual([{ skillId: agitator.id, level: 5 }])
  useToastStore.getState().toasts[0].action.onPress()
  expect(useQueryStore.getState()).toEqual(previous)
})

test('a build seeds its highest skills and the tiers of its active bonuses', () => {
  const loadout = equipCatalogItem(
    EMPTY_LOADOUT,
    listArmorSets().find(({ name }) => name === 'Gore α').id,
  )
  addTarget(agitator)
  seedTargets(loadout)
  const { skills, bonuses } = useQueryStore.getState()
  const skillNames = skills.map(({ skillId }) => getSkill(skillId).name)
  expect(skillNames).toContain('Antivirus')
  expect(skillNames).not.toContain('Agitator')
  expect(bonuses).toContainEqual({ skillId: goreBonus.id, pieceCount: 4 })
})
