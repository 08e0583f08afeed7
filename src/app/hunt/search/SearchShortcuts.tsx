import Radar from 'lucide-react-native/icons/radar'
import type { ReactElement } from 'react'

import { getPartyCapacity, type SearchHints, type Ticket } from '../../../../core/hunts'
import { MonsterEmblem } from '../../../components/art'
import { Spinner } from '../../../components/atoms'
import { Row, RowGroup, Section } from '../../../components/molecules'
import { getQuestView } from '../../../features/hunt/format'
import { describeWidening } from '../../../features/hunt/search/search-view'
import { useWidenSearch } from '../../../features/hunt/search/use-search'
import { JoinButton } from '../board/JoinButton'

type SearchShortcutsProps = Pick<SearchHints, 'widenings' | 'posts'> & { ticket: Ticket }

export function SearchShortcuts({
  ticket,
  widenings,
  posts,
}: SearchShortcutsProps): ReactElement | null {
  const widening = useWidenSearch(ticket)
  if (widenings.length + posts.length === 0) return null
  return (
    <Section title="Hunt sooner">
      <RowGroup>
        {widenings.map((option) => {
          const { message, actionLabel } = describeWidening(ticket, option)
          return (
            <Row
              key={actionLabel}
              icon={Radar}
              title={actionLabel}
              subtitle={message}
              trailing={
                widening.isPending && widening.variables === option.criteria ? (
                  <Spinner />
                ) : undefined
              }
              onPress={() => widening.mutate(option.criteria)}
            />
          )
        })}
        {posts.map((post) => {
          const { title, monsterId } = getQuestView(post.questId)
          return (
            <Row
              key={post.id}
              leading={<MonsterEmblem monsterId={monsterId} size={36} />}
              title={title}
              subtitle={`Open post · ${post.members.length} / ${getPartyCapacity(post.questId)}`}
              trailing={<JoinButton postId={post.id} />}
            />
          )
        })}
      </RowGroup>
    </Section>
  )
}
