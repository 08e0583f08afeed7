import { useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'

import {
  ArmorGlyph,
  BrandMark,
  LocaleScene,
  MonsterEmblem,
  WeaponGlyph,
} from '../../components/art'
import { Button, Text } from '../../components/atoms'
import { useBottomInset } from '../../components/templates'
import { continueAsGuest } from '../../features/account/session-store'
import { showErrorToast } from '../../features/connection'
import { useTheme } from '../../theme'
import { BenefitRow } from './BenefitRow'
import { SignInButtons } from './SignInButtons'

const PICTURE_SIZE_DP = 40

export function WelcomeScreen(): ReactElement {
  const { colors } = useTheme()
  const bottomInset = useBottomInset()
  const isFocused = useIsFocused()
  return (
    <ScrollView className="bg-page" contentContainerStyle={{ flexGrow: 1 }} bounces={false}>
      {isFocused && <StatusBar style="light" />}
      <View className="min-h-36 flex-1">
        <LocaleScene localeId="windward-plains" />
      </View>
      <View
        className="-mt-5 gap-5 rounded-t-sheet bg-page px-6"
        style={{ paddingBottom: bottomInset }}
      >
        <View className="items-center">
          <View className="-mt-12 mb-1 rounded-full bg-page p-1.5">
            <BrandMark size={84} />
          </View>
          <Text role="heading" variant="display">
            Whetstone
          </Text>
          <Text tone="muted" className="text-center">
            A Monster Hunter Wilds companion
          </Text>
        </View>
        <View className="gap-3">
          <BenefitRow
            picture={<ArmorGlyph part="head" rarity={8} size={PICTURE_SIZE_DP} />}
            title="Sharpen your set"
            detail="Pick the skills. Get the armor that fits."
          />
          <BenefitRow
            picture={<MonsterEmblem monsterId="rathalos" size={PICTURE_SIZE_DP} />}
            title="Know the weak spot"
            detail="Monsters, gear and skills, all offline."
          />
          <BenefitRow
            picture={
              <WeaponGlyph type="hunting-horn" color={colors.brandText} size={PICTURE_SIZE_DP} />
            }
            title="Fill your party"
            detail="Meet hunters of your rank and region."
          />
        </View>
        <View className="gap-1">
          <SignInButtons />
          <Button
            label="Continue as guest"
            variant="plain"
            onPress={() => void continueAsGuest().catch(showErrorToast)}
          />
          <Text variant="micro" tone="muted" className="text-center">
            Fan-made, with no link to the game’s publisher.{'\n'}No ads, no trackers, no location.
          </Text>
        </View>
      </View>
    </ScrollView>
  )
}
