import {
  getArtianRules,
  listHornMelodies,
  REINFORCEMENT_KINDS,
  type Ammo,
  type Weapon,
} from '../../../../core/catalog'
import { capitalize } from '../../../../core/common/strings'
import { getDisplayedElement } from '../../formatting/equipment'
import { formatCount } from '../../formatting/numbers'
import { joinParts } from '../../formatting/text'
import { buildSection } from '../blocks'
import type { Block, RowModel } from '../model'

/** What is particular to the weapon's type and fits on one line each. */
export function buildTraitRows({ traits, artian }: Weapon): RowModel[] {
  const { phial, shelling, kinsectLevel, coatings, specialAmmo, horn } = traits
  const artianValue = artian?.gogmaFocus === null ? 'Set by its element' : undefined
  const values = {
    Phial:
      phial &&
      (artianValue ??
        (phial.value ? `${phial.name} ${getDisplayedElement(phial.value)}` : phial.name)),
    Shelling: shelling && `${artianValue ?? shelling.name}, level ${shelling.level}`,
    'Kinsect level': kinsectLevel?.toString(),
    Coatings: coatings && (coatings.join(', ') || 'None'),
    'Special ammo': specialAmmo,
    'Echo bubble': horn?.echoBubble,
    'Echo wave': horn?.echoWave,
  }
  return Object.entries(values).flatMap(([title, value]) => (value ? [{ title, value }] : []))
}

function buildAmmoRow({ name, level, capacity, isRapid }: Ammo): RowModel {
  return {
    title: name,
    subtitle: joinParts(`Level ${level}`, isRapid && 'Rapid fire'),
    value: formatCount(capacity, 'round'),
  }
}

function buildReinforcementSection({ type, artian }: Weapon): Block[] {
  if (!artian) return []
  const { weaponTypes, reinforcementCount, maxReinforcements } = getArtianRules()
  const grade = artian.gogmaFocus ? 'gogma' : 'artian'
  const rows = REINFORCEMENT_KINDS.flatMap((kind) => {
    const amounts = Object.values(weaponTypes[type][grade][kind] ?? {}).map((amount) =>
      kind === 'element' ? getDisplayedElement(amount) : amount,
    )
    if (amounts.length === 0) return []
    return {
      title: capitalize(kind),
      subtitle: `At most ${maxReinforcements[grade][kind]}`,
      value: `+${amounts.join(' / ')}${kind === 'affinity' ? '%' : ''}`,
    }
  })
  return buildSection('Reinforcements', rows, `It takes ${reinforcementCount}`)
}

export function buildTraitSections(weapon: Weapon): Block[] {
  const { horn, ammo = [] } = weapon.traits
  const songs = (horn && listHornMelodies()[horn.melodyIndex]?.songs) ?? []
  return [
    ...buildSection(
      'Songs',
      songs.map(({ name, notes }) => ({ title: name, notes })),
    ),
    ...buildSection('Ammo', ammo.map(buildAmmoRow), 'Per magazine'),
    ...buildReinforcementSection(weapon),
  ]
}
