import { normalizeDiscordName } from '../contract/card'
import { HUNTER_ID_ALPHABET, HUNTER_ID_LENGTH } from '../contract/hunter'

const HUNTER_ID_PATTERN = new RegExp(`^[${HUNTER_ID_ALPHABET}]{${HUNTER_ID_LENGTH}}$`)
const MIN_DISCORD_NAME_LENGTH = 2

interface HunterQuery {
  hunterId: string | null
  discordNames: string[]
}

/** Every reading of typed or pasted text. Eight letters can be both an ID and a Discord name. */
export function parseHunterQuery(text: string): HunterQuery {
  const name = normalizeDiscordName(text.replace(/\p{Default_Ignorable_Code_Point}/gu, ''))
  // Phone keyboards insert a space after the period in a name such as "night.owl".
  const compactName = name.replace(/\s/g, '')
  const hunterId = compactName.replace(/^#|-/g, '').toUpperCase()
  return {
    hunterId: HUNTER_ID_PATTERN.test(hunterId) ? hunterId : null,
    discordNames: [...new Set([name, compactName])].filter(
      (candidate) => candidate.length >= MIN_DISCORD_NAME_LENGTH,
    ),
  }
}
