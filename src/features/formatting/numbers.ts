/** Creating the first `Intl.NumberFormat` loads locale data, which takes several frames. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',')
}

/** Rounds to at most `fractionDigits`, and uses a true minus sign. */
export function formatNumber(value: number, fractionDigits = 0): string {
  return String(Number(value.toFixed(fractionDigits))).replace('-', '−')
}

export function formatSigned(value: number, fractionDigits = 0): string {
  const text = formatNumber(value, fractionDigits)
  return value > 0 && text !== '0' ? `+${text}` : text
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`
}
