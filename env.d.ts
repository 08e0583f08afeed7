// Expo's own declaration types every variable as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_SERVER_URL?: string
    EXPO_PUBLIC_COMMUNITY_URL?: string
    EXPO_PUBLIC_DEV_SERVER_URL?: string
    DATABASE_URL?: string
    LAN_ADDRESS?: string
    METRO_PORT?: string
    PORT?: string
  }
}
