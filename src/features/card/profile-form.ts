import { number, type InferType } from 'yup'

import type { RouteInput } from '../../../core/contract'
import { profileSchema } from '../../../core/contract/card'
import { hunterRankSchema, MAX_HUNTER_RANK, platformSchema } from '../../../core/contract/hunter'

const RANK_MESSAGE = `Enter a rank from 1 to ${MAX_HUNTER_RANK}.`

/** Accepts full-width digits and a pasted "HR" prefix. Blank text is null. */
function parseRankText(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim()
  return normalizedText === '' ? null : Number(/^(?:HR\s*)?(\d+)$/i.exec(normalizedText)?.[1])
}

const rankFieldSchema = number()
  .transform((value: unknown, input: unknown) =>
    typeof input === 'string' ? parseRankText(input) : value,
  )
  .typeError(RANK_MESSAGE)
  .test({
    message: RANK_MESSAGE,
    skipAbsent: true,
    test: (rank) => hunterRankSchema.isValidSync(rank),
  })
  .nullable()
  .defined()
  .when('$isRankRequired', { is: true, then: (schema) => schema.required(RANK_MESSAGE) })

const platformFieldSchema = platformSchema
  .nullable()
  .when('$isPlatformRequired', { is: true, then: () => platformSchema })

export const profileFormSchema = profileSchema
  .omit(['favoriteBuildId'])
  .shape({ hunterRank: rankFieldSchema, platform: platformFieldSchema })

export type ProfileFormValues = InferType<typeof profileFormSchema>

/** Rank and platform may stay unknown, but the route cannot clear them. */
export function toProfileChanges(values: ProfileFormValues): RouteInput<'updateProfile'> {
  return {
    ...values,
    hunterRank: values.hunterRank ?? undefined,
    platform: values.platform ?? undefined,
  }
}
