import MessageCircle from 'lucide-react-native/icons/message-circle'

import { ChatRoomScreen } from '../../app/chat/ChatRoomScreen'
import { ChatScreen } from '../../app/chat/ChatScreen'
import { ChatTabBadge } from '../../app/chat/ChatTabBadge'
import { ModerationScreen } from '../../app/chat/ModerationScreen'
import { startChat } from '../../features/chat/start-chat'
import type { AppArea } from '../app-area'

export const chatArea: AppArea = {
  screens: { ChatRoom: () => ChatRoomScreen, ModerationQueue: () => ModerationScreen },
  tab: { name: 'Chat', icon: MessageCircle, getScreen: () => ChatScreen, Badge: ChatTabBadge },
  finishStart: () => void startChat(),
}
