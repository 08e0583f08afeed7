export interface ModerationStores {}
