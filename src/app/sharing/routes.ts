export type SharingRoutes = {
  ImportBuild: { code?: string } | undefined
}
