import ListChecks from 'lucide-react-native/icons/list-checks'
import PinOff from 'lucide-react-native/icons/pin-off'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { getSkill, type WeaponType } from '../../../../core/catalog'
import type { Relaxation } from '../../../../core/optimizer'
import { ArmorGlyph, SkillGlyph, SocketMark, WeaponGlyph } from '../../../components/art'
import { Icon, Text } from '../../../components/atoms'
import { Row, RowGroup } from '../../../components/molecules'
import { useRelaxationsStore } from '../../../features/optimizer/search-stores'
import { isPending } from '../../../features/optimizer/task-store'
import { describeRelaxations, formatRelaxation } from '../../../features/optimizer/wording'
import { CheckingNote } from './CheckingNote'

interface NoSolutionProps {
  weaponType: WeaponType
  onRelax: (relaxation: Relaxation) => void
}

function renderGlyph(relaxation: Relaxation, weaponType: WeaponType): ReactElement {
  switch (relaxation.kind) {
    case 'target':
      return <SkillGlyph category={getSkill(relaxation.skillId).category} />
    case 'free-slots':
      return <SocketMark kind="armor" size={1} width={24} />
    case 'combined':
      return <Icon source={ListChecks} size={24} tone="muted" />
    case 'unpin-armor':
      return <Icon source={PinOff} size={24} tone="muted" />
    case 'unpin-weapon':
      return <WeaponGlyph type={weaponType} />
    case 'allow-high-rank':
    case 'transcend':
      return <ArmorGlyph part="chest" />
  }
}

export function NoSolution({ weaponType, onRelax }: NoSolutionProps): ReactElement {
  const { status, items: relaxations } = useRelaxationsStore()
  return (
    <View className="gap-3 pt-3">
      <View className="flex-row items-center gap-3">
        <View className="size-14 items-center justify-center rounded-full bg-accent-wash">
          <Icon source={SearchX} size={26} strokeWidth={1.75} tone="accent" />
        </View>
        <View aria-live="polite" className="flex-1">
          <Text role="heading" variant="subtitle">
            Relax a target level
          </Text>
          <Text tone="muted">{describeRelaxations(status, relaxations)}</Text>
        </View>
      </View>
      {relaxations.length > 0 && (
        <RowGroup>
          {relaxations.map((relaxation) => {
            const title = formatRelaxation(relaxation, weaponType)
            return (
              <Row
                key={title}
                title={title}
                accessibilityLabel={title.replace(/→/g, 'to')}
                leading={renderGlyph(relaxation, weaponType)}
                trailing={
                  <Text variant="label" tone="brand">
                    Apply
                  </Text>
                }
                onPress={() => onRelax(relaxation)}
              />
            )
          })}
        </RowGroup>
      )}
      {isPending(status) && <CheckingNote message="Looking for changes that work" />}
    </View>
  )
}
