import Lock from 'lucide-react-native/icons/lock'
import { useState, type ReactElement } from 'react'

import { EmptyView, PillTabs } from '../../components/molecules'
import { Page } from '../../components/templates'
import { useSessionStore } from '../../features/account/session-store'
import { OfflineBanner } from '../account/OfflineBanner'
import { ActionLog } from './moderation/ActionLog'
import { CaseList } from './moderation/CaseList'

const TABS = [
  { value: 'reports', label: 'Reports' },
  { value: 'log', label: 'Log' },
] as const

export function ModerationScreen(): ReactElement {
  const isModerator = useSessionStore((state) => state.account?.role === 'mod')
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('reports')
  if (!isModerator) {
    return (
      <Page title="Moderation">
        <EmptyView
          icon={Lock}
          title="Moderators only"
          hint="To report a message, press and hold it in its room."
        />
      </Page>
    )
  }
  return (
    <Page
      title="Moderation"
      toolbar={
        <>
          <OfflineBanner />
          <PillTabs tabs={TABS} value={tab} onChange={setTab} />
        </>
      }
    >
      {tab === 'reports' ? <CaseList /> : <ActionLog />}
    </Page>
  )
}
