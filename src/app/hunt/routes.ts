import type { PostDraft } from '../../features/hunt/board/post-form'

export type HuntRoutes = {
  Matchmaker: { questId?: string; monsterId?: string } | undefined
  PartyRoom: { partyId: string }
  CreatePost: PostDraft | undefined
  SoloRoll: undefined
}
