import { describeOnEachStore } from '../../../../test/server/suite'
import { listReceived } from './support'

describeOnEachStore(
  'notifications',
  (backend) => {
    let sender, recipient

    async function listPushesAfterRequest() {
      await sender.call('requestFriend', { userId: recipient.id })
      await backend.settle()
      return backend.pushes
    }

    beforeEach(async () => {
      ;[sender, recipient] = await backend.createHunters(2)
      await recipient.call('setPushToken', { pushToken: 'phone' })
    })

    it('sends one notification to a socket on another server and to the push token', async () => {
      const socket = await recipient.via(backend.servers[1]).connect()
      const { partyId } = await sender.call('inviteToParty', { userId: recipient.id })
      const notification = await socket.waitFor('notification')
      await backend.settle()
      const [{ id }] = await listReceived(recipient)
      expect(notification).toMatchObject({
        id,
        kind: 'partyInvite',
        targetId: partyId,
        recipientId: recipient.id,
      })
      expect(backend.pushes).toEqual([{ pushToken: 'phone', notification }])
    })

    it('does not notify again for a merged duplicate', async () => {
      await listPushesAfterRequest()
      expect(await listPushesAfterRequest()).toHaveLength(1)
    })

    it.each([
      ['the hunter signs out', () => recipient.call('signOut')],
      ['the app withdraws the token', () => recipient.call('setPushToken', { pushToken: null })],
      [
        'another account takes over the phone',
        () => sender.call('setPushToken', { pushToken: 'phone' }),
      ],
    ])('stops pushing when %s', async (_, act) => {
      await act()
      expect(await listPushesAfterRequest()).toEqual([])
    })
  },
  { serverCount: 2 },
)
