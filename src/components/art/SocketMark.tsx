import { memo, type ReactElement } from 'react'
import { Path } from 'react-native-svg'

import type { IconColor, SocketType } from '../../../core/catalog'
import { useTheme } from '../../theme'
import { getSocketColors } from './colors'
import { GLYPH_UNITS, GlyphCanvas } from './GlyphCanvas'

/** The dash period divides an edge and the offset is half a dash, so every corner is stroked. */
const OUTLINES: Record<SocketType, { path: string; dashes: number[]; dashOffset: number }> = {
  weapon: { path: 'M3 3H21V21H3Z', dashes: [3.8, 2.2], dashOffset: 1.9 },
  armor: {
    path: 'M12 1.2 21.35 6.6v10.8L12 22.8 2.65 17.4V6.6Z',
    dashes: [3.2, 2.2],
    dashOffset: 1.6,
  },
}

/** Paths instead of text: they center exactly and do not depend on a loaded font. */
const NUMERAL_PATHS = [
  'M10 9.8 12.6 8.1v7.8',
  'M9.6 10.2C9.8 7.3 14.5 7.4 14.3 10.4 14.2 12 11.6 13.6 9.7 15.8h4.9',
  'M9.8 9.4C10.8 7.3 14.3 7.8 14.2 10Q14 11.7 11.7 11.8 14.4 11.9 14.5 13.8C14.5 16.3 10.5 16.8 9.6 14.5',
]

const SOCKET_PITCH_UNITS = 26

interface SocketShapeProps {
  /** The socket's size in the game, 1 to 3. */
  size: number
  kind: SocketType
  /** The color of the decoration in the socket. Omit it for an empty socket. */
  color?: IconColor
}

interface SocketCanvasProps {
  /** The width and height of one socket in dp. */
  width?: number
  label?: string
}

function SocketShape({
  size,
  kind,
  color,
  index,
}: SocketShapeProps & { index: number }): ReactElement {
  const { mode, colors } = useTheme()
  const { path, dashes, dashOffset } = OUTLINES[kind]
  const { fill, outline, numeral } = color
    ? getSocketColors(color, mode)
    : { fill: 'none', outline: colors.borderStrong, numeral: colors.muted }
  const transform = index === 0 ? undefined : `translate(${index * SOCKET_PITCH_UNITS} 0)`
  return (
    <>
      <Path
        d={path}
        fill={fill}
        stroke={outline}
        strokeWidth={1.3}
        strokeLinejoin="round"
        strokeDasharray={color ? undefined : dashes}
        strokeDashoffset={dashOffset}
        transform={transform}
      />
      <Path
        d={NUMERAL_PATHS[size - 1]}
        fill="none"
        stroke={numeral}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
        transform={transform}
      />
    </>
  )
}

/** Sockets side by side. They share one SVG, since Android draws each SVG into its own bitmap. */
export function SocketStrip({
  sockets,
  width = 22,
  label,
}: SocketCanvasProps & { sockets: readonly SocketShapeProps[] }): ReactElement | null {
  if (sockets.length === 0) return null
  const widthUnits = (sockets.length - 1) * SOCKET_PITCH_UNITS + GLYPH_UNITS
  return (
    <GlyphCanvas size={width} widthUnits={widthUnits} label={label}>
      {sockets.map((socket, index) => (
        <SocketShape key={index} index={index} {...socket} />
      ))}
    </GlyphCanvas>
  )
}

export const SocketMark = memo(function SocketMark({
  width,
  label,
  ...socket
}: SocketCanvasProps & SocketShapeProps): ReactElement {
  return <SocketStrip sockets={[socket]} width={width} label={label} />
})
