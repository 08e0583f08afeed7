import Copy from 'lucide-react-native/icons/copy'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon, Text } from '../../../components/atoms'
import { ThemeScene } from '../../../components/cosmetics'
import { ArtCard } from '../../../components/molecules'
import { copyText } from '../../../features/feedback/clipboard'
import type { AccountProps } from '../../account/AccountGate'

export function OwnIdCard({ account: { hunterId, discordName } }: AccountProps): ReactElement {
  return (
    <ArtCard
      minHeight={120}
      background={<ThemeScene />}
      accessibilityLabel={`Copy your hunter ID ${hunterId}`}
      onPress={() => void copyText(hunterId, 'Hunter ID')}
    >
      <Text variant="caption" tone="muted">
        Friends find you by
      </Text>
      <View className="flex-row items-center gap-2">
        <Text variant="heading" className="tracking-[2px]">
          {hunterId}
        </Text>
        <Icon source={Copy} size={16} tone="brand" />
      </View>
      {discordName ? (
        <Text variant="caption" tone="muted" numberOfLines={1} className="max-w-[60%]">
          or @{discordName}
        </Text>
      ) : null}
    </ArtCard>
  )
}
