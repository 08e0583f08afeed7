/**
 * Sockets are counted cumulatively: how many take a decoration of size 1, of size 2 and of size 3.
 * Decorations are counted the same way, and they fit exactly when no count exceeds the sockets'.
 */
export interface SocketCounts {
  atLeast1: number
  atLeast2: number
  atLeast3: number
  /** The counts in unary, three bits each, so that "has at least these sockets" is a subset test. */
  mask: number
}

export const SOCKET_MASK_BITS = 9

/** A score is one number that orders by free socket size, then defense, then weapon strength. */
export const DEFENSE_WEIGHT = 1 << 10
export const FREE_SIZE_WEIGHT = 1 << 22

export function countSockets(sizes: readonly number[]): SocketCounts {
  const atLeast1 = sizes.length
  let atLeast2 = 0
  let atLeast3 = 0
  for (let index = 0; index < atLeast1; index++) {
    if (sizes[index] !== 1) atLeast2++
    if (sizes[index] === 3) atLeast3++
  }
  const mask = ((1 << atLeast1) - 1) | (((1 << atLeast2) - 1) << 3) | (((1 << atLeast3) - 1) << 6)
  return { atLeast1, atLeast2, atLeast3, mask }
}

/**
 * The summed size of the sockets left empty when each decoration takes the smallest one that fits.
 * `slackN` is sockets minus decorations of size N or more. Smaller decorations overflow into larger
 * sockets, so the number of empty sockets of size N or more is the least slack up to N.
 */
export function getFreeSize(slack1: number, slack2: number, slack3: number): number {
  const free2 = slack2 < slack1 ? slack2 : slack1
  return slack1 + free2 + (slack3 < free2 ? slack3 : free2)
}
