import { useNavigation } from '@react-navigation/native'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { IconButton, Text } from '../../atoms'
import { useIsTabPage } from './page-layout'

export interface PageHeaderProps {
  /** A string, or a control such as an editable name. */
  title: string | ReactElement
  subtitle?: string
  /** Icon buttons at the end of the title row. */
  actions?: ReactNode
}

export function PageHeader({ title, subtitle, actions }: PageHeaderProps): ReactElement {
  const navigation = useNavigation()
  const isTabPage = useIsTabPage()
  return (
    <View className="min-h-14 flex-row items-center px-4 pt-1">
      {!isTabPage && navigation.canGoBack() && (
        <IconButton
          icon={ArrowLeft}
          label="Back"
          tone="default"
          onPress={() => navigation.goBack()}
          className="-ml-3"
        />
      )}
      <View className="flex-1">
        {typeof title === 'string' ? (
          <Text role="heading" variant={isTabPage ? 'heading' : 'title'} numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <View className="-mr-2.5 flex-row items-center">{actions}</View> : null}
    </View>
  )
}
