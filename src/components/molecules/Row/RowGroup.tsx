import { Children, isValidElement, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '../../atoms'

/** A card of divided rows. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card padding="none" className="px-4">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} className={index > 0 ? 'border-t border-raised' : ''}>
            {child}
          </View>
        ))}
    </Card>
  )
}
