import ExternalLink from 'lucide-react-native/icons/external-link'
import type { ReactElement } from 'react'

import { DATA_CREDITS, NON_AFFILIATION_NOTICE } from '../../../core/catalog'
import { Icon, Text } from '../../components/atoms'
import { Row, RowGroup, Section } from '../../components/molecules'
import { ScrollPage } from '../../components/templates'
import { openLink } from '../../features/settings/links'

const SOFTWARE_CREDITS: typeof DATA_CREDITS = [
  { name: 'Inter', license: 'OFL-1.1', url: 'https://rsms.me/inter', contribution: 'Typeface' },
  { name: 'Lucide', license: 'ISC', url: 'https://lucide.dev', contribution: 'Interface icons' },
  {
    name: 'React Native',
    license: 'MIT',
    url: 'https://reactnative.dev',
    contribution: 'App framework',
  },
  {
    name: 'Expo',
    license: 'MIT',
    url: 'https://expo.dev',
    contribution: 'Device features and tooling',
  },
]

function CreditSection({
  title,
  credits,
}: {
  title: string
  credits: typeof DATA_CREDITS
}): ReactElement {
  return (
    <Section title={title}>
      <RowGroup>
        {credits.map(({ name, license, url, contribution }) => (
          <Row
            key={name}
            title={name}
            subtitle={`${contribution} · ${license}`}
            trailing={<Icon source={ExternalLink} size={16} tone="muted" />}
            onPress={() => openLink(url)}
          />
        ))}
      </RowGroup>
    </Section>
  )
}

export function CreditsScreen(): ReactElement {
  return (
    <ScrollPage title="Credits">
      <Text tone="muted">{NON_AFFILIATION_NOTICE} The illustrations were made for this app.</Text>
      <CreditSection title="Game data" credits={DATA_CREDITS} />
      <CreditSection title="Built with" credits={SOFTWARE_CREDITS} />
    </ScrollPage>
  )
}
