export interface ChatStores {}
