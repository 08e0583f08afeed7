import type { RouteInput, RouteName, RouteOutput } from '../../core/contract'

export interface ApiClient {
  /** Rejects with an `ApiError`, whose code is `unavailable` when the server does not answer. */
  request<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    token: string | null,
  ): Promise<RouteOutput<Name>>
}
