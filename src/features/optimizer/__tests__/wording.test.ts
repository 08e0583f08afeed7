import { findSkillByName } from '../../../../core/catalog'
import { formatRelaxation, formatResultsTitle } from '../wording'

function createTargetRelaxation(name, from, to) {
  return { kind: 'target', skillId: findSkillByName(name).id, from, to }
}

test.each([
  ['Agitator 5 → 4', createTargetRelaxation('Agitator', 5, 4)],
  ['Remove Agitator', createTargetRelaxation('Agitator', 2, 0)],
  ["Arkveld's Hunger 4 → 2 pieces", createTargetRelaxation("Arkveld's Hunger", 2, 1)],
  ['Free slots 3 → 1', { kind: 'free-slots', from: 3, to: 1 }],
  ['Allow any long sword', { kind: 'unpin-weapon' }],
])('words a relaxation as "%s"', (expected, relaxation) => {
  expect(formatRelaxation(relaxation, 'long-sword')).toBe(expected)
})

test.each([
  ['complete', 20, 'Best 20 sets'],
  ['complete', 7, 'All 7 sets'],
  ['complete', 1, 'The only set'],
  ['complete', 0, 'No set fits'],
  ['timeout', 20, 'Best so far'],
])('titles a %s search with %i sets "%s"', (status, setCount, expected) => {
  expect(formatResultsTitle(status, setCount)).toBe(expected)
})
