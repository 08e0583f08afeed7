import type { ApiClient } from './api-client'
import { createAxiosApiClient } from './axios-api-client'
import type { SocketClient } from './socket-client'
import { createWebSocketClient } from './web-socket-client'

export interface ServerServices {
  api: ApiClient
  socket: SocketClient
}

export function createServerServices(serverUrl: string): ServerServices {
  return { api: createAxiosApiClient(serverUrl), socket: createWebSocketClient(serverUrl) }
}
