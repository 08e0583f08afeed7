import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useState, type ReactElement } from 'react'

import type { ModerationCase } from '../../../../core/contract/moderation'
import { Text } from '../../../components/atoms'
import { EmptyView } from '../../../components/molecules'
import { PageList } from '../../../components/templates'
import { useApiQuery } from '../../../features/connection'
import { decideCase } from '../../../features/moderation/actions'
import { QueryPlaceholder } from '../../shell/QueryPlaceholder'
import { ImageSheet } from '../room/ImageSheet'
import { CaseCard } from './CaseCard'
import { MuteSheet } from './MuteSheet'

const REFRESH_INTERVAL_MS = 30_000

export function CaseList(): ReactElement {
  const { data, error, refetch } = useApiQuery(
    'getModerationQueue',
    {},
    {
      // Only while it is empty, so that a case never moves under the moderator's thumb.
      refetchInterval: ({ state }) => state.data?.caseCount === 0 && REFRESH_INTERVAL_MS,
    },
  )
  const [caseToMute, setCaseToMute] = useState<ModerationCase | null>(null)
  const [uploadId, setUploadId] = useState<string | null>(null)

  if (!data) return <QueryPlaceholder subject="reports" query={{ error, refetch }} />
  if (data.caseCount === 0)
    return <EmptyView icon={ShieldCheck} title="All clear" hint="New reports will show up here." />
  return (
    <>
      <PageList
        data={data.cases}
        keyExtractor={(moderationCase) => moderationCase.subjectId}
        renderItem={({ item }) => (
          <CaseCard moderationCase={item} onMute={setCaseToMute} onOpenImage={setUploadId} />
        )}
        ListHeaderComponent={
          <Text variant="caption" tone="muted" className="pb-2">
            {`${data.caseCount} waiting. Mute and Ban also remove the message.`}
          </Text>
        }
      />
      <MuteSheet
        subject={caseToMute}
        onMute={(subject, minutes) => decideCase(subject, 'mute', minutes)}
        onClose={() => setCaseToMute(null)}
      />
      <ImageSheet uploadId={uploadId} onClose={() => setUploadId(null)} />
    </>
  )
}
