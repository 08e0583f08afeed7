import type { Account } from '../../../core/contract/hunter'

export interface SessionRow {
  id: string
  tokenHash: string
  userId: string
  pushToken: string | null
  expiresAt: number
}

export interface SignInAttemptRow {
  idHash: string
  email: string
  codeHash: string
  failedTryCount: number
  isMailed: boolean
  /** The server's random half of the session token. The phone holds the other. */
  tokenKey: string
  /** Set once the code has been used. */
  tokenHash: string | null
  /** The address is verified, and waits for its account to be created. */
  needsProfile: boolean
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

/** A deleted account that may still have builds or messages under its id. */
export interface ErasureRow {
  userId: string
  eraseMessages: boolean
}

export interface AccountsTables {
  hunters: Account
  sessions: SessionRow
  signInAttempts: SignInAttemptRow
  blocks: BlockRow
  requestReceipts: RequestReceiptRow
  accountErasures: ErasureRow
}
