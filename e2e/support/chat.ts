import { getButton, openTab } from './browser'

export function getRoomLink(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}(,|$)`) })
}

export async function openRoom(page, title) {
  await openTab(page, 'Chat')
  await getRoomLink(page, title).click()
}

export function getComposer(page) {
  return page.getByRole('textbox', { name: 'Message' })
}

export async function sendMessage(page, text) {
  await getComposer(page).fill(text)
  await getButton(page, 'Send').click()
}

/** Holds the press until the menu opens, however late a busy page runs its timers. */
export async function openMessageActions(page, text) {
  await getButton(page, text).hover()
  await page.mouse.down()
  await page.getByRole('dialog').waitFor()
  await page.mouse.up()
}
