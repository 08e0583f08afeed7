import type { SeedContext } from './seed-context'

export async function seedChat(_seed: SeedContext): Promise<void> {}
