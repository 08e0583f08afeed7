import type { SeedContext } from './seed-context'

export async function seedCard(_seed: SeedContext): Promise<void> {}
