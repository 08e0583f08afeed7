import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button, Icon, Text } from '../../components/atoms'
import { ThemeScene } from '../../components/cosmetics'
import { ArtCard, RowGroup } from '../../components/molecules'
import { ScrollPage } from '../../components/templates'
import { getCommunityUrl, openLink } from '../../features/settings/links'
import { COMMUNITY_RULES, PRIVACY_POLICY, type Policy } from './policy-text'

function PolicyPage({ title, headline, points }: Policy): ReactElement {
  const communityUrl = getCommunityUrl()
  return (
    <ScrollPage title={title}>
      <ArtCard background={<ThemeScene />}>
        <Text variant="subtitle" className="w-3/5">
          {headline}
        </Text>
      </ArtCard>
      <RowGroup>
        {points.map((point) => (
          <View key={point.title} className="flex-row gap-3 py-3.5">
            <View>
              <Icon source={point.icon} tone="brand" />
            </View>
            <View className="flex-1 gap-0.5">
              <Text role="heading" variant="label">
                {point.title}
              </Text>
              <Text tone="muted">{point.text}</Text>
            </View>
          </View>
        ))}
      </RowGroup>
      {communityUrl ? (
        <Button
          label="Ask on the community server"
          variant="plain"
          size="compact"
          onPress={() => openLink(communityUrl)}
        />
      ) : null}
    </ScrollPage>
  )
}

export function CommunityRulesScreen(): ReactElement {
  return <PolicyPage {...COMMUNITY_RULES} />
}

export function PrivacyScreen(): ReactElement {
  return <PolicyPage {...PRIVACY_POLICY} />
}
