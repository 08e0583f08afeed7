import { useEffect, useState } from 'react'

import type { HunterMatch } from '../../../core/contract/social'
import { parseHunterQuery } from '../../../core/social/hunter-query'
import { useApiQuery } from '../connection'

const DEBOUNCE_MS = 300
const NO_MATCHES: readonly HunterMatch[] = []

export interface HunterSearch {
  matches: readonly HunterMatch[]
  isSearching: boolean
  error: Error | null
  refetch: () => Promise<unknown>
}

/** Looks `text` up as a hunter ID and as a Discord name, once typing pauses. */
export function useHunterSearch(text: string): HunterSearch {
  const [debouncedText, setDebouncedText] = useState(text)
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS)
    return () => clearTimeout(timer)
  }, [text])

  const isSearchable = parseHunterQuery(text).discordNames.length > 0
  const { data, error, isPending, refetch } = useApiQuery(
    'findHunters',
    { query: text },
    { enabled: isSearchable && text === debouncedText },
  )
  return { matches: data ?? NO_MATCHES, isSearching: isSearchable && isPending, error, refetch }
}
