export * from './guards'
export * from './loadout'
export * from './schema'
export * from './types'
