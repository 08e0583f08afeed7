import type { CosmeticId } from '../../../../core/progression'
import type { PARTICLE_IMAGES } from '../../../assets/particles'
import {
  moveBubble,
  moveEmber,
  moveLightning,
  movePetal,
  moveRaindrop,
  moveSand,
  moveScoutfly,
  moveSnowflake,
  moveSpark,
  type ParticleMotion,
} from './motions'

export const EFFECT_LOOP_MS = 24_000

/** Multiples of an irrational number spread evenly over 0 to 1 without forming a visible grid. */
const SPREAD_STEP = (Math.sqrt(5) - 1) / 2
const VARIATION_STEP = Math.SQRT2 - 1

type Range = readonly [min: number, max: number]

interface Emitter {
  image: keyof typeof PARTICLE_IMAGES
  motion: ParticleMotion
  count: number
  size: Range
  lifetimesPerLoop: Range
}

export interface Particle extends Pick<Emitter, 'image' | 'motion'> {
  size: number
  /** An integer, so that the loop has no seam. */
  lifetimesPerLoop: number
  initialAge: number
  spread: number
  variation: number
}

const EMITTERS: Record<CosmeticId<'effect'>, readonly Emitter[]> = {
  'drifting-embers': [
    { image: 'ember', motion: moveEmber, count: 20, size: [20, 42], lifetimesPerLoop: [4, 7] },
  ],
  snowfall: [
    {
      image: 'snowflake',
      motion: moveSnowflake,
      count: 22,
      size: [6, 18],
      lifetimesPerLoop: [2, 4],
    },
  ],
  sandstorm: [
    { image: 'sand', motion: moveSand, count: 12, size: [60, 130], lifetimesPerLoop: [7, 13] },
  ],
  'falling-petals': [
    { image: 'petal', motion: movePetal, count: 20, size: [10, 18], lifetimesPerLoop: [3, 5] },
  ],
  'bubble-dance': [
    { image: 'bubble', motion: moveBubble, count: 14, size: [16, 46], lifetimesPerLoop: [3, 5] },
  ],
  thunderstorm: [
    {
      image: 'lightning',
      motion: moveLightning,
      count: 2,
      size: [170, 190],
      lifetimesPerLoop: [4, 4],
    },
    {
      image: 'raindrop',
      motion: moveRaindrop,
      count: 22,
      size: [60, 100],
      lifetimesPerLoop: [26, 38],
    },
  ],
  'whetstone-sparks': [
    { image: 'spark', motion: moveSpark, count: 22, size: [18, 34], lifetimesPerLoop: [13, 17] },
  ],
  scoutflies: [
    {
      image: 'scoutfly',
      motion: moveScoutfly,
      count: 24,
      size: [14, 28],
      lifetimesPerLoop: [3, 4],
    },
  ],
}

function interpolateRange([min, max]: Range, fraction: number): number {
  return Math.round(min + (max - min) * fraction)
}

export function createParticles(effectId: CosmeticId<'effect'>, density = 1): Particle[] {
  return EMITTERS[effectId].flatMap(({ image, motion, size, lifetimesPerLoop, ...emitter }) => {
    const count = Math.ceil(emitter.count * density)
    return Array.from({ length: count }, (_, index) => {
      const variation = ((index + 1) * VARIATION_STEP) % 1
      return {
        image,
        motion,
        size: interpolateRange(size, variation),
        lifetimesPerLoop: interpolateRange(lifetimesPerLoop, variation),
        initialAge: index / count,
        spread: (index * SPREAD_STEP) % 1,
        variation,
      }
    })
  })
}
