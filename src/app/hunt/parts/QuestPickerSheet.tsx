import SearchX from 'lucide-react-native/icons/search-x'
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react'

import { Badge } from '../../../components/atoms'
import { EmptyView, SearchField } from '../../../components/molecules'
import { ListSheet, type SheetVisibility } from '../../../components/organisms'
import { isQuestLocked, listQuestOptions } from '../../../features/hunt/quest-options'
import { QuestRow } from './QuestRow'

export interface QuestPickerOptions {
  /** Quests above this rank are listed last and cannot be chosen. */
  hunterRank: number | null
  defaultQuery?: string
  onSelect: (questId: string) => void
  /** Adds the choice "Any quest". */
  onSelectAny?: () => void
}

export function QuestPickerSheet({
  isVisible,
  onClose,
  hunterRank,
  defaultQuery = '',
  onSelect,
  onSelectAny,
}: SheetVisibility & QuestPickerOptions): ReactElement {
  const [query, setQuery] = useState(defaultQuery)
  const deferredQuery = useDeferredValue(query)
  const quests = useMemo(
    () => (isVisible ? listQuestOptions(deferredQuery, hunterRank) : []),
    [isVisible, deferredQuery, hunterRank],
  )

  function closeSheet(onClosed?: () => void): void {
    onClose()
    setQuery(defaultQuery)
    onClosed?.()
  }

  return (
    <ListSheet
      title="Choose a quest"
      isVisible={isVisible}
      onClose={() => closeSheet()}
      toolbar={
        <SearchField
          placeholder="Search by monster or quest"
          defaultValue={defaultQuery}
          onChangeText={setQuery}
        />
      }
      data={quests}
      keyExtractor={({ id }) => id}
      scrollResetKey={deferredQuery}
      ListHeaderComponent={
        onSelectAny && (
          <QuestRow questId={null} trailing={null} onPress={() => closeSheet(onSelectAny)} />
        )
      }
      renderItem={({ item: quest }) =>
        isQuestLocked(quest, hunterRank) ? (
          <QuestRow
            questId={quest.id}
            trailing={<Badge tone="muted" label={`Needs HR ${quest.minHunterRank}`} />}
          />
        ) : (
          <QuestRow
            questId={quest.id}
            trailing={<Badge label={`HR ${quest.minHunterRank}+`} />}
            onPress={() => closeSheet(() => onSelect(quest.id))}
          />
        )
      }
      ListEmptyComponent={
        <EmptyView
          icon={SearchX}
          title="No quest matches"
          hint="Try a monster’s name, like “Rey Dau”."
        />
      }
    />
  )
}
