export interface CardStores {}
