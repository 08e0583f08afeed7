/** Returns one bit per distinct letter of `text`; comparing two masks is a cheap bound on edit distance. */
export function getLetterMask(text: string): number {
  let mask = 0
  for (let index = 0; index < text.length; index += 1) mask |= 1 << (text.charCodeAt(index) % 32)
  return mask
}

export function countBits(mask: number): number {
  let count = 0
  for (let rest = mask; rest !== 0; rest &= rest - 1) count += 1
  return count
}
