import type { ReactElement } from 'react'
import { View } from 'react-native'

import { setTranscended, type LoadoutTotals } from '../../../../core/builds'
import { ELEMENT_LABELS, ELEMENTS } from '../../../../core/catalog'
import { ElementMark } from '../../../components/art'
import { Text } from '../../../components/atoms'
import { Row, RowGroup, Section, ToggleRow } from '../../../components/molecules'
import { editDraft, useDraftLoadout } from '../../../features/builds/draft-store'
import { formatSigned } from '../../../features/formatting/numbers'

export function DefenseSection({ totals }: { totals: LoadoutTotals }): ReactElement {
  const { isTranscended } = useDraftLoadout()
  const skillDefense = totals.defense - totals.equipmentDefense
  return (
    <Section title="Defense" detail="Fully upgraded, with skills">
      <RowGroup>
        <View className="flex-row py-3">
          {ELEMENTS.map((element) => (
            <View key={element} accessible className="flex-1 items-center gap-1">
              <ElementMark
                element={element}
                size={20}
                label={`${ELEMENT_LABELS[element]} resistance`}
              />
              <Text
                variant="label"
                tone={totals.resistances[element] < 0 ? 'decrease' : 'default'}
                isTabular
              >
                {formatSigned(totals.resistances[element])}
              </Text>
            </View>
          ))}
        </View>
        {skillDefense > 0 && (
          <Row
            title={`${totals.isDefenseApproximate ? 'About ' : ''}${totals.defense} defense`}
            subtitle={`${totals.equipmentDefense} from gear, ${skillDefense} from skills`}
          />
        )}
        <ToggleRow
          title="Transcended armor"
          subtitle="More defense from rarity 5, and larger slots on rarity 5 and 6"
          isChecked={isTranscended}
          onChange={(isChecked) => editDraft((loadout) => setTranscended(loadout, isChecked))}
        />
      </RowGroup>
    </Section>
  )
}
