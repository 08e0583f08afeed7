import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { SkillLevel } from '../../../../core/catalog'
import type { Relaxation } from '../../../../core/optimizer'
import { Button, Card, ProgressBar, Text } from '../../../components/atoms'
import { Notice, Section } from '../../../components/molecules'
import { cancelSearches, useSetsStore } from '../../../features/optimizer/search-stores'
import {
  describeInterruption,
  formatAddition,
  formatResultsTitle,
  formatTargetsMet,
} from '../../../features/optimizer/wording'
import { NoSolution } from './NoSolution'
import { StillFits } from './StillFits'

interface SearchStatusProps {
  extraSkill: SkillLevel | null
  onAdd: (addition: SkillLevel) => void
  onClearExtraSkill: () => void
  onRelax: (relaxation: Relaxation) => void
  onRetry: () => void
}

/** Everything between the targets and the first set. */
export function SearchStatus({
  extraSkill,
  onAdd,
  onClearExtraSkill,
  onRelax,
  onRetry,
}: SearchStatusProps): ReactElement | null {
  const { status, input: request, items: sets, progress } = useSetsStore()
  if (!request) return null
  if (status === 'complete' && sets.length === 0)
    return <NoSolution weaponType={request.weaponType} onRelax={onRelax} />

  const interruption = describeInterruption(status, sets.length)
  return (
    <View className="gap-2 pt-2">
      {status === 'running' && (
        <Card padding="tile" className="flex-row items-center gap-4">
          <View className="flex-1 gap-2">
            <Text variant="label">Searching</Text>
            <ProgressBar fraction={progress} label="Search progress" />
          </View>
          <Button label="Cancel" variant="outline" size="compact" onPress={cancelSearches} />
        </Card>
      )}
      {interruption !== null && (
        <Notice
          tone={status === 'failed' ? 'danger' : 'highlight'}
          message={interruption}
          action={{ label: 'Retry', onPress: onRetry }}
        />
      )}
      {status === 'complete' && <StillFits onAdd={onAdd} />}
      {extraSkill && (
        <Notice
          tone="brand"
          message={`Showing sets that also have ${formatAddition(extraSkill)}`}
          action={{ label: 'Show all', onPress: onClearExtraSkill }}
        />
      )}
      {sets.length > 0 && (
        <Section
          title={formatResultsTitle(status, sets.length)}
          detail={formatTargetsMet(request)}
        />
      )}
    </View>
  )
}
