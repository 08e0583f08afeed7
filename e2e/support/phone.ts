function setConditions(page, conditions) {
  return page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('phone-conditions', { detail })),
    conditions,
  )
}

/** Airplane mode: the browser loses its network, and the device reports that to the app. */
export async function setOffline(page, isOffline) {
  await page.context().setOffline(isOffline)
  await setConditions(page, { isOffline })
}

export function setBackground(page, isBackground) {
  return setConditions(page, { isBackground })
}

/** The storage of a phone that is past Welcome: signed in as `hunter`, or a guest without one. */
export function createStorageState(appUrl, hunter) {
  const { token, ...account } = hunter ?? {}
  const session = { version: 1, value: { account: hunter ? account : null } }
  const localStorage = [{ name: 'phone-1/session', value: JSON.stringify(session) }]
  if (token) localStorage.push({ name: 'phone-1-secure/session-token', value: token })
  return { cookies: [], origins: [{ origin: new URL(appUrl).origin, localStorage }] }
}
