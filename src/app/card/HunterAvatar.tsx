import type { ReactElement } from 'react'

import type { HunterSummary } from '../../../core/contract/hunter'
import { Avatar } from '../../components/cosmetics'

interface HunterAvatarProps {
  /** Null for a deleted account. */
  hunter: Pick<HunterSummary, 'mainWeapon' | 'equipped'> | null
  size?: number
  haloOverhang?: number
  /** Lets a halo rotate. Lists leave it off. */
  isPlaying?: boolean
}

export function HunterAvatar({ hunter, size = 40, ...haloProps }: HunterAvatarProps): ReactElement {
  return (
    <Avatar
      weaponType={hunter?.mainWeapon ?? null}
      themeId={hunter?.equipped.theme ?? null}
      haloId={hunter?.equipped.halo ?? null}
      size={size}
      {...haloProps}
    />
  )
}
