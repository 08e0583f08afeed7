import type { Party } from '../../../../core/hunts'

export interface PartyProps {
  party: Party
  /** The signed-in member. */
  userId: string
}

export type PartyModal = 'members' | 'menu' | 'quest' | 'question' | 'meetup' | 'steps' | 'invite'
