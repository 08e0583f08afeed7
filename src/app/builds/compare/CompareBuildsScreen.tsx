import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { resolveLoadout, type NamedLoadout } from '../../../../core/builds'
import { Card, Icon, Text } from '../../../components/atoms'
import { ScrollPage } from '../../../components/templates'
import { useBuildsStore } from '../../../features/builds/builds-store'
import { useDraftLoadout } from '../../../features/builds/draft-store'
import type { ScreenProps } from '../../../navigation/routes'
import { PieceGlyph } from '../parts/PieceGlyph'
import { ComparisonPickerPage } from './ComparisonPickerPage'
import { ComparisonTable } from './ComparisonTable'

function ColumnTitle({ build }: { build: NamedLoadout }): ReactElement {
  const { weapon } = resolveLoadout(build)
  return (
    <>
      <PieceGlyph
        kind="weapon"
        weaponType={weapon?.type}
        rarity={weapon?.rarity ?? null}
        size={26}
      />
      <Text variant="caption" weight="semibold" numberOfLines={2} className="flex-1">
        {build.name}
      </Text>
    </>
  )
}

export function CompareBuildsScreen({ route }: ScreenProps<'CompareBuilds'>): ReactElement {
  const leftBuildId = route.params?.buildId
  const [rightBuildId, setRightBuildId] = useState<string | null>(null)
  const builds = useBuildsStore((state) => state.builds)
  const draftLoadout = useDraftLoadout()
  const left: NamedLoadout = builds.find(({ id }) => id === leftBuildId) ?? {
    ...draftLoadout,
    name: 'Your draft',
  }
  const right = builds.find(({ id }) => id === rightBuildId)
  if (!right)
    return (
      <ComparisonPickerPage
        excludedBuildId={leftBuildId}
        subtitle={left.name}
        onSelect={setRightBuildId}
      />
    )

  return (
    <ScrollPage
      title="Compare"
      toolbar={
        <View className="flex-row gap-2">
          <Card padding="tile" className="flex-1 flex-row items-center gap-1">
            <ColumnTitle build={left} />
          </Card>
          <Card
            padding="tile"
            className="flex-1 flex-row items-center gap-1"
            accessibilityLabel={`${right.name}, choose another build`}
            onPress={() => setRightBuildId(null)}
          >
            <ColumnTitle build={right} />
            <Icon source={ChevronDown} size={16} tone="brand" />
          </Card>
        </View>
      }
    >
      <ComparisonTable left={left} right={right} />
    </ScrollPage>
  )
}
