import type { ReactElement } from 'react'

import type { ResolvedSocket, Socket } from '../../../../core/builds'
import { SocketStrip } from '../../../components/art'

interface SocketMarksProps {
  sockets: readonly (Socket & Partial<Pick<ResolvedSocket, 'decoration'>>)[]
}

export function SocketMarks({ sockets }: SocketMarksProps): ReactElement {
  return (
    <SocketStrip
      sockets={sockets.map(({ type, size, decoration }) => ({
        kind: type,
        size,
        color: decoration?.color,
      }))}
      label={sockets.map(({ type, size }) => `Size ${size} ${type} slot`).join(', ')}
    />
  )
}
