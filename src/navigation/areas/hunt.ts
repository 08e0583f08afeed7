import Swords from 'lucide-react-native/icons/swords'

import { CreatePostScreen } from '../../app/hunt/CreatePostScreen'
import { HuntScreen } from '../../app/hunt/HuntScreen'
import { MatchIndicator } from '../../app/hunt/MatchIndicator'
import { MatchmakerScreen } from '../../app/hunt/MatchmakerScreen'
import { PartyRoomScreen } from '../../app/hunt/PartyRoomScreen'
import { SearchOverlay } from '../../app/hunt/SearchOverlay'
import { SoloRollScreen } from '../../app/hunt/SoloRollScreen'
import { startHuntSync } from '../../features/hunt/hunt-sync'
import type { AppArea } from '../app-area'

export const huntArea: AppArea = {
  screens: {
    Matchmaker: () => MatchmakerScreen,
    PartyRoom: () => PartyRoomScreen,
    CreatePost: () => CreatePostScreen,
    SoloRoll: () => SoloRollScreen,
  },
  tab: { name: 'Hunt', icon: Swords, getScreen: () => HuntScreen, Badge: MatchIndicator },
  finishStart: () => startHuntSync(),
  Overlay: SearchOverlay,
}
