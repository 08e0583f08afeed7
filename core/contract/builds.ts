export const buildsErrors = {} as const

export const buildsRoutes = {}

export interface BuildsServerEvents {}
