import type { SeedContext } from './seed-context'

export async function seedHunt(_seed: SeedContext): Promise<void> {}
