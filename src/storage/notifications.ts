import { array, boolean, object, string } from 'yup'

import { NOTIFICATION_KINDS } from '../../core/contract/notification'
import { defineStoredValue } from './stored-value'

export const storedNotificationSettings = defineStoredValue({
  key: 'notification-settings',
  version: 1,
  schema: object({
    mutedKinds: array(string().oneOf(NOTIFICATION_KINDS).required()).required(),
    hasRequestedPermission: boolean().required(),
  }),
})

export const storedNotificationHistory = defineStoredValue({
  key: 'notification-history',
  version: 1,
  schema: array(string().required()).required(),
})
