import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query'

import type { ModerationLogEntry } from '../../../core/contract/moderation'
import { callApi } from '../connection'

export function useModerationLog(): UseInfiniteQueryResult<ModerationLogEntry[]> {
  return useInfiniteQuery({
    queryKey: ['listModerationLog'],
    queryFn: ({ pageParam }) => callApi('listModerationLog', { beforeSerial: pageParam }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => (page.hasOlder ? page.entries.at(-1)?.serial : undefined),
    select: ({ pages }) => pages.flatMap((page) => page.entries),
  })
}
