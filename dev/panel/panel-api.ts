import axios from 'axios'

import type { Account } from '../../core/contract/hunter'
import type { AddressedNotification, NotificationKind } from '../../core/contract/notification'
import { SERVER_URL } from '../phone/server-url'
import type { TestLoginName } from '../seed/test-logins'

export interface MailedCode {
  email: string
  code: string
}

export type DeliveryKind = NotificationKind | 'guildInvite'

const http = axios.create({ baseURL: `${SERVER_URL}/dev` })

export async function fetchMailedCodes(): Promise<MailedCode[]> {
  return (await http.get<MailedCode[]>('/codes')).data
}

export async function createTestSession(
  name: TestLoginName,
): Promise<{ token: string; account: Account }> {
  return (await http.post<{ token: string; account: Account }>('/login', { name })).data
}

export async function reseedServer(): Promise<void> {
  await http.post('/reseed', {})
}

export async function requestDelivery(kind: DeliveryKind, userId: string): Promise<void> {
  await http.post('/deliveries', { kind, userId })
}

export async function takePushes(pushToken: string): Promise<AddressedNotification[]> {
  return (await http.post<AddressedNotification[]>('/pushes', { pushToken })).data
}
