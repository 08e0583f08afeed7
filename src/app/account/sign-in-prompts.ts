import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Dices from 'lucide-react-native/icons/dices'
import Flag from 'lucide-react-native/icons/flag'
import Flame from 'lucide-react-native/icons/flame'
import Globe from 'lucide-react-native/icons/globe'
import IdCard from 'lucide-react-native/icons/id-card'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Swords from 'lucide-react-native/icons/swords'

export const SIGN_IN_PROMPTS = {
  hunt: {
    heading: {
      localeId: 'oilwell-basin',
      headline: 'Hunt together',
      detail: 'Sign in to find a party for any quest.',
    },
    benefits: [
      {
        icon: Swords,
        title: 'Matchmaker',
        detail: 'One tap finds hunters of your rank and region.',
      },
      { icon: ClipboardList, title: 'Group board', detail: 'Post a hunt, or take an open seat.' },
      { icon: Dices, title: 'Party room', detail: 'Chat, roll a quest and share your lobby.' },
    ],
  },
  chat: {
    heading: {
      localeId: 'scarlet-forest',
      headline: 'Join the campfire',
      detail: 'Sign in to talk with other hunters.',
    },
    benefits: [
      { icon: Globe, title: 'World and regional rooms', detail: 'Ask for advice, or give some.' },
      {
        icon: MessageCircle,
        title: 'Direct messages',
        detail: 'Send friends a note or a whole build.',
      },
      { icon: Flag, title: 'Guild chat', detail: 'A room of its own for your crew.' },
    ],
  },
  card: {
    heading: {
      localeId: 'rimechain-peak',
      headline: 'Make your name',
      detail: 'Sign in to get your own guild card.',
    },
    benefits: [
      {
        icon: IdCard,
        title: 'Your hunter ID',
        detail: 'Eight characters that friends can find you by.',
      },
      {
        icon: Flame,
        title: 'Daily check-ins',
        detail: 'Earn marks for themes, halos and banners.',
      },
      {
        icon: RefreshCw,
        title: 'Builds on every phone',
        detail: 'The ones you made as a guest come along.',
      },
    ],
  },
} as const
