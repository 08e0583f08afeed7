import { getButton } from './browser'

const ROOM_LIST_URL = /\/rooms(\?|$)/

/** Caches a malformed room list, which throws while the tab bar renders. Needs a signed-in page. */
export async function crashApp(page) {
  await page.route(ROOM_LIST_URL, (route) => route.fulfill({ json: { rooms: [null] } }))
  await page.reload()
  await getButton(page, 'Restart').waitFor()
  await page.unroute(ROOM_LIST_URL)
}
