import { randomUUID } from 'node:crypto'

import { COSMETIC_ITEMS, findCosmetic } from '../../../../core/progression'
import { describeOnEachStore } from '../../../../test/server/suite'

const buyItem = (hunter, itemId, requestId = randomUUID()) =>
  hunter.call('buyCosmetic', { itemId, requestId })
const equipItem = (hunter, slot, itemId) => hunter.call('equipCosmetic', { slot, itemId })
const getBalance = async (hunter) => (await hunter.call('getAccount', {})).currency

describeOnEachStore(
  'shop',
  (backend) => {
    const buyAllAtOnce = (hunter, itemIds) =>
      Promise.allSettled(
        itemIds.map((itemId, index) => buyItem(hunter.via(backend.servers[index % 2]), itemId)),
      )

    it('sells an item for the whole balance', async () => {
      const hunter = await backend.createHunter({ currency: 50 })
      expect((await buyItem(hunter, 'well-done')).currency).toBe(0)
      expect(await hunter.call('listPurchases', {})).toEqual(['well-done'])
    })

    it.each([
      ['insufficient_currency', 'well-done'],
      ['item_not_for_sale', 'gold-crown'],
      ['not_found', 'no-such-item'],
    ])('refuses with %s and changes nothing', async (code, itemId) => {
      const hunter = await backend.createHunter({ currency: 30 })
      await expect(buyItem(hunter, itemId)).rejects.toMatchObject({ code })
      expect(await getBalance(hunter)).toBe(30)
      expect(await hunter.call('listPurchases', {})).toEqual([])
    })

    it('charges once for twenty simultaneous purchases of one item', async () => {
      const hunter = await backend.createHunter({ currency: 1000 })
      const results = await buyAllAtOnce(hunter, Array(20).fill('well-done'))
      expect(results.filter(({ reason }) => reason?.code === 'item_already_owned')).toHaveLength(19)
      expect(await getBalance(hunter)).toBe(950)
    })

    it('never overdraws under twenty simultaneous purchases of different items', async () => {
      const hunter = await backend.createHunter({ currency: 900 })
      const itemIds = COSMETIC_ITEMS.filter(({ price }) => price)
        .map(({ id }) => id)
        .slice(0, 20)
      const results = await buyAllAtOnce(hunter, itemIds)
      const purchasedIds = await hunter.call('listPurchases', {})
      const spent = purchasedIds.reduce((sum, itemId) => sum + findCosmetic(itemId).price, 0)
      expect(new Set(results.map(({ reason }) => reason?.code))).toEqual(
        new Set([undefined, 'insufficient_currency']),
      )
      expect(spent).toBeLessThanOrEqual(900)
      expect(await getBalance(hunter)).toBe(900 - spent)
    })

    it('answers a retried purchase as a success without charging again', async () => {
      const hunter = await backend.createHunter({ currency: 120 })
      const requestId = randomUUID()
      await buyItem(hunter, 'well-done', requestId)
      await buyItem(hunter, 'well-done', requestId)
      expect(await getBalance(hunter)).toBe(70)
    })

    it('tells the hunter’s other devices about a purchase', async () => {
      const hunter = await backend.createHunter({ currency: 50 })
      const socket = await hunter.via(backend.servers[1]).connect()
      await buyItem(hunter, 'well-done')
      expect(await socket.waitFor('shop.purchase')).toEqual({ itemId: 'well-done' })
    })

    it('equips bought and earned items in different slots at once', async () => {
      const hunter = await backend.createHunter({ currency: 50, level: 2, huntsCompleted: 10 })
      await buyItem(hunter, 'well-done')
      const equipped = {
        theme: null,
        banner: 'well-done',
        halo: 'guild-laurel',
        effect: 'scoutflies',
      }
      await Promise.all(
        Object.entries(equipped).map(([slot, itemId]) => equipItem(hunter, slot, itemId)),
      )
      expect((await hunter.call('getAccount', {})).equipped).toEqual(equipped)
    })

    it('unequips an item', async () => {
      const hunter = await backend.createHunter({ level: 2 })
      await equipItem(hunter, 'halo', 'guild-laurel')
      expect((await equipItem(hunter, 'halo', null)).equipped.halo).toBeNull()
    })

    it.each([
      ['an item not bought', 'banner', 'well-done', 'item_not_owned'],
      ['an item one level away', 'effect', 'whetstone-sparks', 'item_not_owned'],
      ['an item one hunt away', 'effect', 'scoutflies', 'item_not_owned'],
      ['an owned item in another slot', 'banner', 'guild-laurel', 'not_found'],
    ])('refuses to equip %s', async (_case, slot, itemId, code) => {
      const hunter = await backend.createHunter({ level: 2, huntsCompleted: 9 })
      await expect(equipItem(hunter, slot, itemId)).rejects.toMatchObject({ code })
    })
  },
  { serverCount: 2 },
)
