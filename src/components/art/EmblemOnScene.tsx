import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { LocaleId } from '../../../core/catalog'
import { useTheme } from '../../theme'
import { LocaleScene } from './LocaleScene'
import { MonsterEmblem } from './MonsterEmblem'

const LEFT_TO_RIGHT = { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } }

interface EmblemOnSceneProps {
  monsterId?: string | null
  localeId: LocaleId
  emblemSize: number
}

/** The scrim extends to the emblem at any card width, so long text keeps its contrast. */
export function EmblemOnScene({
  monsterId,
  localeId,
  emblemSize,
}: EmblemOnSceneProps): ReactElement {
  const { page } = useTheme().colors
  const scrimColor = `${page}b3`
  return (
    <View className="flex-1 flex-row">
      <LocaleScene localeId={localeId} />
      <LinearGradient {...LEFT_TO_RIGHT} colors={[`${page}99`, scrimColor]} style={{ flex: 1 }} />
      <LinearGradient
        {...LEFT_TO_RIGHT}
        colors={[scrimColor, `${page}00`]}
        locations={[0, 0.6]}
        style={{ justifyContent: 'center', paddingRight: 8 }}
      >
        <MonsterEmblem monsterId={monsterId} size={emblemSize} />
      </LinearGradient>
    </View>
  )
}
