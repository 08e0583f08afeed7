import type { SeedContext } from './seed-context'

export async function seedModeration(_seed: SeedContext): Promise<void> {}
