import { useNavigation } from '@react-navigation/native'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button, Card, Icon, Text, Touchable } from '../../../components/atoms'
import { FieldMessage } from '../../../components/molecules'
import type { RootNavigation } from '../../../navigation/routes'

interface RulesConsentProps {
  isAccepted: boolean
  error?: string
  onChange: (isAccepted: boolean) => void
}

export function RulesConsent({ isAccepted, error, onChange }: RulesConsentProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  return (
    <Card padding="none">
      <Touchable
        role="checkbox"
        aria-checked={isAccepted}
        onPress={() => onChange(!isAccepted)}
        className="flex-row items-center gap-3 p-3"
      >
        <Icon
          source={isAccepted ? SquareCheck : Square}
          size={24}
          tone={isAccepted ? 'brand' : 'muted'}
        />
        <View className="flex-1">
          <Text variant="label">I accept the community rules</Text>
          <FieldMessage error={error} />
        </View>
      </Touchable>
      <View className="flex-row border-t border-border">
        <Button
          label="Read the rules"
          variant="plain"
          size="compact"
          className="flex-1"
          onPress={() => navigation.navigate('CommunityRules')}
        />
        <Button
          label="Privacy"
          variant="plain"
          size="compact"
          className="flex-1"
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </Card>
  )
}
