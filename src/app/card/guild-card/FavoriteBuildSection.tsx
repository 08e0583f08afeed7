import Star from 'lucide-react-native/icons/star'
import { useState, type ReactElement } from 'react'

import { summarizeBuild, type NamedLoadout } from '../../../../core/builds'
import { Spinner } from '../../../components/atoms'
import { Row, RowGroup, Section } from '../../../components/molecules'
import { applyAccount } from '../../../features/account/session-store'
import { useDamageSwitches } from '../../../features/builds/damage-switches-store'
import { useApiMutation } from '../../../features/connection'
import { BuildSummaryCard } from '../../builds/BuildSummaryCard'
import { BuildPicker } from './BuildPicker'

interface FavoriteBuildSectionProps {
  buildId: string | null
  build: NamedLoadout | null
}

export function FavoriteBuildSection({ buildId, build }: FavoriteBuildSectionProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false)
  const switches = useDamageSwitches()
  const { mutate, isPending } = useApiMutation('updateProfile', { onSuccess: applyAccount })
  const openPicker = (): void => setIsPicking(true)
  return (
    <Section
      title="Favorite build"
      detail={build && !isPending ? 'Tap to change' : undefined}
      action={isPending && <Spinner />}
    >
      {build ? (
        <BuildSummaryCard summary={summarizeBuild(build, switches)} onPress={openPicker} />
      ) : (
        <RowGroup>
          <Row
            icon={Star}
            title="Choose a favorite"
            subtitle="Anyone who opens your card can import it"
            onPress={openPicker}
          />
        </RowGroup>
      )}
      <BuildPicker
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
        selectedId={build && buildId}
        onSelect={(favoriteBuildId) => mutate({ favoriteBuildId })}
      />
    </Section>
  )
}
