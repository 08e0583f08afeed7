import Zap from 'lucide-react-native/icons/zap'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { listFreeSockets, listSockets } from '../../../../core/builds'
import { groupBy } from '../../../../core/catalog/collections'
import { DecorationGlyph } from '../../../components/art'
import { Button, Card, Text } from '../../../components/atoms'
import { Section } from '../../../components/molecules'
import { editDraft, useDraftLoadout } from '../../../features/builds/draft-store'
import { fillDraftForDamage } from '../../../features/builds/fill-draft'
import { formatCount } from '../../../features/builds/format'

export function DecorationSection(): ReactElement | null {
  const loadout = useDraftLoadout()
  const sockets = listSockets(loadout)
  if (sockets.length === 0) return null
  const freeCount = listFreeSockets(loadout).length
  const socketsByDecoration = groupBy(sockets, ({ decoration }) => (decoration ? [decoration] : []))

  return (
    <Section
      title="Decorations"
      detail={`${freeCount} of ${formatCount(sockets.length, 'slot')} free`}
    >
      <Card padding="tile" className="gap-2" testID="decorations">
        {[...socketsByDecoration].map(([decoration, { length: count }]) => (
          <View key={decoration.id} accessible className="flex-row items-center gap-2">
            <DecorationGlyph color={decoration.color} size={20} />
            <Text className="flex-1">{decoration.name}</Text>
            <Text variant="label" isTabular>
              ×{count}
            </Text>
          </View>
        ))}
        {socketsByDecoration.size === 0 && (
          <Text tone="muted">
            Tap the slots beside a piece, or fill every free one for the highest effective raw.
          </Text>
        )}
        <View className="flex-row gap-1 pt-1">
          <Button
            label="Fill for damage"
            icon={Zap}
            variant="outline"
            size="compact"
            className="flex-1"
            isDisabled={freeCount === 0}
            onPress={fillDraftForDamage}
          />
          {loadout.decorations.length > 0 && (
            <Button
              label="Clear"
              accessibilityLabel="Clear decorations"
              variant="plain"
              size="compact"
              onPress={() => editDraft((current) => ({ ...current, decorations: [] }))}
            />
          )}
        </View>
      </Card>
    </Section>
  )
}
