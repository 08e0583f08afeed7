export interface BuildsStores {}
