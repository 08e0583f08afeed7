import axios from 'axios'

import { waitUntil } from '../../../test/server/wait-until'
import { createApiCaller } from '../../client/http-caller'
import { startDevServer } from '../dev-server'

describe('the development server’s social tools', () => {
  let server
  const post = async (path, body) => (await axios.post(`${server.url}/dev/${path}`, body)).data

  async function signInAs(name) {
    const { account, token } = await post('login', { name })
    return { ...account, call: createApiCaller(server.url, token) }
  }

  beforeAll(async () => {
    server = await startDevServer({ host: '127.0.0.1', port: 0 })
  })
  afterAll(() => server?.close())

  it.each(['partyInvite', 'directMessage', 'friendRequest'])(
    'pushes a %s on request',
    async (kind) => {
      const { id: userId, call } = await signInAs('kestrel')
      await call('setPushToken', { pushToken: kind })
      await post('deliveries', { kind, userId })
      const push = await waitUntil(
        async () => (await post('pushes', { pushToken: kind }))[0],
        'a push',
      )
      expect(push).toMatchObject({ kind, recipientId: userId })
    },
  )

  it('sends a guild invite on request, beside the seeded one', async () => {
    const { id: userId, call } = await signInAs('wren')
    await post('deliveries', { kind: 'guildInvite', userId })
    expect((await call('listInvites')).received).toMatchObject([
      { kind: 'guild' },
      { kind: 'guild' },
    ])
  })

  it('seeds the same friend request more often than its daily limit', async () => {
    for (let count = 0; count < 3; count++) await post('reseed', {})
    const { received } = await (await signInAs('kestrel')).call('listInvites')
    expect(received).toMatchObject([{ kind: 'friend', sender: { displayName: 'Wren' } }])
  })
})
