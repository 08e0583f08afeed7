export const huntErrors = {} as const

export const huntRoutes = {}

export const huntClientEvents = {}

export interface HuntServerEvents {}
