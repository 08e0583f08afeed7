import type { Kysely } from 'kysely'

import type { AccountsTables } from '../accounts/tables'
import type { BuildsTables } from '../builds/tables'
import type { CardTables } from '../card/tables'
import type { ChatTables } from '../chat/tables'
import type { HuntTables } from '../hunt/tables'
import type { KernelTables } from '../kernel/tables'
import type { ModerationTables } from '../moderation/tables'
import type { SocialTables } from '../social/tables'

/** Names are camelCase here and snake_case in SQL. */
export type Tables = KernelTables &
  AccountsTables &
  BuildsTables &
  SocialTables &
  HuntTables &
  ChatTables &
  ModerationTables &
  CardTables

export type Database = Kysely<Tables>
