export const socialErrors = {} as const

export const socialRoutes = {}

export interface SocialServerEvents {}
