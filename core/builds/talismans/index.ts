export * from './comparison'
export * from './list'
