export const chatErrors = {} as const

export const chatRoutes = {}

export const chatClientEvents = {}

export interface ChatServerEvents {}
