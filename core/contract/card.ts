export const cardErrors = {} as const

export const cardRoutes = {}

export interface CardServerEvents {}
