import type { huntErrors } from '../../../core/contract/hunt'

export const HUNT_ERROR_MESSAGES: Record<keyof typeof huntErrors, string> = {}
