import type { AccountsStores } from '../accounts/stores'
import type { BuildsStores } from '../builds/stores'
import type { CardStores } from '../card/stores'
import type { ChatStores } from '../chat/stores'
import type { HuntStores } from '../hunt/stores'
import type { ModerationStores } from '../moderation/stores'
import type { SocialStores } from '../social/stores'
import type { KernelStores } from './stores'

export type Stores = KernelStores &
  AccountsStores &
  BuildsStores &
  SocialStores &
  HuntStores &
  ChatStores &
  ModerationStores &
  CardStores

export interface Storage {
  /** Each call commits by itself. */
  stores: Stores
  /** Commits when `work` resolves and rolls back when it throws. A deadlock runs `work` again. */
  transaction<Result>(work: (stores: Stores) => Promise<Result>): Promise<Result>
  /** Rejects when the storage does not answer. */
  checkHealth(): Promise<void>
  close(): Promise<void>
}
