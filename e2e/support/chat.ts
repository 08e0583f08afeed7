import { getButton, openTab } from './browser'

const LONG_PRESS_MS = 600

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

export function openMessageActions(page, text) {
  return getButton(page, text).click({ delay: LONG_PRESS_MS })
}
