import type { ReactElement } from 'react'
import { View } from 'react-native'

import { listSockets, type Loadout } from '../../../../core/builds'
import { groupBy } from '../../../../core/common/collections'
import { DecorationGlyph } from '../../../components/art'
import { Button, Text } from '../../../components/atoms'
import { RowGroup, Section } from '../../../components/molecules'
import { editDraft } from '../../../features/builds/draft-store'

export function DecorationSection({ loadout }: { loadout: Loadout }): ReactElement | null {
  const sockets = listSockets(loadout)
  const socketsByDecoration = groupBy(sockets, ({ decoration }) => (decoration ? [decoration] : []))
  if (socketsByDecoration.size === 0) return null

  return (
    <Section title="Decorations">
      <RowGroup>
        <View className="gap-2 py-3" testID="decorations">
          {[...socketsByDecoration].map(([decoration, { length: count }]) => (
            <View key={decoration.id} accessible className="flex-row items-center gap-2">
              <DecorationGlyph color={decoration.color} size={20} />
              <Text className="flex-1">{decoration.name}</Text>
              <Text variant="label" isTabular>
                ×{count}
              </Text>
            </View>
          ))}
        </View>
        <Button
          label="Clear decorations"
          variant="plain"
          size="compact"
          onPress={() => editDraft((draftLoadout) => ({ ...draftLoadout, decorations: [] }))}
        />
      </RowGroup>
    </Section>
  )
}
