import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Icon, Text, Touchable, type IconSource } from '../../atoms'

export const ROW_LAYOUT_CLASSES = 'flex-row items-center gap-3 py-3'

export interface RowLabelProps {
  title: string
  subtitle?: string
  icon?: IconSource
  /** A glyph or avatar, in place of `icon`. */
  leading?: ReactNode
  isDestructive?: boolean
}

export function RowLabel({
  title,
  subtitle,
  icon,
  leading,
  isDestructive,
  className = '',
}: RowLabelProps & { className?: string }): ReactElement {
  return (
    <>
      {icon && (
        <View className="shrink-0">
          <Icon source={icon} tone={isDestructive ? 'danger' : 'brand'} />
        </View>
      )}
      {leading}
      <View className={`flex-1 ${className}`}>
        <Text variant="label" tone={isDestructive ? 'danger' : 'default'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  )
}

interface RowProps extends RowLabelProps {
  value?: string
  /** Replaces the chevron. In a pressable row it must not be a control. */
  trailing?: ReactNode
  onPress?: () => void
  accessibilityLabel?: string
}

export function Row({
  value,
  trailing,
  onPress,
  accessibilityLabel,
  ...labelProps
}: RowProps): ReactElement {
  const content = (
    <>
      {/* With large text, the value wraps before the title breaks inside a word. */}
      <RowLabel {...labelProps} className={value && !trailing ? 'min-w-[42%]' : ''} />
      {value ? (
        <Text tone="muted" className="max-w-[55%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  )
  if (!onPress) return <View className={ROW_LAYOUT_CLASSES}>{content}</View>
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={ROW_LAYOUT_CLASSES}
    >
      {content}
      {trailing === undefined && <Icon source={ChevronRight} size={18} tone="muted" />}
    </Touchable>
  )
}
