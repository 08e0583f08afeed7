import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Button, Icon, Text, type ButtonProps, type IconSource } from '../../atoms'

interface EmptyViewProps {
  icon: IconSource
  title: string
  hint: string
  action?: ButtonProps
  children?: ReactNode
}

export function EmptyView({ icon, title, hint, action, children }: EmptyViewProps): ReactElement {
  return (
    <View className="items-center gap-4 px-4 py-8">
      <View className="size-[72px] items-center justify-center rounded-full bg-brand-wash">
        <Icon source={icon} size={32} strokeWidth={1.75} tone="brand" />
      </View>
      <View className="max-w-72 gap-1">
        <Text variant="subtitle" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {hint}
        </Text>
      </View>
      {action && <Button className="min-w-36" {...action} />}
      {children}
    </View>
  )
}
