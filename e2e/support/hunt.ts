import { createTicketInput } from '../../test/server/parties'
import { getButton, openTab } from './browser'

export function getDialog(page, name) {
  return page.getByRole('dialog', { name })
}

export async function openPartyRoom(page) {
  await openTab(page, 'Hunt')
  await getButton(page, 'Open party room').click()
}

export async function pickQuest(page, query, questName) {
  const sheet = getDialog(page, 'Choose a quest')
  await sheet.getByRole('textbox').fill(query)
  await sheet.getByRole('button', { name: questName }).click()
}

/** Queues a new hunter through the API. */
export async function queueHunter(backend, criteria = {}, fields = {}) {
  const hunter = await backend.createHunter({ hunterRank: criteria.hunterRank ?? 50, ...fields })
  await hunter.connect()
  await hunter.call('startSearch', createTicketInput(criteria))
  return hunter
}
