import { useNavigation } from '@react-navigation/native'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import X from 'lucide-react-native/icons/x'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import {
  DATA_VERSION,
  findEntry,
  listMonsters,
  LOCALE_IDS,
  LOCALE_LABELS,
  WEAPON_TYPE_LABELS,
  WEAPON_TYPES,
  type Monster,
  type WeaponType,
} from '../../../../core/catalog'
import { LocaleScene, MonsterEmblem, WeaponGlyph } from '../../../components/art'
import { Card, Chip, Deferred, Text, Touchable, useDeferredTail } from '../../../components/atoms'
import { ArtCard, ChipRow, Row, RowGroup, Section } from '../../../components/molecules'
import { createLocaleLink } from '../../../features/compendium/blocks'
import { useHistoryStore } from '../../../features/compendium/history-store'
import type { RootNavigation } from '../../../navigation/routes'
import { useTheme } from '../../../theme'
import { EntryPicture } from '../blocks/EntryPicture'
import { useOpenLink } from '../use-open-link'

const ON_SCREEN_WEAPON_TYPE_COUNT = 6
const ON_SCREEN_MONSTER_COUNT = 24

const RecentChip = memo(function RecentChip({ id }: { id: string }): ReactElement | null {
  const openLink = useOpenLink()
  const entry = findEntry(id)
  if (!entry) return null
  return (
    <Chip
      label={entry.record.name}
      leading={<EntryPicture entry={entry} size={20} />}
      onPress={() => openLink({ entryId: id })}
    />
  )
})

function RecentPages(): ReactElement | null {
  const recentIds = useHistoryStore((state) => state.recentIds)
  if (recentIds.length === 0) return null
  return (
    <View testID="recent-pages" className="pt-2">
      <Section title="Recent" />
      <ChipRow>
        {recentIds.map((id) => (
          <RecentChip key={id} id={id} />
        ))}
        <Chip
          label="Clear"
          accessibilityLabel="Clear recent pages"
          trailingIcon={X}
          onPress={() => useHistoryStore.getState().clearRecents()}
        />
      </ChipRow>
    </View>
  )
}

/** What the tab shows above the bookmarks while nothing is typed. */
export const HomeHeader = memo(function HomeHeader({
  hasBookmarks,
}: {
  hasBookmarks: boolean
}): ReactElement {
  return (
    <View>
      <RecentPages />
      {hasBookmarks && (
        <View className="py-2">
          <Section title="Bookmarks" />
        </View>
      )}
    </View>
  )
})

function WeaponTypeTile({ weaponType }: { weaponType: WeaponType }): ReactElement {
  const openLink = useOpenLink()
  const { colors } = useTheme()
  return (
    <Card
      padding="none"
      onPress={() => openLink({ listing: { category: 'weapons', filters: { weaponType } } })}
      className="w-[72px] items-center gap-1 px-1 py-2"
    >
      <WeaponGlyph type={weaponType} color={colors.brandText} size={34} />
      <View className="flex-1 justify-center">
        <Text variant="micro" weight="semibold" isFixedSize className="text-center">
          {WEAPON_TYPE_LABELS[weaponType]}
        </Text>
      </View>
    </Card>
  )
}

function MonsterTile({ monster: { id, name } }: { monster: Monster }): ReactElement {
  const openLink = useOpenLink()
  return (
    <Touchable
      aria-label={name}
      onPress={() => openLink({ entryId: id })}
      className="w-1/4 items-center gap-1 py-1.5"
    >
      <MonsterEmblem monsterId={id} size={58} />
      <Text variant="micro" weight="semibold" isFixedSize className="text-center">
        {name.replace('Guardian ', 'G. ')}
      </Text>
    </Touchable>
  )
}

/** What the tab shows below the bookmarks while nothing is typed. */
export const HomeFooter = memo(function HomeFooter(): ReactElement {
  const openLink = useOpenLink()
  const weaponTypes = useDeferredTail(WEAPON_TYPES, ON_SCREEN_WEAPON_TYPE_COUNT)
  const monsters = useDeferredTail(listMonsters(), ON_SCREEN_MONSTER_COUNT)
  const navigation = useNavigation<RootNavigation>()
  return (
    <View className="gap-4 pt-3">
      <Section title="Weapon types">
        <ChipRow>
          {weaponTypes.map((weaponType) => (
            <WeaponTypeTile key={weaponType} weaponType={weaponType} />
          ))}
        </ChipRow>
      </Section>
      <Section title="Large monsters" detail="Weak spots, rewards and gear">
        <Card testID="monster-grid" padding="none" className="flex-row flex-wrap px-0.5 py-2">
          {monsters.map((monster) => (
            <MonsterTile key={monster.id} monster={monster} />
          ))}
        </Card>
      </Section>
      <Deferred>
        <Section title="Locales" detail="Who lives where">
          <ChipRow>
            {LOCALE_IDS.map((id) => (
              <View key={id} className="w-56">
                <ArtCard
                  minHeight={88}
                  background={<LocaleScene localeId={id} />}
                  onPress={() => openLink(createLocaleLink(id))}
                >
                  <Text variant="label" className="w-3/4">
                    {LOCALE_LABELS[id]}
                  </Text>
                </ArtCard>
              </View>
            ))}
          </ChipRow>
        </Section>
        <RowGroup>
          <Row
            icon={ScrollText}
            title="Game data and credits"
            subtitle={`Version ${DATA_VERSION}, stored on this phone`}
            onPress={() => navigation.navigate('Credits')}
          />
        </RowGroup>
      </Deferred>
    </View>
  )
})
