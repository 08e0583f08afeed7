export const moderationErrors = {} as const

export const moderationRoutes = {}

export interface ModerationServerEvents {}
