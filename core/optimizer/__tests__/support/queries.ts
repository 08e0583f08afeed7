import { parseCaseQuery } from '../../../../bench/optimizer/case-format'

/** A query on the bundled catalog; `fields` name skills and gear in English. */
export function createQuery(fields) {
  return parseCaseQuery({ weaponType: 'great-sword', minFreeSlots: 0, talismans: [], ...fields })
}

export function runToCompletion(task) {
  while (!task.steps.next().done);
  return task.getResult()
}
