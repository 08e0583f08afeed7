import type { ReactElement } from 'react'

import { isSwitchEnabled } from '../../../../core/builds'
import { ToggleRow } from '../../../components/molecules'
import { useDamageSwitchesStore } from '../../../features/builds/damage-switches-store'

interface ConditionSwitchProps {
  switchId: string
  title: string
  subtitle?: string
  leading?: ReactElement
}

export function ConditionSwitch({ switchId, ...labelProps }: ConditionSwitchProps): ReactElement {
  const { switches, changeSwitch } = useDamageSwitchesStore()
  return (
    <ToggleRow
      {...labelProps}
      isChecked={isSwitchEnabled(switches, switchId)}
      onChange={(isChecked) => changeSwitch(switchId, isChecked)}
    />
  )
}
