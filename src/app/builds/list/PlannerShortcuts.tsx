import { useNavigation } from '@react-navigation/native'
import Target from 'lucide-react-native/icons/target'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { TalismanGlyph } from '../../../components/art'
import { Card, Icon, Text, type IconSource } from '../../../components/atoms'
import type { RootNavigation } from '../../../navigation/routes'

interface ShortcutTileProps {
  title: string
  caption: string
  icon: IconSource
  onPress: () => void
}

function ShortcutTile({ title, caption, icon, onPress }: ShortcutTileProps): ReactElement {
  return (
    <Card
      padding="none"
      onPress={onPress}
      className="flex-1 flex-row items-center gap-1.5 px-1.5 py-2.5 min-[360px]:gap-2 min-[360px]:px-3"
    >
      <Icon source={icon} size={24} strokeWidth={1.75} tone="brand" />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </View>
    </Card>
  )
}

export function PlannerShortcuts(): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  return (
    <View className="flex-row gap-3">
      <ShortcutTile
        title="Optimizer"
        caption="Sets by skill"
        icon={Target}
        onPress={() => navigation.navigate('Optimizer')}
      />
      <ShortcutTile
        title="Talismans"
        caption="What you own"
        icon={TalismanGlyph}
        onPress={() => navigation.navigate('TalismanBox')}
      />
    </View>
  )
}
