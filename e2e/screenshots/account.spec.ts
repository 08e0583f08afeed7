import { expect, test } from '../support/backend'
import { getButton, openTab } from '../support/browser'
import { captureScreen } from '../support/capture-screen'
import { setOffline } from '../support/phone'

const LONG_EMAIL = 'a.hunter.with.a.remarkably.long.address.indeed@mail.example.test'

test('sign-up', async ({ openPhone, mailbox }) => {
  const page = await openPhone()
  await expect(getButton(page, 'Continue as guest')).toBeVisible()
  await captureScreen(page, 'account-welcome')

  await getButton(page, 'Sign up').click()
  await captureScreen(page, 'account-email')
  await page.getByLabel('Email address').fill(LONG_EMAIL)
  await getButton(page, 'Email me a code').click()

  const code = await mailbox.takeCode(LONG_EMAIL)
  const codeField = page.getByRole('textbox', { name: 'Code' })
  await codeField.fill(code.slice(0, 5))
  await captureScreen(page, 'account-code')
  await codeField.fill(`${(Number(code[0]) + 1) % 10}${code.slice(1)}`)
  await expect(page.getByRole('alert')).toBeVisible()
  await captureScreen(page, 'account-code-error')
  await codeField.fill(code)

  await getButton(page, 'Start hunting').click()
  await captureScreen(page, 'account-new-errors')
  await page.getByLabel('Display name').fill('W'.repeat(20))
  await page.getByRole('radio', { name: 'South America' }).click()
  await page.getByRole('checkbox').click()
  await captureScreen(page, 'account-new')
})

test('sign-in while offline', async ({ openPhone }) => {
  const page = await openPhone()
  await getButton(page, 'Sign in').click()
  await page.getByLabel('Email address').fill(LONG_EMAIL)
  await setOffline(page, true)
  await getButton(page, 'Email me a code').click()
  await expect(page.getByRole('alert')).toBeVisible()
  await captureScreen(page, 'account-email-offline')
})

test('social tabs for a guest', async ({ page }) => {
  await page.goto('/')
  for (const tab of ['Card', 'Chat', 'Hunt']) {
    await openTab(page, tab)
    await expect(getButton(page, 'Sign up')).toBeVisible()
    await captureScreen(page, `account-guest-${tab.toLowerCase()}`)
  }
})
