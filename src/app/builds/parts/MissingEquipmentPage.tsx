import Hammer from 'lucide-react-native/icons/hammer'
import type { ReactElement } from 'react'

import { EmptyView } from '../../../components/molecules'
import { Page } from '../../../components/templates'

/** For a screen whose subject the draft does not hold. */
export function MissingEquipmentPage({
  title,
  hint,
}: {
  title: string
  hint: string
}): ReactElement {
  return (
    <Page title={title}>
      <EmptyView icon={Hammer} title="Nothing equipped yet" hint={hint} />
    </Page>
  )
}
