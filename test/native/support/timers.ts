/** Clears the app's timers after the last test: the app never ends, so they would keep Jest alive. */
export function setUpTimerCleanup() {
  const timers = []
  for (const name of ['setTimeout', 'setInterval']) {
    const startTimer = globalThis[name]
    // Not a spy, which Testing Library would take for Jest's fake timers.
    globalThis[name] = (...timerArguments) => {
      const timer = startTimer(...timerArguments).unref()
      timers.push(timer)
      return timer
    }
  }
  afterAll(() => timers.forEach((timer) => clearTimeout(timer)))
}
