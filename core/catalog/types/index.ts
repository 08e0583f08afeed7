export type * from '../enums'
export type * from './equipment'
export type * from './monsters'
export type * from './rules'
