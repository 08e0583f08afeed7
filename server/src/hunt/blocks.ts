import type { Context } from '../kernel/context'

/** The hunters who have blocked, or are blocked by, any of `userIds`. */
export async function listBlockPartnerIds(
  { stores }: Context,
  userIds: readonly string[],
): Promise<string[]> {
  const blocks = await stores.blocks.listInvolving(userIds)
  return blocks
    .flatMap(({ blockerId, blockedId }) => [blockerId, blockedId])
    .filter((id) => !userIds.includes(id))
}
