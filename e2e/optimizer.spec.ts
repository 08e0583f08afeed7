import { expect, getButton, getVisibleText, test } from './support/browser'
import { getHeading, openCompendium, openEntry } from './support/compendium'
import {
  addTargets,
  getSetCard,
  openOptimizer,
  openSetDetails,
  slowDownSearch,
} from './support/optimizer'

function getEditorSkills(page) {
  return page.getByTestId('skill-totals').filter({ visible: true })
}

test('a guest optimizes, applies and saves a set, and has it after a restart', async ({ page }) => {
  await openOptimizer(page)
  await addTargets(page, 'Agitator', 'Weakness Exploit')
  await getButton(page, 'Decrease Weakness Exploit').click()
  await expect(getHeading(page, 'Best 20 sets')).toBeVisible()

  await getSetCard(page, 1).click()
  await getButton(page, 'Save').click()
  await page.getByRole('textbox', { name: 'Build name' }).fill('Raging blade')
  await getButton(page.getByRole('dialog'), 'Save').click()
  await expect(getHeading(page, 'Builds')).toBeVisible()

  await page.reload()
  await getVisibleText(page, 'Raging blade').click()
  await expect(getEditorSkills(page)).toContainText('Agitator5/5')
  await expect(getEditorSkills(page)).toContainText(/Weakness Exploit[45]\/5/)
})

test('acceptance 04: every result meets both targets, and a target over its cap has no solution', async ({
  page,
}) => {
  await openOptimizer(page)
  await addTargets(page, 'Agitator', 'Critical Boost')
  await expect(getHeading(page, 'Best 20 sets')).toBeVisible()
  for (let rank = 1; rank <= 20; rank++) {
    const skills = (await openSetDetails(page, rank)).getByTestId('skill-totals')
    await expect(skills).toContainText(/Agitator(\d over the cap)?5\/5/)
    await expect(skills).toContainText(/Critical Boost(\d over the cap)?5\/5/)
    await getButton(page.getByRole('dialog'), 'Close').dispatchEvent('click')
  }

  await getButton(page, 'Increase Agitator').click()
  await expect(getVisibleText(page, 'Over the cap of 5')).toBeVisible()
  await expect(getHeading(page, 'Relax a target level')).toBeVisible()
  await expect(getSetCard(page, 1)).toBeHidden()

  await getButton(page, 'Agitator 6 to 5').click()
  await expect(getHeading(page, 'Best 20 sets')).toBeVisible()
})

test('a skill that still fits becomes a target that survives a restart', async ({ page }) => {
  await openOptimizer(page)
  await getButton(page, 'Add Agitator').click()
  await getButton(page, 'Add Burst 5').click()
  await expect(getVisibleText(page, 'Every set meets both targets')).toBeVisible()

  await openOptimizer(page)
  await expect(page.getByTestId('target')).toHaveText(['Agitator5', 'Burst5'])
})

test('excluding or pinning a piece of a result changes the results', async ({ page }) => {
  async function pressHeadRule(rule) {
    const button = (await openSetDetails(page, 1))
      .getByRole('button', { name: new RegExp(`^${rule} `) })
      .first()
    const pieceName = (await button.getAttribute('aria-label')).slice(rule.length + 1)
    await button.click()
    return pieceName
  }

  await openOptimizer(page)
  await getButton(page, 'Add Agitator').click()
  const excludedName = await pressHeadRule('Exclude')
  await expect(getSetCard(page, 1)).not.toHaveAccessibleName(new RegExp(excludedName))

  const pinnedName = await pressHeadRule('Pin')
  await addTargets(page, "Rathalos's Flare", 'Evade Window')
  await expect(getVisibleText(page, 'Every set meets all 3 targets')).toBeVisible()
  await expect(getSetCard(page, 1)).toHaveAccessibleName(new RegExp(pinnedName))
})

test('a build seeds the targets and keeps its weapon, and a ninth skill narrows the sets', async ({
  page,
}) => {
  await openOptimizer(page)
  await getButton(page, 'Add Critical Boost').click()
  await getSetCard(page, 1).click()
  await getButton(page, 'Optimize for these skills').click()
  await expect(getVisibleText(page, '8 of 8')).toBeVisible()

  await page.getByRole('button', { name: /^Weapon: / }).click()
  await expect(page.getByRole('radio', { name: /^Keep / })).toBeChecked()
  await page.getByRole('radio', { name: 'Any great sword' }).click()

  const targetCount = await page.getByTestId('target').count()
  await page.getByRole('button', { name: /^Add Foray \d/ }).click()
  await expect(getVisibleText(page, /^Showing sets that also have Foray/)).toBeVisible()
  await expect(getVisibleText(page, `Every set meets all ${targetCount + 1} targets`)).toBeVisible()
  await expect(getVisibleText(page, '8 of 8')).toBeVisible()
  await getSetCard(page, 1).click()
  await expect(getEditorSkills(page)).toContainText('Foray')
})

test('a compendium skill starts a search whose result opens as a new build', async ({ page }) => {
  await openCompendium(page)
  await openEntry(page, 'Earplugs')
  await getButton(page, 'Find sets with this').click()
  await getSetCard(page, 1).click()
  await expect(getEditorSkills(page)).toContainText('Earplugs3/3')
})

test('a long search can be canceled, and a timeout is not shown as no solution', async ({
  page,
}) => {
  await openOptimizer(page)
  const addButton = getButton(page, 'Add Agitator')
  await addButton.waitFor()
  const clock = await slowDownSearch(page, { pauseMs: 300, tickMs: 5 })
  await addButton.click()
  await expect(page.getByRole('progressbar', { name: 'Search progress' })).toBeVisible()
  await getButton(page, 'Cancel').click()
  await expect(getVisibleText(page, /^Search canceled/)).toBeVisible()

  await getButton(page, 'Retry').click()
  await clock.evaluate((state) => (state.offsetMs += 10_000))
  await expect(getVisibleText(page, /^The search stopped after 10 seconds/)).toBeVisible()
  await expect(getHeading(page, 'Relax a target level')).toBeHidden()

  await clock.evaluate((state) => Object.assign(state, { pauseMs: 0, tickMs: 0 }))
  await getButton(page, 'Retry').click()
  await expect(getHeading(page, 'Best 20 sets')).toBeVisible()
})
