import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { Icon, IconButton, Input } from '../../atoms'

const MAX_QUERY_LENGTH = 100

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string
  onChangeText: (text: string) => void
  defaultValue?: string
  onSubmit?: () => void
  autoFocus?: boolean
}

/** Holds its own text, so typing never waits for the results to render. */
export function SearchField({
  placeholder,
  onChangeText,
  defaultValue = '',
  onSubmit,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const [text, setText] = useState(defaultValue)

  function updateText(nextText: string): void {
    setText(nextText)
    onChangeText(nextText)
  }

  return (
    <View className="flex-row items-center gap-2 rounded-input border border-border bg-surface pl-3">
      <Icon source={Search} size={18} tone="muted" />
      <Input
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        onChangeText={updateText}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        className="flex-1"
      />
      {text !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          tone="muted"
          size={18}
          onPress={() => updateText('')}
        />
      )}
    </View>
  )
}
