import type { InferType } from 'yup'

import type { RouteInput } from '../../../core/contract'
import { profileSchema } from '../../../core/contract/card'
import { platformSchema } from '../../../core/contract/hunter'
import { rankFieldSchema } from '../../../core/contract/rank-field'

export const profileFormSchema = profileSchema.omit(['favoriteBuildId']).shape({
  hunterRank: rankFieldSchema
    .nullable()
    .when('$isRankRequired', { is: true, then: () => rankFieldSchema }),
  platform: platformSchema
    .nullable()
    .when('$isPlatformRequired', { is: true, then: () => platformSchema }),
})

export type ProfileFormValues = InferType<typeof profileFormSchema>

/** Rank and platform may stay unknown, but the route cannot clear them. */
export function toProfileChanges(values: ProfileFormValues): RouteInput<'updateProfile'> {
  return {
    ...values,
    hunterRank: values.hunterRank ?? undefined,
    platform: values.platform ?? undefined,
  }
}
