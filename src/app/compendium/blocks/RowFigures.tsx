import { dequal } from 'dequal'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import { ELEMENT_LABELS, type HornNote, type IconColor } from '../../../../core/catalog'
import { ElementMark, getIconColor, SocketMark, SocketStrip } from '../../../components/art'
import { Icon, Pips, Text } from '../../../components/atoms'
import type { RowModel } from '../../../features/compendium/model'
import { useTheme } from '../../../theme'

const SOCKET_WIDTH = 20
const MAX_STRIP_SOCKET_COUNT = 3

function getNoteColor(note: HornNote): IconColor {
  return note === 'aqua' ? 'sky' : note
}

/** Each note carries its initial, so that color is not the only cue. */
function SongNotes({ notes }: { notes: readonly HornNote[] }): ReactElement {
  const { mode, colors } = useTheme()
  return (
    <View accessible role="img" aria-label={notes.join(', ')} className="flex-row gap-1">
      {notes.map((note, index) => (
        <View
          key={index}
          className="size-5 items-center justify-center rounded-full"
          style={{ backgroundColor: getIconColor(getNoteColor(note), mode) }}
        >
          <Text variant="micro" weight="bold" isFixedSize style={{ color: colors.surface }}>
            {note.charAt(0).toUpperCase()}
          </Text>
        </View>
      ))}
    </View>
  )
}

/** One piece's sockets are one strip. Those of a whole set must be able to wrap. */
const Sockets = memo(function Sockets({
  type,
  sizes,
}: NonNullable<RowModel['sockets']>): ReactElement {
  const sockets = sizes.map((size) => ({ kind: type, size, label: `Size ${size} slot` }))
  if (sockets.length <= MAX_STRIP_SOCKET_COUNT) {
    const label = sockets.map((socket) => socket.label).join(', ')
    return <SocketStrip sockets={sockets} width={SOCKET_WIDTH} label={label} />
  }
  return (
    <View className="max-w-full flex-row flex-wrap justify-end gap-0.5">
      {sockets.map((socket, index) => (
        <SocketMark key={index} {...socket} width={SOCKET_WIDTH} />
      ))}
    </View>
  )
}, dequal)

/** The end of a row: its figures on one line and its sockets or pips below, or else a chevron. */
export function RowFigures({ row }: { row: RowModel }): ReactElement | null {
  const { value, element, weaknesses, sockets, pips, notes, link } = row
  if (notes) return <SongNotes notes={notes} />
  if (weaknesses) {
    return (
      <View className="items-end gap-0.5">
        <Text variant="micro" tone="muted">
          Weak to
        </Text>
        <View className="flex-row gap-0.5">
          {weaknesses.map((weakness, index) => (
            <ElementMark
              key={index}
              element={weakness}
              size={18}
              label={ELEMENT_LABELS[weakness]}
            />
          ))}
        </View>
      </View>
    )
  }
  if (!value && !sockets && !pips)
    return link ? <Icon source={ChevronRight} size={18} tone="muted" /> : null
  return (
    <View className={`items-end gap-0.5 ${sockets ? 'max-w-[48%]' : 'max-w-[60%]'}`}>
      {value ? (
        <View className="max-w-full flex-row items-center">
          {element && (
            <ElementMark element={element.kind} size={14} label={ELEMENT_LABELS[element.kind]} />
          )}
          {element && (
            <Text variant="caption" tone="muted" isTabular className="ml-0.5 mr-2">
              {element.value}
            </Text>
          )}
          <Text variant="label" isTabular className="text-right">
            {value}
          </Text>
        </View>
      ) : null}
      {sockets && <Sockets {...sockets} />}
      {pips && <Pips {...pips} />}
    </View>
  )
}
