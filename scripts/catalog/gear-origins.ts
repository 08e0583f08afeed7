import type { CatalogRecord } from '../../core/catalog/types'
import { requireValue } from './source'

/** Armor families and weapon trees that are not named exactly after their monster. */
const MONSTER_NAME_BY_GEAR_NAME: Record<string, string> = {
  'Bale Armor': 'Omega Planetes',
  Blango: 'Blangonga',
  Conga: 'Congalala',
  Dahaad: 'Jin Dahaad',
  'Dark Knight': 'Omega Planetes',
  Gore: 'Gore Magala',
  'Guardian Ebony': 'Guardian Ebony Odogaron',
  'Guardian Fulgur': 'Guardian Fulgur Anjanath',
  'Kut-Ku': 'Yian Kut-Ku',
  Numinous: 'Zoh Shia',
  Omega: 'Omega Planetes',
  'Omega Attire': 'Omega Planetes',
}

export function findOriginMonsterId(monsters: CatalogRecord[], gearName: string): string | null {
  const fullName = gearName.replace(/^G\. /, 'Guardian ')
  const alias = MONSTER_NAME_BY_GEAR_NAME[fullName]
  const monster = monsters.find(({ name }) => name === (alias ?? fullName))
  return alias ? requireValue(monster, `monster named ${alias}`).id : (monster?.id ?? null)
}
