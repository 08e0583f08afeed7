import { getButton } from './browser'

/** From the email screen, requests a code for `email` and enters it. */
export async function verifyEmail(page, mailbox, email) {
  await page.getByLabel('Email address').fill(email)
  await getButton(page, 'Email me a code').click()
  await page.getByRole('textbox', { name: 'Code' }).fill(await mailbox.takeCode(email))
}
