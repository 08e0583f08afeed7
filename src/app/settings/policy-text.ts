import Ban from 'lucide-react-native/icons/ban'
import Database from 'lucide-react-native/icons/database'
import Download from 'lucide-react-native/icons/download'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Flag from 'lucide-react-native/icons/flag'
import Handshake from 'lucide-react-native/icons/handshake'
import Lock from 'lucide-react-native/icons/lock'
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Swords from 'lucide-react-native/icons/swords'

import type { IconSource } from '../../components/atoms'

export interface Policy {
  title: string
  headline: string
  points: readonly { icon: IconSource; title: string; text: string }[]
}

export const COMMUNITY_RULES: Policy = {
  title: 'Community rules',
  headline: 'Be the hunter you’d want in your party.',
  points: [
    {
      icon: Handshake,
      title: 'Everyone faints sometimes',
      text: 'Don’t harass, threaten or mock anyone for their skill, rank or build.',
    },
    {
      icon: Ban,
      title: 'No hate, nothing explicit',
      text: 'No slurs, attacks on who someone is, or sexual or illegal content. That goes for names, notes and guild tags too.',
    },
    {
      icon: MegaphoneOff,
      title: 'No spam or selling',
      text: 'Don’t flood rooms, advertise, scam, or offer cheats, accounts or paid carries.',
    },
    {
      icon: Lock,
      title: 'Keep private things private',
      text: 'Don’t share anyone’s personal details or a party’s passcode, and don’t pretend to be someone else.',
    },
    {
      icon: Swords,
      title: 'Hunt in good faith',
      text: 'Give your real rank, turn up when you join, and say so before you leave.',
    },
    {
      icon: Flag,
      title: 'When someone breaks a rule',
      text: 'Press and hold a message, or open their card, to report or block them. Moderators can remove messages, mute and ban.',
    },
  ],
}

export const PRIVACY_POLICY: Policy = {
  title: 'Privacy',
  headline: 'No ads, no trackers, no analytics, no location.',
  points: [
    {
      icon: Smartphone,
      title: 'As a guest',
      text: 'Your builds, talismans and choices stay on this phone.',
    },
    {
      icon: Database,
      title: 'With an account',
      text: 'The server keeps your email address, profile, builds, purchases, friends, guild, parties, messages, reports and when you were last online. Your address is used only to send sign-in codes and to uphold a ban or mute.',
    },
    {
      icon: Eye,
      title: 'What other hunters see',
      text: 'Your guild card, your favorite build, and what you post. Friends and guildmates see whether you are online. Your region is the one you chose.',
    },
    {
      icon: EyeOff,
      title: 'What they don’t',
      text: 'Your email address, your marks, your other builds and whom you blocked. Your Discord username finds you only for someone who already knows it.',
    },
    {
      icon: MessageCircle,
      title: 'Messages',
      text: 'Messages are stored on the server and are not end-to-end encrypted. Moderators see a reported message and the ones around it, in direct messages too.',
    },
    {
      icon: Download,
      title: 'Take it or erase it',
      text: 'In Settings you can export your data or delete your account at any time.',
    },
    {
      icon: Ban,
      title: 'Bans and mutes',
      text: 'Deleting your account doesn’t end a ban or mute. Until it ends, the server keeps a one-way code made from your email address, only to recognize that address if it signs up again.',
    },
  ],
}
