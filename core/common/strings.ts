const COMBINING_MARKS = /[\u0300-\u036f]/g

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

/** Removes Latin accents, and converts full-width characters to ASCII. */
export function removeAccents(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_MARKS, '')
}
