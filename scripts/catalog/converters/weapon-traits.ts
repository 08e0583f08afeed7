import type { HornMelody, HornNote, WeaponTraits } from '../../../core/catalog/types'
import { toDisplayName } from '../conversions'
import { requireValue, type Source } from '../source'

export interface SourceTraits {
  phial?: string | { kind: string; raw?: number }
  shell?: string
  shell_level?: number
  kinsect_level?: number
  coatings?: string[]
  ammo?: { kind: string; level: number; capacity: number; rapid?: boolean }[]
  special_ammo?: string
  melody_id?: number
  echo_wave_id?: number | null
  echo_bubble_id?: number
}

interface SourceMelody {
  game_id: number
  notes: HornNote[]
  songs: number[]
}

interface SourceEcho {
  game_id: number
  kind: string
  name: string
}

function readMelodies(source: Source): SourceMelody[] {
  return source.read<SourceMelody[]>('mhdb/weapons/HuntingHornMelodies.json')
}

export function convertHornMelodies(source: Source): HornMelody[] {
  const songs = source.read<{ effect_id: number; name: string; notes: HornNote[] }[]>(
    'mhdb/weapons/HuntingHornSongs.json',
  )
  return readMelodies(source).map((melody) => ({
    notes: melody.notes,
    // An effect has several note sequences; a horn plays those made of its own three notes.
    songs: songs
      .filter((song) => melody.songs.includes(song.effect_id))
      .filter((song) => song.notes.every((note) => melody.notes.includes(note)))
      .map(({ name, notes }) => ({ name, notes })),
  }))
}

export function createTraitsConverter(source: Source): (weapon: SourceTraits) => WeaponTraits {
  const melodyKeys = readMelodies(source).map((melody) => melody.game_id)
  const bubbles = source.read<SourceEcho[]>('mhdb/weapons/HuntingHornEchoBubbles.json')
  const waves = source.read<SourceEcho[]>('mhdb/weapons/HuntingHornEchoWaves.json')

  function convertHorn(weapon: SourceTraits): WeaponTraits['horn'] {
    if (weapon.melody_id === undefined) return undefined
    const bubble = bubbles.find((echo) => echo.game_id === weapon.echo_bubble_id)
    const wave = waves.find((echo) => echo.game_id === weapon.echo_wave_id)
    return {
      melodyIndex: melodyKeys.indexOf(weapon.melody_id),
      echoBubble: requireValue(bubble, `echo bubble ${weapon.echo_bubble_id}`).name,
      echoWave: wave ? toDisplayName(wave.kind) : null,
    }
  }

  return (weapon) => {
    const phial = typeof weapon.phial === 'string' ? { kind: weapon.phial } : weapon.phial
    return {
      phial: phial && { name: toDisplayName(phial.kind), value: phial.raw },
      shelling: weapon.shell
        ? {
            name: toDisplayName(weapon.shell),
            level: requireValue(weapon.shell_level, 'shell_level'),
          }
        : undefined,
      kinsectLevel: weapon.kinsect_level,
      coatings: weapon.coatings?.map(toDisplayName),
      ammo: weapon.ammo?.map(({ kind, level, capacity, rapid }) => ({
        name: toDisplayName(kind),
        level,
        capacity,
        isRapid: rapid || undefined,
      })),
      specialAmmo: weapon.special_ammo && toDisplayName(weapon.special_ammo),
      horn: convertHorn(weapon),
    }
  }
}
