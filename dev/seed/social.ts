import type { SeedContext } from './seed-context'

export async function seedSocial(_seed: SeedContext): Promise<void> {}
