import type { ReactElement } from 'react'

import brandMarkImage from '../../assets/brand/mark.webp'
import type { ArtProps } from './accessibility'
import { SquareImage } from './SquareImage'

export function BrandMark(props: ArtProps): ReactElement {
  return <SquareImage source={brandMarkImage} {...props} />
}
