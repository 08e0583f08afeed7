import { expect, getButton } from './browser'

/** From an empty builds list. */
export async function openOptimizer(page) {
  await page.goto('/')
  await getButton(page, 'Create').click()
  await getButton(page, 'Optimize').click()
}

/** Adds each skill at its cap, and each bonus at its first tier. */
export async function addTargets(page, ...names) {
  for (const name of names) {
    await page.getByRole('button', { name: /^Add (skill or )?set bonus$/ }).click()
    const picker = page.getByRole('dialog')
    await picker.getByRole('textbox').fill(name)
    await getButton(picker, name).click()
    await expect(getButton(page, `Increase ${name}`)).toBeVisible()
  }
}

export function getSetCard(page, rank) {
  return page.getByRole('button', { name: new RegExp(`^Apply set ${rank}:`) })
}

export async function openSetDetails(page, rank) {
  await page.getByRole('button', { name: new RegExp(`^Details of set ${rank}:`) }).click()
  return page.getByRole('dialog', { name: `Set #${rank}`, exact: true })
}

/** Adds `tickMs` to each reading of the clock and `pauseMs` to each pause between slices. */
export function slowDownSearch(page, { pauseMs, tickMs }) {
  return page.evaluateHandle(
    (clock) => {
      const getRealNow = performance.now.bind(performance)
      // React keeps the original object: on this clock it would yield before doing any work.
      window.performance = {
        now: () => getRealNow() + (clock.offsetMs += clock.tickMs),
        // A development build of React reads these from the global.
        measure: performance.measure.bind(performance),
        clearMeasures: performance.clearMeasures.bind(performance),
      }
      window.requestIdleCallback = (callback) => window.setTimeout(callback, clock.pauseMs)
      return clock
    },
    { offsetMs: 0, pauseMs, tickMs },
  )
}
