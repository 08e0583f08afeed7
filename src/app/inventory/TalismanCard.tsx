import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { Talisman } from '../../../core/builds'
import { SocketMark, TalismanGlyph } from '../../components/art'
import { Badge, Card, Text } from '../../components/atoms'
import { formatSkillLevels } from '../../features/builds/format'
import { useTheme } from '../../theme'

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
  const { colors } = useTheme()
  const { skills, sockets } = talisman
  return (
    <Card padding="tile" onPress={onPress} className="flex-row items-center gap-3">
      <TalismanGlyph size={34} color={isOutclassed ? undefined : colors.accentText} />
      <View className="flex-1">
        <Text variant="label">{formatSkillLevels(skills.slice(0, 1)) || 'No skills yet'}</Text>
        {skills.length > 1 && (
          <Text variant="caption" tone="muted">
            {formatSkillLevels(skills.slice(1))}
          </Text>
        )}
      </View>
      <View className="items-end gap-1">
        <View className="flex-row gap-0.5">
          {sockets.map(({ type, size }, index) => (
            <SocketMark key={index} kind={type} size={size} label={`Size ${size} ${type} slot`} />
          ))}
        </View>
        {isOutclassed && <Badge label="Outclassed" tone="muted" />}
      </View>
    </Card>
  )
}
