import type { ReactElement } from 'react'

import { EMBLEM_IMAGES } from '../../assets/emblems'
import type { ArtProps } from './accessibility'
import { SquareImage } from './SquareImage'

const IMAGES_BY_MONSTER_ID = new Map(Object.entries(EMBLEM_IMAGES))

interface MonsterEmblemProps extends ArtProps {
  /** A large or small monster. Without one, the emblem shows claw marks. */
  monsterId?: string | null
}

export function MonsterEmblem({ monsterId, ...artProps }: MonsterEmblemProps): ReactElement {
  const emblemId = monsterId ?? 'unknown'
  const source = IMAGES_BY_MONSTER_ID.get(emblemId) ?? EMBLEM_IMAGES.unknown
  return <SquareImage source={source} recyclingKey={emblemId} {...artProps} />
}
