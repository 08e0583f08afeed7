import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import { Card, Text } from '../../../components/atoms'
import { Notice, Section, SharpnessBar } from '../../../components/molecules'
import type { Block } from '../../../features/compendium/model'
import type { OpenLink } from '../use-open-link'
import { ArmorPieceCard } from './ArmorPieceCard'
import { EntryRow } from './EntryRow'
import { HitzoneTable } from './HitzoneTable'
import { RatingGrid } from './RatingGrid'

interface BlockViewProps {
  block: Block
  onOpen: OpenLink
}

function BlockContent({ block, onOpen }: BlockViewProps): ReactElement {
  switch (block.type) {
    case 'heading':
      return <Section title={block.title} detail={block.detail} />
    case 'row':
      return <EntryRow {...block} onOpen={onOpen} />
    case 'note':
      return <Notice message={block.text} />
    case 'hitzones':
      return <HitzoneTable rows={block.rows} />
    case 'ratings':
      return <RatingGrid rows={block.rows} />
    case 'armor-piece':
      return <ArmorPieceCard {...block} onOpen={onOpen} />
    case 'sharpness':
      return (
        <Card padding="tile" className="gap-3">
          {block.bars.map(({ label, summary, points }) => (
            <View key={label} className="gap-1">
              <View className="flex-row justify-between">
                <Text variant="caption" tone="muted">
                  {label}
                </Text>
                <Text variant="caption" weight="semibold">
                  {summary}
                </Text>
              </View>
              <SharpnessBar points={points} />
            </View>
          ))}
        </Card>
      )
  }
}

function getSpacingClass(block: Block): string {
  if (block.type === 'heading') return 'py-2'
  return block.type === 'row' && !block.isLast ? 'pb-0' : 'pb-2'
}

export const BlockView = memo(function BlockView(props: BlockViewProps): ReactElement {
  return (
    <View testID="page-block" className={getSpacingClass(props.block)}>
      <BlockContent {...props} />
    </View>
  )
})
