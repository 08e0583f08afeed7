import {
  QueryClient,
  useMutation,
  useQuery,
  type QueryFilters,
  type Updater,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query'

import type { RouteInput, RouteName, RouteOutput } from '../../../core/contract'
import { showToast } from '../feedback/toasts'
import { callApi } from './call-api'
import { describeError } from './describe-error'

// The API client does the retrying, and each new connection invalidates every query.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
})

export function showErrorToast(error: unknown): void {
  showToast({ tone: 'refusal', message: describeError(error) })
}

/** Reads a route through the query cache, under the key `[name, input]`. */
export function useApiQuery<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  options: Omit<UseQueryOptions<RouteOutput<Name>>, 'queryKey' | 'queryFn'> = {},
): UseQueryResult<RouteOutput<Name>> {
  return useQuery({ queryKey: [name, input], queryFn: () => callApi(name, input), ...options })
}

/** A failure shows as a toast unless `options.onError` replaces that. */
export function useApiMutation<Name extends RouteName>(
  name: Name,
  options: Omit<UseMutationOptions<RouteOutput<Name>, Error, RouteInput<Name>>, 'mutationFn'> = {},
): UseMutationResult<RouteOutput<Name>, Error, RouteInput<Name>> {
  return useMutation({
    mutationFn: (input) => callApi(name, input),
    onError: showErrorToast,
    ...options,
  })
}

export type Action<Input = void> = UseMutationResult<void, unknown, Input>

/** A mutation of several steps, whose failure shows as a toast. */
export function useAction<Input = void>(run: (input: Input) => Promise<void>): Action<Input> {
  return useMutation({ mutationFn: run, onError: showErrorToast })
}

export function setApiQueryData<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  updater: Updater<RouteOutput<Name> | undefined, RouteOutput<Name> | undefined>,
): void {
  queryClient.setQueryData<unknown>([name, input], updater)
}

/** Cancels first: invalidation alone keeps the stale answer of a first fetch that is in flight. */
export async function reloadQueries(filters?: QueryFilters): Promise<void> {
  await queryClient.cancelQueries(filters)
  await queryClient.invalidateQueries(filters)
}

/** Refetches these routes' queries, whatever their input. */
export async function reloadApiQueries(...names: RouteName[]): Promise<void> {
  await Promise.all(names.map((name) => reloadQueries({ queryKey: [name] })))
}

/** Like `reloadApiQueries`, without waiting for the result. */
export function invalidateApiQueries(...names: RouteName[]): void {
  void reloadApiQueries(...names)
}
