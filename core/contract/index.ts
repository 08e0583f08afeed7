import { accountsErrors, accountsRoutes, type AccountsServerEvents } from './accounts'
import { buildsErrors, buildsRoutes, type BuildsServerEvents } from './builds'
import { cardErrors, cardRoutes, type CardServerEvents } from './card'
import { chatClientEvents, chatErrors, chatRoutes, type ChatServerEvents } from './chat'
import { commonClientEvents, commonErrors, type CommonServerEvents } from './common'
import type { InputOf, OutputOf } from './define'
import { huntClientEvents, huntErrors, huntRoutes, type HuntServerEvents } from './hunt'
import { moderationErrors, moderationRoutes } from './moderation'
import { socialErrors, socialRoutes, type SocialServerEvents } from './social'

export const routes = {
  ...accountsRoutes,
  ...buildsRoutes,
  ...socialRoutes,
  ...huntRoutes,
  ...chatRoutes,
  ...moderationRoutes,
  ...cardRoutes,
}

export const clientEvents = { ...commonClientEvents, ...huntClientEvents, ...chatClientEvents }

export const errorStatuses = {
  ...commonErrors,
  ...accountsErrors,
  ...buildsErrors,
  ...socialErrors,
  ...huntErrors,
  ...chatErrors,
  ...moderationErrors,
  ...cardErrors,
}

export type ServerEvents = CommonServerEvents &
  AccountsServerEvents &
  BuildsServerEvents &
  SocialServerEvents &
  HuntServerEvents &
  ChatServerEvents &
  CardServerEvents

export type RouteName = keyof typeof routes
export type RouteInput<Name extends RouteName> = InputOf<(typeof routes)[Name]>
export type RouteOutput<Name extends RouteName> = OutputOf<(typeof routes)[Name]>

export type ClientEventName = keyof typeof clientEvents
export type ClientEventInput<Name extends ClientEventName> = InputOf<(typeof clientEvents)[Name]>
export type ClientEventOutput<Name extends ClientEventName> = OutputOf<(typeof clientEvents)[Name]>

export type ServerEventName = keyof ServerEvents
export type ErrorCode = keyof typeof errorStatuses
