export interface BuildsTables {}
