import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

import { getDirectRoomId } from '../../../core/chat/room-id'
import type { HunterSummary } from '../../../core/contract/hunter'
import { useUserId } from '../../features/account/session-store'
import { useRequireHunterProfile } from '../../features/card/profile-prompt'
import { useHuntStore } from '../../features/hunt/hunt-store'
import { inviteToGuild, inviteToParty } from '../../features/social/invite-actions'
import { useRecruitingGuild } from '../../features/social/queries'
import type { RootNavigation } from '../../navigation/routes'

export interface ContactActions {
  openConversation: () => void
  sendPartyInvite: () => Promise<void>
  /** Null unless the hunter can invite to a guild that the other is not in. */
  sendGuildInvite: (() => Promise<void>) | null
}

/** Returns a function that binds the ways of reaching another hunter. Call it once for a screen. */
export function useContactActions(): (hunter: HunterSummary) => ContactActions {
  const navigation = useNavigation<RootNavigation>()
  const userId = useUserId()
  const isInParty = useHuntStore((state) => state.party !== null)
  const requireProfile = useRequireHunterProfile()
  const guild = useRecruitingGuild()

  return useCallback(
    (hunter) => ({
      openConversation() {
        if (userId) navigation.navigate('ChatRoom', { roomId: getDirectRoomId(userId, hunter.id) })
      },
      async sendPartyInvite() {
        if (!isInParty && !(await requireProfile())) return
        const partyId = await inviteToParty(hunter)
        if (!isInParty && navigation.isFocused()) navigation.navigate('PartyRoom', { partyId })
      },
      sendGuildInvite: guild?.members.every(({ id }) => id !== hunter.id)
        ? () => inviteToGuild(guild, hunter)
        : null,
    }),
    [guild, isInParty, navigation, requireProfile, userId],
  )
}
