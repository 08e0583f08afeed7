import type { Account } from '../../../core/contract/hunter'

export interface SessionRow {
  id: string
  tokenHash: string
  userId: string
  pushToken: string | null
  expiresAt: number
}

export interface BlockRow {
  blockerId: string
  blockedId: string
  createdAt: number
}

export interface RequestReceiptRow {
  userId: string
  requestId: string
  resultJson: string | null
  expiresAt: number
}

export interface AccountsTables {
  hunters: Account
  sessions: SessionRow
  blocks: BlockRow
  requestReceipts: RequestReceiptRow
}
