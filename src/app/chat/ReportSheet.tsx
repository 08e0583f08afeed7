import type { ReactElement } from 'react'

import type { HunterSummary } from '../../../core/contract/hunter'
import { REPORT_REASONS } from '../../../core/contract/moderation'
import { Spinner, Text } from '../../components/atoms'
import { Row, RowGroup } from '../../components/molecules'
import { Sheet } from '../../components/organisms'
import { getDisplayName } from '../../features/chat/format'
import { useApiMutation } from '../../features/connection'
import { showToast } from '../../features/feedback/toasts'
import { REASON_LABELS } from '../../features/moderation/labels'

export interface ReportTarget {
  hunter: HunterSummary | null
  /** Reports this message of theirs instead of the hunter. */
  messageId?: string
}

interface ReportSheetProps {
  /** The sheet is open while this is not null. */
  target: ReportTarget | null
  onClose: () => void
}

export function ReportSheet({ target, onClose }: ReportSheetProps): ReactElement {
  const report = useApiMutation('createReport', {
    onSuccess() {
      onClose()
      showToast({ tone: 'success', message: 'Report sent. Thank you.' })
    },
  })
  const messageId = target?.messageId
  const subject = messageId ? { messageId } : { userId: target?.hunter?.id }
  const name = getDisplayName(target?.hunter ?? null)
  const reportedContent = messageId
    ? 'this message and the few around it'
    : 'their name and latest public messages'
  return (
    <Sheet
      title={messageId ? 'Report message' : 'Report hunter'}
      isVisible={target !== null}
      onClose={onClose}
    >
      <Text tone="muted">{`A moderator will see ${reportedContent}. ${name} won’t be told who reported them.`}</Text>
      <RowGroup>
        {REPORT_REASONS.map((reason) => (
          <Row
            key={reason}
            title={REASON_LABELS[reason]}
            trailing={
              report.isPending && report.variables.reason === reason ? <Spinner /> : undefined
            }
            onPress={() => report.mutate({ ...subject, reason })}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}
