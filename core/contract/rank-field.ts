import { number } from 'yup'

import { hunterRankSchema, MAX_HUNTER_RANK } from './hunter'

const RANK_MESSAGE = `Enter a rank from 1 to ${MAX_HUNTER_RANK}.`

function parseRankText(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim()
  return normalizedText === '' ? null : Number(/^(?:HR\s*)?(\d+)$/i.exec(normalizedText)?.[1])
}

/** A typed hunter rank. It accepts full-width digits and an "HR" prefix; blank text is null. */
export const rankFieldSchema = number()
  .transform((value: unknown, input: unknown) =>
    typeof input === 'string' ? parseRankText(input) : value,
  )
  .typeError(RANK_MESSAGE)
  .required(RANK_MESSAGE)
  .test({
    message: RANK_MESSAGE,
    skipAbsent: true,
    test: (rank) => hunterRankSchema.isValidSync(rank),
  })
