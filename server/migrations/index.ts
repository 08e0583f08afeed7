import type { Migration } from 'kysely'

import * as kernel from './0001-kernel'
import * as accounts from './0002-accounts'
import * as builds from './0003-builds'
import * as social from './0004-social'
import * as hunt from './0005-hunt'
import * as chat from './0006-chat'
import * as moderation from './0007-moderation'
import * as card from './0008-card'
import * as accountErasures from './0009-account-erasures'
import * as retainedSanctions from './0010-retained-sanctions'
import * as uploadStorage from './0011-upload-storage'
import * as abandonedDirectRooms from './0012-abandoned-direct-rooms'

/** Applied in name order. A released migration is never edited: add a new one. */
export const migrations: Record<string, Migration> = {
  '0001-kernel': kernel,
  '0002-accounts': accounts,
  '0003-builds': builds,
  '0004-social': social,
  '0005-hunt': hunt,
  '0006-chat': chat,
  '0007-moderation': moderation,
  '0008-card': card,
  '0009-account-erasures': accountErasures,
  '0010-retained-sanctions': retainedSanctions,
  '0011-upload-storage': uploadStorage,
  '0012-abandoned-direct-rooms': abandonedDirectRooms,
}
