import Dices from 'lucide-react-native/icons/dices'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '../../components/atoms'
import { FormTextField, RowGroup, Section } from '../../components/molecules'
import { ScrollPage } from '../../components/templates'
import { useSoloRoll } from '../../features/hunt/use-solo-roll'
import type { ScreenProps } from '../../navigation/routes'
import { PopIn } from './parts/PopIn'
import { QuestLinks } from './parts/QuestLinks'
import { QuestRow } from './parts/QuestRow'
import { RolledQuestCard } from './parts/RolledQuestCard'

export function SoloRollScreen({ navigation }: ScreenProps<'SoloRoll'>): ReactElement {
  const { control, quest, earlierQuests, rollAgain } = useSoloRoll()
  return (
    <ScrollPage
      title="Solo hunt"
      footer={<Button label="Roll again" icon={Dices} onPress={rollAgain} />}
    >
      <View aria-live="polite">
        <PopIn key={quest.id} initialScale={0.9}>
          <RolledQuestCard questId={quest.id} caption="Your next hunt" minHeight={148} />
        </PopIn>
      </View>
      <QuestLinks quest={quest} />
      <FormTextField
        control={control}
        name="hunterRank"
        label="Hunter rank"
        hint="Rolls stay near this rank."
        inputMode="numeric"
        onSubmitEditing={rollAgain}
      />
      {earlierQuests.length > 0 && (
        <Section title="Earlier rolls">
          <RowGroup>
            {earlierQuests.map(({ id }) => (
              <QuestRow
                key={id}
                questId={id}
                onPress={() => navigation.navigate('CompendiumEntry', { id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </ScrollPage>
  )
}
