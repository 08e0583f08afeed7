import { useNavigation } from '@react-navigation/native'
import BookOpen from 'lucide-react-native/icons/book-open'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'

import {
  ELEMENT_LABELS,
  findQuestMonster,
  QUEST_KIND_LABELS,
  type Quest,
} from '../../../../core/catalog'
import { isGroupQuest } from '../../../../core/hunts'
import { Row, RowGroup } from '../../../components/molecules'
import { joinParts } from '../../../features/formatting/text'
import type { RootNavigation } from '../../../navigation/routes'

interface QuestLinksProps {
  quest: Quest
  /** Runs before another screen opens. */
  onNavigate?: () => void
}

/** Where a rolled quest leads: the matchmaker, its monster and its own page. */
export function QuestLinks({ quest, onNavigate }: QuestLinksProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const monster = findQuestMonster(quest)
  const weaknesses = monster?.weakElements
    .map((element) => ELEMENT_LABELS[element].toLowerCase())
    .join(', ')

  function openEntry(id: string): void {
    onNavigate?.()
    navigation.navigate('CompendiumEntry', { id })
  }

  function openMatchmaker(): void {
    onNavigate?.()
    navigation.navigate('Matchmaker', { questId: quest.id })
  }

  return (
    <RowGroup>
      {isGroupQuest(quest) && <Row icon={Users} title="Find a party" onPress={openMatchmaker} />}
      {monster && (
        <Row
          icon={BookOpen}
          title={`About ${monster.name}`}
          subtitle={weaknesses && `Weak to ${weaknesses}`}
          onPress={() => openEntry(monster.id)}
        />
      )}
      <Row
        icon={ScrollText}
        title={quest.name}
        subtitle={joinParts(QUEST_KIND_LABELS[quest.kind], `HR ${quest.minHunterRank}+`)}
        onPress={() => openEntry(quest.id)}
      />
    </RowGroup>
  )
}
