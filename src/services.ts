import type { ServerServices } from './api/server-services'
import type { BillingService } from './native/billing-service'
import type { DeviceServices } from './native/ports'
import type { PushService } from './native/push-service'

/** Everything the app needs from outside. An entry point supplies it to `createApp`. */
export interface Services extends DeviceServices, ServerServices {
  /** The community server for support and the roadmap; Settings omits the link without one. */
  communityUrl?: string
  billing?: BillingService
  /** Without one, notifications arrive only while the socket is connected. */
  push?: PushService
}

let registeredServices: Services | null = null

export function registerServices(services: Services): void {
  registeredServices = services
}

export function getServices(): Services {
  if (!registeredServices) throw new Error('getServices() was called before registerServices()')
  return registeredServices
}
