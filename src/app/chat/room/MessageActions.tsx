import Ban from 'lucide-react-native/icons/ban'
import Copy from 'lucide-react-native/icons/copy'
import Flag from 'lucide-react-native/icons/flag'
import Trash from 'lucide-react-native/icons/trash'
import VolumeX from 'lucide-react-native/icons/volume-x'
import { useState, type ReactElement } from 'react'

import type { Message, RoomDetails } from '../../../../core/contract/chat'
import { ActionSheet, type SheetAction } from '../../../components/organisms'
import { formatExcerpt, getDisplayName } from '../../../features/chat/format'
import { showErrorToast } from '../../../features/connection'
import { copyText } from '../../../features/feedback/clipboard'
import { moderateGuildMessage } from '../../../features/moderation/actions'
import { confirmBlock } from '../../../features/social/relation-actions'
import { MuteSheet } from '../moderation/MuteSheet'
import { ReportSheet, type ReportTarget } from '../ReportSheet'

interface MessageActionsProps {
  /** The sheet is open while this is not null. */
  message: Message | null
  room: RoomDetails
  userId: string
  onClose: () => void
}

function listCopyActions({ body, buildCode }: Message): SheetAction[] {
  return [
    { label: 'Copy text', subject: 'Message', text: body },
    { label: 'Copy build code', subject: 'Build code', text: buildCode },
  ].flatMap(({ label, subject, text }) =>
    text
      ? {
          label,
          description: formatExcerpt(text),
          icon: Copy,
          onPress: () => void copyText(text, subject),
        }
      : [],
  )
}

export function MessageActions({
  message,
  room,
  userId,
  onClose,
}: MessageActionsProps): ReactElement {
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null)
  const [messageToMute, setMessageToMute] = useState<Message | null>(null)
  const sender = message?.sender ?? null
  const isOwn = sender?.id === userId

  const actions = message ? listCopyActions(message) : []
  if (message && !isOwn) {
    actions.push({
      label: 'Report message',
      icon: Flag,
      onPress: () => setReportTarget({ hunter: sender, messageId: message.id }),
    })
  }
  if (sender && !isOwn) {
    actions.push({
      label: `Block ${sender.displayName}`,
      icon: Ban,
      isDestructive: true,
      onPress: () => void confirmBlock(sender).catch(showErrorToast),
    })
  }
  if (message && room.protectedUserIds?.every((id) => id !== sender?.id)) {
    actions.push(
      {
        label: 'Remove message',
        icon: Trash,
        isDestructive: true,
        onPress: () => void moderateGuildMessage(message),
      },
      {
        label: 'Remove and mute',
        icon: VolumeX,
        isDestructive: true,
        onPress: () => setMessageToMute(message),
      },
    )
  }

  return (
    <>
      <ActionSheet
        title={isOwn ? 'Your message' : getDisplayName(sender)}
        actions={actions}
        isVisible={message !== null}
        onClose={onClose}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
      <MuteSheet
        subject={messageToMute}
        onMute={moderateGuildMessage}
        onClose={() => setMessageToMute(null)}
      />
    </>
  )
}
