import fc from 'fast-check'

import { EMPTY_LOADOUT } from '../../../../core/builds'
import { DAY_MS } from '../../../../core/common/time'
import { MAX_SYNCED_BUILDS } from '../../../../core/contract/builds'
import { ApiError } from '../../../../core/contract/errors'
import { createSyncDevice } from '../../../../test/app/sync-device'
import { createBuild } from '../../../../test/builds/loadouts'
import { describeOnPostgres } from '../../../../test/server/suite'

const YEAR_MS = 365 * DAY_MS
const clock = { time: Date.UTC(2027, 0), now: () => clock.time }

const clockErrorArbitrary = fc.constantFrom(0, -5 * YEAR_MS, 5 * YEAR_MS, -60_000)
const createStepsArbitrary = (...actions) =>
  fc.array(
    fc.record({
      action: fc.constantFrom(...actions),
      deviceIndex: fc.nat(1),
      buildIndex: fc.nat(2),
      clockErrorMs: clockErrorArbitrary,
    }),
    { minLength: 15, maxLength: 30 },
  )

describeOnPostgres(
  'syncBuilds',
  (backend) => {
    let hunter, devices
    async function createDevices() {
      hunter = await backend.createHunter()
      devices = await Promise.all([0, 1].map(() => createSyncDevice(hunter.id, clock)))
    }
    beforeEach(createDevices)

    const getNames = (device) =>
      Object.fromEntries(device.store.getState().builds.map(({ id, name }) => [id, name]))
    const saveNamedBuild = (device, id, name) =>
      device.store.getState().saveBuild(id, { ...EMPTY_LOADOUT, name })
    async function syncAll() {
      for (const device of [...devices, devices[0]]) await device.sync(hunter.call)
    }

    /** Syncs until `failingRoute` is called. With `isDelivered`, only its reply is lost. */
    function syncWithOutage(device, failingRoute, isDelivered) {
      const outage = new ApiError('unavailable')
      async function call(name, input) {
        if (name !== failingRoute) return hunter.call(name, input)
        if (isDelivered) await hunter.call(name, input)
        throw outage
      }
      return device.sync(call).catch((error) => expect(error).toBe(outage))
    }

    /** Returns the name that each build was last given in real time, without the deleted ones. */
    async function runSteps(steps) {
      const latestNames = {}
      for (const [index, step] of steps.entries()) {
        clock.time += 1_000
        const device = devices[step.deviceIndex]
        const { builds, deleteBuild } = device.store.getState()
        const buildId = builds[step.buildIndex % builds.length]?.id
        const editBuild = async (id) =>
          (latestNames[(await saveNamedBuild(device, id, `Step ${index}`)).id] = `Step ${index}`)
        await {
          add: () => editBuild(undefined),
          edit: () => editBuild(buildId),
          delete: () => buildId && deleteBuild(buildId).then(() => delete latestNames[buildId]),
          sync: () => device.sync(hunter.call),
          loseRequest: () => syncWithOutage(device, 'pushBuilds', false),
          loseReply: () => syncWithOutage(device, 'pushBuilds', true),
          losePull: () => syncWithOutage(device, 'pullBuilds', true),
          editDuringSync: () =>
            device.sync((name, input) => editBuild(buildId).then(() => hunter.call(name, input))),
          changeClock: () => (device.clockErrorMs = step.clockErrorMs),
        }[step.action]()
      }
      await syncAll()
      return latestNames
    }

    const ACTIONS = [
      'add',
      'edit',
      'edit',
      'edit',
      'delete',
      'sync',
      'sync',
      'sync',
      'loseRequest',
      'loseReply',
      'losePull',
    ]

    it('leaves both devices with the latest edit of each build, through outages and wrong clocks', () =>
      fc.assert(
        fc.asyncProperty(
          createStepsArbitrary(...ACTIONS),
          clockErrorArbitrary,
          async (steps, clockErrorMs) => {
            await createDevices()
            devices[1].clockErrorMs = clockErrorMs
            const latestNames = await runSteps(steps)
            expect(devices.map(getNames)).toEqual([latestNames, latestNames])
          },
        ),
        { seed: 1, numRuns: 25 },
      ))

    it('leaves both devices equal when clocks jump and edits land in the middle of a sync', () =>
      fc.assert(
        fc.asyncProperty(
          createStepsArbitrary(...ACTIONS, 'editDuringSync', 'changeClock'),
          async (steps) => {
            await createDevices()
            await runSteps(steps)
            expect(getNames(devices[0])).toEqual(getNames(devices[1]))
          },
        ),
        { seed: 1, numRuns: 25 },
      ))

    it.each(['pushBuilds', 'pullBuilds'])(
      'keeps an edit made while %s is in flight',
      async (routeName) => {
        const { id } = await saveNamedBuild(devices[0], undefined, 'First')
        await saveNamedBuild(devices[1], undefined, 'Other')
        await devices[1].sync(hunter.call)
        await devices[0].sync(async (name, input) => {
          if (name === routeName) await saveNamedBuild(devices[0], id, 'Second')
          return hunter.call(name, input)
        })
        await syncAll()
        expect(getNames(devices[1])[id]).toBe('Second')
      },
    )

    it('keeps an edit made on a slow clock that is corrected before the sync', async () => {
      devices[1].clockErrorMs = -5 * YEAR_MS
      const { id } = await saveNamedBuild(devices[0], undefined, 'First')
      await syncAll()
      await saveNamedBuild(devices[1], id, 'Second')
      devices[1].clockErrorMs = 0
      await syncAll()
      expect(getNames(devices[0])).toEqual({ [id]: 'Second' })
    })

    it('transfers only the build that changed', async () => {
      const { id } = await saveNamedBuild(devices[0], undefined, 'First')
      await saveNamedBuild(devices[0], undefined, 'Unchanged')
      await syncAll()
      await saveNamedBuild(devices[0], id, 'Second')
      const transferredBuilds = []
      await devices[0].sync(async (name, input) => {
        const output = await hunter.call(name, input)
        transferredBuilds.push(...(input.builds ?? output.builds))
        return output
      })
      expect(transferredBuilds.map(({ name }) => name)).toEqual(['Second'])
    })

    it('copies a collection of many pages whole', async () => {
      const put = Array.from({ length: 2_700 }, () => createBuild()).map((build) => ({
        id: build.id,
        updatedAt: build.updatedAt,
        build,
        isDirty: true,
      }))
      await devices[0].store.getState().updateRecords(hunter.id, () => ({ put }))
      await devices[0].sync(hunter.call)
      await devices[1].sync(hunter.call)
      const countCleanRecords = ({ store }) =>
        [...store.getState().records.values()].filter(({ isDirty }) => !isDirty).length
      expect(devices.map(countCleanRecords)).toEqual([put.length, put.length])
    })

    describe('at the account’s build limit', () => {
      let syncedId, excessId
      beforeEach(async () => {
        syncedId = (await saveNamedBuild(devices[0], undefined, 'Synced')).id
        await syncAll()
        const totals = await backend.stores.builds.findTotals(hunter.id)
        await backend.stores.builds.putTotals({ ...totals, rowCount: MAX_SYNCED_BUILDS })
        excessId = (await saveNamedBuild(devices[0], undefined, 'Excess')).id
      })

      it('keeps a new build as an unsynced change', async () => {
        await syncAll()
        expect(devices[0].store.getState().records.get(excessId).isDirty).toBe(true)
        expect([...devices[0].rejectedIds]).toEqual([excessId])
      })

      it.each([
        ['uploads', 0],
        ['pulls', 1],
      ])('still %s an edit', async (_title, deviceIndex) => {
        await saveNamedBuild(devices[deviceIndex], syncedId, 'Edited')
        await syncAll()
        expect(devices.map(getNames)).toEqual([
          { [syncedId]: 'Edited', [excessId]: 'Excess' },
          { [syncedId]: 'Edited' },
        ])
      })

      it('still syncs deletions, of a rejected build too', async () => {
        await syncAll()
        for (const id of [syncedId, excessId]) await devices[0].store.getState().deleteBuild(id)
        await syncAll()
        expect(devices.map(({ store }) => store.getState().records.size)).toEqual([0, 0])
      })

      it('does not upload a rejected build again', async () => {
        await syncAll()
        const call = jest.fn(hunter.call)
        await devices[0].sync(call)
        expect(call.mock.calls.map(([name]) => name)).toEqual(['pullBuilds'])
      })
    })

    it('uploads every build again to a server that has lost them', async () => {
      const { id } = await saveNamedBuild(devices[0], undefined, 'First')
      await devices[0].sync(hunter.call)
      await backend.database.query('truncate builds, build_totals')
      await syncAll()
      expect(getNames(devices[1])).toEqual({ [id]: 'First' })
    })
  },
  { clock },
)
