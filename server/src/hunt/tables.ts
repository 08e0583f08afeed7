export interface HuntTables {}
