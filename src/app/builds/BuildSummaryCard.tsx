import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import type { BuildSummary } from '../../../core/builds'
import { Badge, Card, Text } from '../../components/atoms'
import { PieceGlyph } from './parts/PieceGlyph'

interface BuildSummaryCardProps {
  summary: BuildSummary
  onPress?: () => void
  /** A 44 dp control for the bottom right corner. It is a sibling, since buttons cannot nest. */
  action?: ReactNode
}

export function BuildSummaryCard({
  summary,
  onPress,
  action,
}: BuildSummaryCardProps): ReactElement {
  return (
    <View>
      <Card padding="tile" onPress={onPress} className="gap-2.5" testID="build-card">
        <View className="flex-row items-center gap-2.5">
          <PieceGlyph
            kind="weapon"
            weaponType={summary.weaponType}
            rarity={summary.weaponRarity}
            size={38}
          />
          <View className="flex-1">
            <Text variant="label" numberOfLines={2}>
              {summary.name}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {summary.weaponName ?? 'No weapon'}
            </Text>
          </View>
          {summary.effectiveRaw !== null && (
            <View className="items-end">
              <Text variant="subtitle" weight="bold" isTabular>
                {summary.effectiveRaw}
              </Text>
              <Text variant="caption" tone="muted">
                eff. raw
              </Text>
            </View>
          )}
        </View>
        <View className={`flex-row flex-wrap gap-1.5 ${action ? 'pr-6' : ''}`}>
          {summary.topSkills.map(({ name, level }, index) => (
            <Badge key={index} label={`${name} ${level}`} />
          ))}
          {summary.topSkills.length === 0 && <Badge label="No skills" tone="muted" />}
        </View>
      </Card>
      {action ? <View className="absolute bottom-0.5 right-0">{action}</View> : null}
    </View>
  )
}
