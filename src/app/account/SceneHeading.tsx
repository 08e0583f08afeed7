import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { LocaleId } from '../../../core/catalog'
import { LocaleScene } from '../../components/art'
import { Text } from '../../components/atoms'
import { ArtCard } from '../../components/molecules'

interface SceneHeadingProps {
  localeId: LocaleId
  headline: string
  detail: string
}

export function SceneHeading({ localeId, headline, detail }: SceneHeadingProps): ReactElement {
  return (
    <ArtCard minHeight={128} background={<LocaleScene localeId={localeId} />}>
      <View className="w-[64%] gap-1">
        <Text variant="heading" numberOfLines={2}>
          {headline}
        </Text>
        <Text>{detail}</Text>
      </View>
    </ArtCard>
  )
}
