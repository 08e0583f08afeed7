export interface HuntStores {}
