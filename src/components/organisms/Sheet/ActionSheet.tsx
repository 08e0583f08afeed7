import type { ReactElement } from 'react'

import type { IconSource } from '../../atoms'
import { Row, RowGroup } from '../../molecules'
import { Sheet } from './Sheet'
import type { SheetVisibility } from './SheetFrame'

export interface SheetAction {
  label: string
  icon: IconSource
  onPress: () => void
  description?: string
  isDestructive?: boolean
}

interface ActionSheetProps extends SheetVisibility {
  title: string
  actions: readonly SheetAction[]
}

/** A menu that closes before it runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions.map((action) => (
          <Row
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            trailing={null}
            onPress={() => {
              sheetProps.onClose()
              action.onPress()
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}
