import IdCard from 'lucide-react-native/icons/id-card'

import { CardOverlay } from '../../app/card/CardOverlay'
import { CardScreen } from '../../app/card/CardScreen'
import { HunterCardScreen } from '../../app/card/HunterCardScreen'
import { EditProfileScreen } from '../../app/card/profile/EditProfileScreen'
import { RewardsScreen } from '../../app/card/RewardsScreen'
import { CosmeticPreviewScreen } from '../../app/card/shop/CosmeticPreviewScreen'
import { CosmeticsScreen } from '../../app/card/shop/CosmeticsScreen'
import { ShopScreen } from '../../app/card/shop/ShopScreen'
import { AppearanceScreen } from '../../app/settings/AppearanceScreen'
import { CreditsScreen } from '../../app/settings/CreditsScreen'
import { DeleteAccountScreen } from '../../app/settings/DeleteAccountScreen'
import { CommunityRulesScreen, PrivacyScreen } from '../../app/settings/PolicyScreens'
import { SettingsScreen } from '../../app/settings/SettingsScreen'
import { CardTabBadge } from '../../app/social/SocialLinks'
import { subscribeToProgression } from '../../features/card/progression-events'
import { loadAppearance } from '../../features/settings/appearance-store'
import type { AppArea } from '../app-area'

export const cardArea: AppArea = {
  tab: { name: 'Card', icon: IdCard, getScreen: () => CardScreen, Badge: CardTabBadge },
  screens: {
    HunterCard: () => HunterCardScreen,
    EditProfile: () => EditProfileScreen,
    Shop: () => ShopScreen,
    CosmeticPreview: () => CosmeticPreviewScreen,
    Cosmetics: () => CosmeticsScreen,
    Rewards: () => RewardsScreen,
    Settings: () => SettingsScreen,
    Appearance: () => AppearanceScreen,
    CommunityRules: () => CommunityRulesScreen,
    Privacy: () => PrivacyScreen,
    Credits: () => CreditsScreen,
    DeleteAccount: () => DeleteAccountScreen,
  },
  start: loadAppearance,
  finishStart: () => void subscribeToProgression(),
  Overlay: CardOverlay,
}
