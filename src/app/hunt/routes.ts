export type HuntRoutes = {
  Matchmaker: { questId?: string; monsterId?: string } | undefined
  PartyRoom: { partyId: string }
}
