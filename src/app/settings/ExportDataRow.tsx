import { useMutation } from '@tanstack/react-query'
import Download from 'lucide-react-native/icons/download'
import type { ReactElement } from 'react'

import { Spinner } from '../../components/atoms'
import { Row } from '../../components/molecules'
import { showErrorToast } from '../../features/connection'
import { exportAccountData } from '../../features/settings/account-data'

export function ExportDataRow(): ReactElement {
  const { mutate, isPending } = useMutation({
    mutationFn: exportAccountData,
    onError: showErrorToast,
  })
  return (
    <Row
      icon={Download}
      title="Export my data"
      subtitle="Your profile, builds and messages in one file"
      trailing={isPending ? <Spinner /> : null}
      onPress={isPending ? undefined : mutate}
    />
  )
}
