import { EFFECTS } from '../../../../core/progression/cosmetic-definitions'
import { createParticles } from '../effects/emitters'

const CARD_SIZE = { width: 358, height: 184 }

describe.each(Object.keys(EFFECTS))('the %s effect', (effectId) => {
  const particles = createParticles(effectId)
  const getPose = (particle, age) => particle.motion({ ...particle, ...CARD_SIZE, age })

  test('animates at most 24 views', () => {
    expect(particles.length).toBeLessThanOrEqual(24)
  })

  test('shows at least half of its particles while paused', () => {
    const visiblePoses = particles
      .map((particle) => getPose(particle, particle.initialAge))
      .filter(
        ({ x, y, opacity }) =>
          opacity > 0.3 && x > 0 && x < CARD_SIZE.width && y > 0 && y < CARD_SIZE.height,
      )
    expect(visiblePoses.length).toBeGreaterThanOrEqual(particles.length / 2)
  })
})
