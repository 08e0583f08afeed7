import type { ReactElement } from 'react'
import { View } from 'react-native'

import { LocaleScene } from '../../../components/art'
import { Touchable } from '../../../components/atoms'
import { RowLabel } from '../../../components/molecules'
import type { RowModel } from '../../../features/compendium/model'
import type { OpenLink } from '../use-open-link'
import { EntryPicture, hasEmblem } from './EntryPicture'
import { RowFigures } from './RowFigures'
import { TreeLines } from './TreeLines'

const GLYPH_SIZE = 30
const EMBLEM_SIZE = 42
const THUMBNAIL_STYLE = { width: 64, height: 36, borderRadius: 8 }

export function RowContent({ row }: { row: RowModel }): ReactElement {
  const { title, subtitle, picture, localeId, treeNode, isCurrent = false } = row
  return (
    <>
      {treeNode && <TreeLines node={treeNode} isCurrent={isCurrent} />}
      {picture && (
        <EntryPicture entry={picture} size={hasEmblem(picture) ? EMBLEM_SIZE : GLYPH_SIZE} />
      )}
      {localeId && <LocaleScene localeId={localeId} style={THUMBNAIL_STYLE} />}
      <RowLabel title={title} subtitle={subtitle} />
      <RowFigures row={row} />
    </>
  )
}

interface EntryRowProps {
  row: RowModel
  isFirst: boolean
  isLast: boolean
  onOpen: OpenLink
}

/** One slice of a card of rows, so that a long card can be virtualized. */
export function EntryRow({ row, isFirst, isLast, onOpen }: EntryRowProps): ReactElement {
  const { link, isCurrent, treeNode } = row
  // A divider would cut the lines of a tree.
  const dividerClass = treeNode ? '' : 'border-t border-t-raised'
  const frameClass = `border-x border-border ${isCurrent ? 'bg-brand-wash' : 'bg-surface'} ${isFirst ? 'rounded-t-card border-t' : dividerClass} ${isLast ? 'rounded-b-card border-b' : ''}`
  const contentClass = 'min-h-11 flex-row items-center gap-3 px-3 py-2.5'
  return (
    <View className={frameClass}>
      {link ? (
        <Touchable onPress={() => onOpen(link)} className={contentClass}>
          <RowContent row={row} />
        </Touchable>
      ) : (
        <View accessible className={contentClass}>
          <RowContent row={row} />
        </View>
      )}
    </View>
  )
}
