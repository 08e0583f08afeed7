import { randomUUID } from 'node:crypto'

import { describeOnEachStore, describeOnPostgres } from '../../../../test/server/suite'
import { waitUntil } from '../../../../test/server/wait-until'
import { lockHunter, updateHunter } from '../../accounts/hunters'
import { runOnce } from '../../accounts/run-once'

async function addCurrency(tx, userId) {
  const { currency } = await lockHunter(tx, userId)
  return (await updateHunter(tx, userId, { currency: currency + 1 })).currency
}

describeOnEachStore(
  'transactions',
  (backend) => {
    const failAfter = (work) =>
      expect(
        backend.context.transaction(async (tx) => {
          await work(tx)
          throw new Error('rolled back')
        }),
      ).rejects.toThrow('rolled back')

    it('sends events to a socket on another server after the commit', async () => {
      const hunter = await backend.createHunter()
      const socket = await hunter.via(backend.servers[1]).connect()
      await backend.context.transaction((tx) => addCurrency(tx, hunter.id))
      expect(await socket.waitFor('account.update')).toMatchObject({ currency: 1, version: 2 })
    })

    it('undoes writes on a rollback, nested transactions included', async () => {
      const hunter = await backend.createHunter()
      await failAfter((tx) => tx.transaction((nested) => addCurrency(nested, hunter.id)))
      expect(await hunter.call('getAccount')).toMatchObject({ currency: 0 })
    })

    it('restores rows deleted by a cascade on a rollback', async () => {
      const hunter = await backend.createHunter()
      await failAfter((tx) => tx.stores.hunters.delete(hunter.id))
      expect(await hunter.call('getAccount')).toMatchObject({ id: hunter.id })
    })

    it('sends no event after a rollback', async () => {
      const hunter = await backend.createHunter()
      const socket = await hunter.connect()
      await failAfter((tx) => updateHunter(tx, hunter.id, { xp: 1 }))
      await updateHunter(backend.context, hunter.id, { xp: 2 })
      expect(await socket.waitFor('account.update')).toMatchObject({ xp: 2 })
    })

    it('loses no update when locked writes race', async () => {
      const hunter = await backend.createHunter()
      await Promise.all(
        Array.from({ length: 20 }, (_, index) =>
          backend.servers[index % 2].context.transaction((tx) => addCurrency(tx, hunter.id)),
        ),
      )
      expect(await hunter.call('getAccount')).toMatchObject({ currency: 20 })
    })

    it('answers racing repeats of a request id with the first result', async () => {
      const hunter = await backend.createHunter()
      const request = { userId: hunter.id, requestId: randomUUID() }
      const results = await Promise.all(
        Array.from({ length: 4 }, (_, index) =>
          runOnce(backend.servers[index % 2].context, request, (tx) => addCurrency(tx, hunter.id)),
        ),
      )
      expect(results).toEqual([1, 1, 1, 1])
    })
  },
  { serverCount: 2 },
)

describeOnPostgres('transactions', (backend) => {
  it('runs the victim of a deadlock again', async () => {
    const [first, second] = await backend.createHunters(2)
    let lockCount = 0
    const updateInOrder = (hunters) =>
      backend.context.transaction(async (tx) => {
        await addCurrency(tx, hunters[0].id)
        lockCount++
        await waitUntil(() => lockCount >= 2)
        await addCurrency(tx, hunters[1].id)
      })
    await Promise.all([updateInOrder([first, second]), updateInOrder([second, first])])
    expect(lockCount).toBeGreaterThan(2)
    expect(await first.call('getAccount')).toMatchObject({ currency: 2 })
  })
})
