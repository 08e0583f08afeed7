import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import Ban from 'lucide-react-native/icons/ban'
import VolumeX from 'lucide-react-native/icons/volume-x'
import type { ReactElement } from 'react'

import { Notice } from '../../../components/molecules'
import { CHAT_ERROR_MESSAGES } from '../../../features/chat/error-messages'
import type { WriteRestriction } from '../../../features/chat/write-restriction'
import { showErrorToast } from '../../../features/connection'
import { unblockHunter } from '../../../features/social/relation-actions'

/** Rendered instead of the composer. */
export function RestrictionNotice({
  restriction,
}: {
  restriction: WriteRestriction
}): ReactElement {
  switch (restriction.kind) {
    case 'muted': {
      const { isPublic, remainingMs } = restriction
      const scope = isPublic ? 'A moderator muted you in public rooms' : 'An officer muted you here'
      return (
        <Notice
          tone="highlight"
          icon={VolumeX}
          message={`${scope}. You can write again in ${formatDistanceStrict(remainingMs, 0)}.`}
        />
      )
    }
    case 'peerBlocked': {
      const { peer } = restriction
      return (
        <Notice
          icon={Ban}
          message={`You blocked ${peer.displayName}.`}
          action={{
            label: 'Unblock',
            onPress: () => void unblockHunter(peer).catch(showErrorToast),
          }}
        />
      )
    }
    case 'peerDeleted':
      return <Notice message={CHAT_ERROR_MESSAGES.recipient_deleted} />
  }
}
