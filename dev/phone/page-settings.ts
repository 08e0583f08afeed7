/**
 * Reads a query parameter of the page that opened this tab. Navigation rewrites the URL, so the
 * value is kept in session storage for reloads.
 */
export function readPageSetting(name: string): string | null {
  const value = new URLSearchParams(window.location.search).get(name)
  if (value !== null) sessionStorage.setItem(name, value)
  return sessionStorage.getItem(name)
}
