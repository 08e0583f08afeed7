import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ELEMENT_LABELS, type HornNote, type IconColor } from '../../../../core/catalog'
import { ElementMark, getIconColor, SocketMark } from '../../../components/art'
import { Icon, Pips, Text } from '../../../components/atoms'
import type { RowModel } from '../../../features/compendium/model'
import { useTheme } from '../../../theme'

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
    <View className="max-w-[60%] items-end gap-0.5">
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
          <Text variant="label" isTabular className="shrink text-right">
            {value}
          </Text>
        </View>
      ) : null}
      {sockets && sockets.sizes.length > 0 && (
        <View className="max-w-full flex-row flex-wrap justify-end gap-0.5">
          {sockets.sizes.map((size, index) => (
            <SocketMark
              key={index}
              kind={sockets.type}
              size={size}
              width={20}
              label={`Size ${size} slot`}
            />
          ))}
        </View>
      )}
      {pips && <Pips {...pips} />}
    </View>
  )
}
