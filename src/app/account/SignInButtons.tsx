import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '../../components/atoms'
import type { RootNavigation } from '../../navigation/routes'

export function SignInButtons(): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  return (
    <View className="flex-row gap-2.5">
      <Button
        label="Sign in"
        variant="outline"
        className="flex-1"
        onPress={() => navigation.navigate('SignIn', { mode: 'signIn' })}
      />
      <Button
        label="Sign up"
        className="flex-1"
        onPress={() => navigation.navigate('SignIn', { mode: 'signUp' })}
      />
    </View>
  )
}
