export interface SocialStores {}
