import { useMutation } from '@tanstack/react-query'
import Crown from 'lucide-react-native/icons/crown'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import UserX from 'lucide-react-native/icons/user-x'
import { useState, type ReactElement } from 'react'

import { Button } from '../../components/atoms'
import { Notice, Row, RowGroup, ToggleRow } from '../../components/molecules'
import { ScrollPage } from '../../components/templates'
import { describeError } from '../../features/connection'
import { requestConfirmation } from '../../features/feedback/confirmation'
import { showToast } from '../../features/feedback/toasts'
import { deleteAccount } from '../../features/settings/account-data'
import type { ScreenProps } from '../../navigation/routes'
import { AccountGate } from '../account/AccountGate'
import { OfflineBanner } from '../account/OfflineBanner'
import { ExportDataRow } from './ExportDataRow'

const TITLE = 'Delete account'

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const [eraseMessages, setEraseMessages] = useState(false)
  const { mutate, isPending, error } = useMutation({
    mutationFn: deleteAccount,
    onSuccess() {
      navigation.popTo('Tabs')
      showToast({ tone: 'success', message: 'Your account was deleted' })
    },
  })

  async function confirmDeletion(displayName: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${displayName}?`,
      message: 'Your card, builds and cosmetics will be gone for good. This can’t be undone.',
      confirmLabel: 'Delete forever',
      isDestructive: true,
    })
    if (isConfirmed) mutate({ eraseMessages })
  }

  return (
    <AccountGate title={TITLE} allowsBanned>
      {({ displayName }) => (
        <ScrollPage
          title={TITLE}
          toolbar={<OfflineBanner />}
          footer={
            <>
              {error && (
                <Notice tone="danger" icon={TriangleAlert} message={describeError(error)} />
              )}
              <Button
                label="Delete my account"
                variant="danger"
                isBusy={isPending}
                onPress={() => void confirmDeletion(displayName)}
              />
            </>
          }
        >
          <RowGroup>
            <Row
              icon={UserX}
              title="Erased for good"
              subtitle="Your profile, email address, marks, cosmetics, friendships, posts and pictures. Your builds go too, from the server and this phone."
            />
            <Row
              icon={Crown}
              title="Handed on"
              subtitle="If you lead a party or own a guild, another member takes over."
            />
            <Row
              icon={MessageCircle}
              title="Kept without your name"
              subtitle="Your messages show as from “Deleted hunter”."
            />
            <ToggleRow
              role="checkbox"
              title="Also erase the text of my messages"
              isChecked={eraseMessages}
              onChange={setEraseMessages}
            />
          </RowGroup>
          <RowGroup>
            <ExportDataRow />
          </RowGroup>
        </ScrollPage>
      )}
    </AccountGate>
  )
}
