import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { Talisman } from '../../../../core/builds'
import { Badge, Card, Text } from '../../../components/atoms'
import { formatSkillLevels } from '../../../features/formatting/equipment'
import { PieceGlyph } from '../../builds/parts/PieceGlyph'
import { SocketMarks } from '../../builds/parts/SocketMarks'

interface TalismanCardProps {
  talisman: Talisman
  isOutclassed?: boolean
  onPress?: () => void
}

export function TalismanCard({
  talisman,
  isOutclassed = false,
  onPress,
}: TalismanCardProps): ReactElement {
  const { skills, sockets } = talisman
  return (
    <Card padding="tile" onPress={onPress} className="flex-row items-center gap-3">
      <PieceGlyph kind="talisman" rarity={null} isAppraised={!isOutclassed} size={34} />
      <View className="flex-1">
        <Text variant="label">{formatSkillLevels(skills.slice(0, 1)) || 'No skills yet'}</Text>
        {skills.length > 1 && (
          <Text variant="caption" tone="muted">
            {formatSkillLevels(skills.slice(1))}
          </Text>
        )}
      </View>
      <View className="items-end gap-1">
        <SocketMarks sockets={sockets} />
        {isOutclassed && <Badge label="Outclassed" tone="muted" />}
      </View>
    </Card>
  )
}
