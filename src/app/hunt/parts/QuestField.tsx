import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { MonsterArtCard } from '../../../components/art'
import { Icon, Text } from '../../../components/atoms'
import { FieldMessage } from '../../../components/molecules'
import { getQuestView, type QuestView } from '../../../features/hunt/format'
import { QuestPickerSheet, type QuestPickerOptions } from './QuestPickerSheet'

const UNCHOSEN_VIEW: QuestView = { title: 'What are you hunting?', subtitle: 'Search by monster' }

interface QuestFieldProps extends QuestPickerOptions {
  /** Null for any quest, and undefined until one is chosen. */
  questId: string | null | undefined
  error?: string
}

export function QuestField({ questId, error, ...pickerOptions }: QuestFieldProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false)
  const { title, subtitle, monsterId, localeId } =
    questId === undefined ? UNCHOSEN_VIEW : getQuestView(questId)
  return (
    <View className="gap-1.5">
      <MonsterArtCard
        monsterId={monsterId}
        localeId={localeId}
        minHeight={128}
        onPress={() => setIsPicking(true)}
      >
        <Text variant="title" weight="bold" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption">{subtitle}</Text>
        <View className="mt-3 flex-row items-center gap-1">
          <Text variant="label" tone="brand">
            {questId === undefined ? 'Choose quest' : 'Change quest'}
          </Text>
          <Icon source={ChevronDown} size={16} tone="brand" />
        </View>
      </MonsterArtCard>
      <FieldMessage error={error} />
      <QuestPickerSheet
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
        {...pickerOptions}
      />
    </View>
  )
}
