// Worklets: each runs on the UI thread once per particle and frame.

const TAU = 2 * Math.PI

export interface ParticleInput {
  /** The elapsed share of the particle's lifetime, from 0 to 1. */
  age: number
  /** Two values from 0 to 1 that are fixed for a particle and differ between particles. */
  spread: number
  variation: number
  width: number
  height: number
}

export interface ParticlePose {
  x: number
  y: number
  opacity: number
  rotationDeg?: number
  scaleX?: number
  scaleY?: number
}

export type ParticleMotion = (input: ParticleInput) => ParticlePose

export function moveEmber({ age, spread, variation, width, height }: ParticleInput): ParticlePose {
  'worklet'
  const scale = 1 - 0.6 * age
  const flicker = 0.8 + 0.2 * Math.sin((age * 9 + variation) * TAU)
  return {
    x: spread * width + age * 36 + 12 * Math.sin((age * 1.5 + variation) * TAU),
    y: height * (1.05 - age * 1.05),
    opacity: Math.min(1, age * 10, (1 - age) * 3) * flicker,
    rotationDeg: age * 300,
    scaleX: scale,
    scaleY: scale,
  }
}

export function moveSnowflake({
  age,
  spread,
  variation,
  width,
  height,
}: ParticleInput): ParticlePose {
  'worklet'
  return {
    x: spread * width + 14 * Math.sin((age + variation) * TAU),
    y: height * (age * 1.2 - 0.1),
    opacity: 0.5 + 0.45 * variation,
    rotationDeg: (spread - 0.5) * age * 540,
  }
}

export function moveSand({ age, spread, variation, width, height }: ParticleInput): ParticlePose {
  'worklet'
  const wave = (age + variation) * TAU
  return {
    x: width * (age * 1.4 - 0.2),
    y: spread * height + 10 * Math.sin(wave),
    opacity: Math.min(1, age * 5, (1 - age) * 5),
    rotationDeg: 8 * Math.cos(wave),
    scaleX: 1.4,
  }
}

export function movePetal({ age, spread, variation, width, height }: ParticleInput): ParticlePose {
  'worklet'
  return {
    x: width * (spread * 1.4 - age * 0.45) + 16 * Math.sin((age * 2 + variation) * TAU),
    y: height * (age * 1.2 - 0.1),
    opacity: 0.95,
    rotationDeg: (spread + age) * 420,
    scaleX: Math.cos((age * 2.5 + variation) * TAU),
  }
}

export function moveBubble({ age, spread, variation, width, height }: ParticleInput): ParticlePose {
  'worklet'
  const popProgress = Math.max(0, age - 0.96) / 0.04
  const scale = 0.5 + 0.5 * age + 0.5 * popProgress
  const wobble = 0.06 * Math.sin((age * 6 + variation) * TAU)
  return {
    x: spread * width + 10 * Math.sin((age * 2 + variation) * TAU),
    y: height * (1.15 - age * (1.05 - 0.35 * variation)),
    opacity: Math.max(0, 1 - popProgress),
    scaleX: scale + wobble,
    scaleY: scale - wobble,
  }
}

export function moveRaindrop({
  age,
  spread,
  variation,
  width,
  height,
}: ParticleInput): ParticlePose {
  'worklet'
  const y = height * (age * 1.6 - 0.3)
  return { x: spread * width * 1.1 - y / 4, y, opacity: 0.4 + 0.5 * variation, rotationDeg: 14 }
}

/** One flash per lifetime, which keeps the effect far below three flashes a second. */
export function moveLightning({ age, spread, width, height }: ParticleInput): ParticlePose {
  'worklet'
  return {
    x: width * (0.55 + 0.4 * spread),
    y: height * 0.42,
    opacity: Math.max(0, 1 - age / 0.09),
    scaleX: spread > 0.5 ? -1 : 1,
  }
}

/** A ballistic arc from the bottom right corner, pointing along its velocity. */
export function moveSpark({ age, spread, variation, width, height }: ParticleInput): ParticlePose {
  'worklet'
  const velocityX = -width * (0.1 + 0.6 * spread)
  const velocityY = -height * (1.3 + 1.2 * variation)
  const gravity = height * 3.2
  return {
    x: width * 0.97 + velocityX * age,
    y: height + velocityY * age + (gravity * age * age) / 2,
    opacity: Math.min(1, age * 20, (1 - age) * 2.5),
    rotationDeg: (Math.atan2(velocityY + gravity * age, velocityX) / TAU) * 360,
    scaleX: 1.3 - age * 0.8,
  }
}

export function moveScoutfly({
  age,
  spread,
  variation,
  width,
  height,
}: ParticleInput): ParticlePose {
  'worklet'
  const orbit = (age * 5 + spread) * TAU
  const orbitRadius = 5 + 14 * variation
  const trailY = height * (0.42 - 0.24 * Math.sin(age * 1.25 * TAU))
  return {
    x: width * age + orbitRadius * Math.cos(orbit),
    y: trailY + orbitRadius * Math.sin(orbit),
    opacity: Math.min(1, age * 8, (1 - age) * 8) * (0.75 + 0.25 * Math.sin(orbit * 2)),
  }
}
