import { serveWebApp } from '../../test/browser/web-app'

/** Serves the app for the run, unless `APP_URL` names one that is already served. */
export default async function startWebApp() {
  if (process.env.APP_URL) return
  const webApp = await serveWebApp()
  process.env.APP_URL = webApp.url
  return webApp.close
}
