import { useNavigation } from '@react-navigation/native'
import { useMemo, type ReactElement } from 'react'

import { summarizeBuild } from '../../../../core/builds'
import { decodeBuildCode } from '../../../../core/builds/code'
import { Touchable } from '../../../components/atoms'
import { Notice } from '../../../components/molecules'
import type { RootNavigation } from '../../../navigation/routes'
import { BuildSummaryCard } from '../../builds/BuildSummaryCard'

interface BuildAttachmentProps {
  code: string
  onLongPress: () => void
}

export function BuildAttachment({ code, onLongPress }: BuildAttachmentProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const summary = useMemo(() => {
    const build = decodeBuildCode(code)
    return build && summarizeBuild(build)
  }, [code])

  return (
    <Touchable
      aria-label={summary ? `Open build ${summary.name}` : undefined}
      onPress={() => navigation.navigate('ImportBuild', { code })}
      onLongPress={onLongPress}
      className="w-72 max-w-full"
    >
      {summary ? (
        <BuildSummaryCard summary={summary} />
      ) : (
        <Notice message="Update Whetstone to see this build." />
      )}
    </Touchable>
  )
}
