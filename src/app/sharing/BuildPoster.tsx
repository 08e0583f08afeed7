import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

import {
  computeDamage,
  computeTotals,
  resolveLoadout,
  type LoadoutTotals,
  type NamedLoadout,
} from '../../../core/builds'
import { encodeBuildCode, formatBuildLink } from '../../../core/builds/code'
import { DATA_VERSION, ELEMENT_LABELS, WEAPON_TYPE_LABELS } from '../../../core/catalog'
import { BrandMark, WeaponGlyph } from '../../components/art'
import { Badge, Text } from '../../components/atoms'
import { useDamageSwitches } from '../../features/builds/damage-switches-store'
import { getDisplayedElement } from '../../features/formatting/equipment'
import { formatNumber } from '../../features/formatting/numbers'
import { joinParts } from '../../features/formatting/text'
import { ThemeScope, useTheme } from '../../theme'
import { BuildPosterGear } from './BuildPosterGear'

const QR_CODE_SIZE = 124

function PosterHeader({ build, defense }: { build: NamedLoadout; defense: number }): ReactElement {
  const { colors } = useTheme()
  const { weapon } = resolveLoadout(build)
  const damage = computeDamage(build, useDamageSwitches())
  const figures = [
    damage && { label: 'Attack', value: formatNumber(damage.attack) },
    damage && { label: 'Affinity', value: `${formatNumber(damage.affinity)}%` },
    damage?.element && {
      label: ELEMENT_LABELS[damage.element.kind],
      value: getDisplayedElement(damage.element.value),
    },
    { label: 'Defense', value: defense },
  ]
  const tags = [
    weapon ? WEAPON_TYPE_LABELS[weapon.type] : 'Armor only',
    build.isTranscended && 'Transcended',
  ]
  return (
    <View className="gap-3 p-4">
      <LinearGradient
        colors={[colors.surface, `${colors.brand}55`]}
        start={{ x: 0.2, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption" tone="muted">
            {joinParts(...tags)}
          </Text>
          <Text variant="heading">{build.name}</Text>
        </View>
        {weapon && <WeaponGlyph type={weapon.type} rarity={weapon.rarity} size={56} />}
      </View>
      <View className="flex-row flex-wrap items-end justify-between gap-x-1 gap-y-1">
        {damage && (
          <View>
            <Text variant="micro">Effective raw</Text>
            <Text variant="display" tone="highlight">
              {formatNumber(damage.effectiveRaw)}
            </Text>
          </View>
        )}
        {figures.map(
          (figure) =>
            figure && (
              <View key={figure.label} className="pb-0.5">
                <Text variant="micro">{figure.label}</Text>
                <Text variant="subtitle" weight="bold">
                  {figure.value}
                </Text>
              </View>
            ),
        )}
      </View>
    </View>
  )
}

function PosterSkills({ skills, bonuses }: LoadoutTotals): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1">
      {bonuses.map(
        ({ skill, activeTier }) =>
          activeTier && <Badge key={skill.id} label={activeTier.name} tone="highlight" />,
      )}
      {skills.map(({ skill, level }) => (
        <Badge
          key={skill.id}
          label={`${skill.name} ${level}`}
          tone={level === skill.maxLevel ? 'brand' : 'muted'}
        />
      ))}
    </View>
  )
}

function PosterFooter({ build }: { build: NamedLoadout }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 bg-surface p-4">
      <View className="flex-1 gap-1">
        <BrandMark size={40} />
        <Text variant="title" weight="bold" isFixedSize>
          Whetstone
        </Text>
        <Text variant="caption" tone="muted">
          Scan to open this build
        </Text>
        <Text variant="micro" tone="muted">
          Game version {DATA_VERSION}
        </Text>
      </View>
      <View className="rounded-note p-2" style={{ backgroundColor: 'white' }}>
        <QRCode value={formatBuildLink(encodeBuildCode(build))} size={QR_CODE_SIZE} ecl="L" />
      </View>
    </View>
  )
}

/** A whole build on one dark card. The shared picture adds the brand mark and a QR code. */
export function BuildPoster({
  build,
  hasQrCode = false,
}: {
  build: NamedLoadout
  hasQrCode?: boolean
}): ReactElement {
  const totals = computeTotals(build)
  return (
    <ThemeScope
      mode="dark"
      testID="build-poster"
      className="overflow-hidden border border-border bg-page"
      style={{ borderRadius: hasQrCode ? 0 : 14 }}
    >
      <PosterHeader build={build} defense={totals.defense} />
      <View className="gap-4 p-4">
        <BuildPosterGear loadout={build} />
        <PosterSkills {...totals} />
      </View>
      {hasQrCode && <PosterFooter build={build} />}
    </ThemeScope>
  )
}
