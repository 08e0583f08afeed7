import type { huntErrors } from '../../../core/contract/hunt'

export const HUNT_ERROR_MESSAGES: Record<keyof typeof huntErrors, string> = {
  hunter_profile_required: 'Add your hunter rank and platform to your guild card first.',
  quest_unavailable: 'That quest can’t be hunted as a party. Choose another.',
  quest_too_small: 'That quest takes fewer hunters than your party has.',
  rank_too_low: 'That quest needs a higher hunter rank.',
  rank_out_of_range: 'Your hunter rank is outside the range this party asked for.',
  crossplay_mismatch:
    'You couldn’t meet in game. Everyone needs crossplay on, or off on the same platform.',
  already_in_party: 'You’re already in a party. Leave it first.',
  party_full: 'That party is full.',
  party_closed: 'That party isn’t open to join.',
  post_closed: 'That post has closed.',
  kicked_from_party: 'You were removed from that party, so you need an invite to rejoin.',
  not_in_party: 'You’re no longer in that party.',
  not_party_leader: 'Only the party leader can do that.',
  member_not_found: 'That hunter has left the party.',
  hunt_in_progress: 'Finish the current hunt first.',
  hunt_not_started: 'The hunt hasn’t started yet.',
  vote_in_progress: 'A vote is already open. Wait for it to end.',
  vote_closed: 'That vote has ended.',
}
