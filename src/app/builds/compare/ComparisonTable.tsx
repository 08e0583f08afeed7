import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { resolveLoadout, type Loadout, type ResolvedPiece } from '../../../../core/builds'
import { Badge, Deferred, Text, Touchable } from '../../../components/atoms'
import { RowGroup, Section } from '../../../components/molecules'
import {
  compareLoadouts,
  computeFigures,
  type ComparedFigure,
} from '../../../features/builds/comparison'
import { useDamageSwitches } from '../../../features/builds/damage-switches-store'
import { describePiece, PIECE_LABELS } from '../../../features/builds/format'
import { formatNumber, formatSigned } from '../../../features/formatting/numbers'
import type { RootNavigation } from '../../../navigation/routes'
import { PieceGlyph } from '../parts/PieceGlyph'
import { SocketMarks } from '../parts/SocketMarks'

function FigureCell({ figure, side }: { figure: ComparedFigure; side: 0 | 1 }): ReactElement {
  const value = figure.values[side]
  const lead = value - figure.values[side === 0 ? 1 : 0]
  return (
    <View
      className={`flex-1 flex-wrap items-center gap-1 ${side === 0 ? 'flex-row' : 'flex-row-reverse'}`}
    >
      <Text variant="label" tone={lead < 0 ? 'muted' : 'default'} isTabular>
        {formatNumber(value)}
        {figure.unit}
      </Text>
      {lead > 0 && (
        <View className="rounded-full bg-increase-wash px-1.5 py-0.5">
          <Text variant="micro" weight="bold" tone="increase" isTabular>
            {formatSigned(lead)}
          </Text>
        </View>
      )}
    </View>
  )
}

function FigureSection({
  title,
  figures,
}: {
  title: string
  figures: readonly ComparedFigure[]
}): ReactElement {
  return (
    <Section title={title}>
      <RowGroup>
        {figures.map((figure) => (
          <View
            key={figure.label}
            accessible
            testID="compared-figure"
            className="min-h-10 flex-row items-center gap-1 py-1"
          >
            <FigureCell figure={figure} side={0} />
            <Text variant="caption" className="w-2/5 text-center">
              {figure.label}
            </Text>
            <FigureCell figure={figure} side={1} />
          </View>
        ))}
      </RowGroup>
    </Section>
  )
}

function PieceCell({ loadout, piece }: { loadout: Loadout; piece: ResolvedPiece }): ReactElement {
  const decorationNames = piece.sockets.flatMap(({ decoration }) => decoration?.name ?? [])
  const navigation = useNavigation<RootNavigation>()
  const entryId = piece.isUnknown ? null : piece.itemId
  return (
    <Touchable
      disabled={entryId === null}
      onPress={() => entryId && navigation.navigate('CompendiumEntry', { id: entryId })}
      className="flex-1 gap-0.5"
    >
      {piece.name !== null && (
        <>
          <View className="flex-row items-center gap-2">
            <PieceGlyph
              kind={piece.kind}
              rarity={piece.rarity}
              weaponType={resolveLoadout(loadout).weapon?.type}
              isAppraised={piece.itemId === null}
              size={26}
            />
            <SocketMarks sockets={piece.sockets} />
          </View>
          <Text variant="label">{piece.name}</Text>
        </>
      )}
      <Text variant="caption" tone="muted">
        {[describePiece(loadout, piece), ...decorationNames].join('\n')}
      </Text>
    </Touchable>
  )
}

export function ComparisonTable({ left, right }: { left: Loadout; right: Loadout }): ReactElement {
  const switches = useDamageSwitches()
  const { sections, equipment } = compareLoadouts(
    computeFigures(left, switches),
    computeFigures(right, switches),
  )
  const [firstSection, ...otherSections] = sections.filter(({ figures }) => figures.length > 0)
  return (
    <>
      {firstSection && <FigureSection {...firstSection} />}
      <Deferred>
        {otherSections.map((section) => (
          <FigureSection key={section.title} {...section} />
        ))}
        <Section title="Equipment">
          <RowGroup>
            {equipment.map(({ pieces: [leftPiece, rightPiece], isDifferent }) => (
              <View key={leftPiece.kind} className="gap-1.5 py-3">
                <View className="flex-row items-center justify-between">
                  <Text variant="caption" weight="semibold" tone="muted">
                    {PIECE_LABELS[leftPiece.kind]}
                  </Text>
                  <Badge
                    label={isDifferent ? 'Different' : 'Same'}
                    tone={isDifferent ? 'highlight' : 'muted'}
                  />
                </View>
                <View className="flex-row gap-4">
                  <PieceCell loadout={left} piece={leftPiece} />
                  <PieceCell loadout={right} piece={rightPiece} />
                </View>
              </View>
            ))}
          </RowGroup>
        </Section>
      </Deferred>
    </>
  )
}
